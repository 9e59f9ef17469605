import { screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  holdButton,
  renderApp,
  runAndSettle,
  tapControl,
} from '@tests/support/renderApp';
import { createTestRuntime } from '@tests/support/testRuntime';

async function openEditor(options) {
  const app = await createTestRuntime(options);
  await app.addAlarm();
  await renderApp(app);
  await tapControl('アラームを編集');
  return app;
}

it('saves the window, days, sound and label', async () => {
  const { store } = await openEditor();

  await tapControl('45分', 'radio');
  await tapControl('土曜日', 'checkbox');
  await tapControl('マリンバ', 'radio');
  await fillField('ラベル', ' 仕事の日 ');
  await tapControl('保存');

  expect(store.getState().alarms[0]).toMatchObject({
    windowMin: 45,
    repeatDays: [1, 2, 3, 4, 5, 6],
    soundId: 'marimba',
    label: '仕事の日',
  });
});

it('refuses a label that is too long', async () => {
  await openEditor();

  await fillField('ラベル', 'あ'.repeat(31));

  expect(screen.getByText('30文字以内で入力してください。')).toBeOnTheScreen();
  expect(getControl('保存')).toBeDisabled();
});

it('asks before discarding an edit', async () => {
  await openEditor();
  await fillField('ラベル', '出張');

  await tapControl('キャンセル');
  await tapControl('編集を続ける');

  expect(screen.getByLabelText('ラベル')).toHaveDisplayValue('出張');
});

it('keeps the form open when the disk is full', async () => {
  const { storage } = await openEditor();
  await fillField('ラベル', '出張');
  storage.isFull = true;

  await tapControl('保存');

  expect(screen.getByText('保存できませんでした')).toBeOnTheScreen();
  expect(screen.getByLabelText('ラベル')).toHaveDisplayValue('出張');
});

it('plays the sound that is selected', async () => {
  const { previewPlayer } = await openEditor();
  await tapControl('マリンバ', 'radio');
  expect(previewPlayer.playback.source).toEqual({ soundId: 'marimba' });
});

it('stops a sound preview on leaving', async () => {
  const { previewPlayer } = await openEditor();
  await tapControl('マリンバ', 'radio');

  await tapControl('保存');

  expect(previewPlayer.playback).toBeNull();
});

it('deletes the alarm after confirmation', async () => {
  await openEditor();

  await tapControl('アラームを削除');
  await tapControl('削除する');

  expect(screen.getByText('アラームなし')).toBeOnTheScreen();
});

it('opens one confirmation for a double tap on delete', async () => {
  const { dialog } = await openEditor();
  const showDialog = jest.spyOn(dialog, 'showDialog');

  await tapControl('アラームを削除');
  await tapControl('アラームを削除');

  expect(showDialog).toHaveBeenCalledTimes(1);
});

it('keeps a half-filled form through a ring', async () => {
  const app = await openEditor({ now: '2027-01-13T06:59' });
  await fillField('ラベル', '出張');

  await runAndSettle(() => app.advanceTo('2027-01-13T07:00'));
  await holdButton('長押しでストップ');

  expect(screen.getByLabelText('ラベル')).toHaveDisplayValue('出張');
});
