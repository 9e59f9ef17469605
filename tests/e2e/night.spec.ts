import { expect } from '@playwright/test';
import { test } from './fixtures';

test('a night replayed as PCM rings at 06:41 and becomes a report', async ({ app }) => {
  await app.completeOnboarding();
  await app.tapControl('アラームを追加');
  await app.tapControl('保存');
  await app.startSleep();

  await app.runPanelControls('To the ring');
  await expect(app.page.getByRole('timer')).toHaveText('06:41');
  await app.holdButton('長押しでストップ');

  await expect(app.getText('23:00〜06:41')).toBeVisible();
  await expect(app.getText(/^\d\d点$/)).toBeVisible();
  await expect(app.getControl(/いびき 2\d分、寝言 3回/, 'slider')).toBeVisible();
});

test('snow at 04:00 moves the 07:00 alarm earlier, with the reason', async ({ app }) => {
  await app.completeOnboarding();
  await app.signInWithHome();
  await app.runPanelControls('Sample events');
  await app.tapControl('アラームを追加');
  await app.tapControl('なし', 'radio');
  await app.tapControl('予定に合わせて早める', 'switch');
  await app.tapControl('保存');
  await app.startSleep();

  await app.runPanelControls('To 04:00', 'snow', 'To the ring');

  await expect(app.page.getByRole('timer')).toHaveText(/^06:[45]\d$/);
  await expect(app.getText(/^雪の予報のため、\d+分早めました$/)).toBeVisible();
});
