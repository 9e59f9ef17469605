import { getControl, renderApp, tapControl } from '@tests/support/renderApp';
import { createTestRuntime } from '@tests/support/testRuntime';

it('does not accept the notice before the user confirms having read it', async () => {
  await renderApp(await createTestRuntime({ isFreshInstall: true }));

  for (const label of ['次へ', '次へ', '次へ']) await tapControl(label);

  expect(getControl('同意して続ける')).toBeDisabled();
});
