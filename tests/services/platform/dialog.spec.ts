import { Alert } from 'react-native';
import { createDialog } from '~/services/platform/dialog';

function showDeleteDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockReset();
  const result = createDialog().showDialog({
    title: '削除しますか',
    message: '元に戻せません',
    choices: [{ label: '削除', value: 'delete', isDestructive: true }],
    dismissLabel: 'キャンセル',
  });
  const [, , buttons, options] = alert.mock.calls[0];
  return { result, buttons, options };
}

it('lists the cancel button before the choices', () => {
  expect(showDeleteDialog().buttons).toMatchObject([
    { text: 'キャンセル', style: 'cancel' },
    { text: '削除', style: 'destructive' },
  ]);
});

it.each([
  [0, null],
  [1, 'delete'],
])('resolves a press of button %d with %j', async (buttonIndex, expectedValue) => {
  const { result, buttons } = showDeleteDialog();

  buttons[buttonIndex].onPress();

  expect(await result).toBe(expectedValue);
});

it("resolves with null after Android's back button", async () => {
  const { result, options } = showDeleteDialog();

  options.onDismiss();

  expect(await result).toBeNull();
});
