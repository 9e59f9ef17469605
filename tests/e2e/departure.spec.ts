import { expect } from '@playwright/test';
import { test } from './fixtures';

test('congestion on a monitored trip sends one alert', async ({ app }) => {
  await app.completeOnboarding();
  await app.signInWithHome();
  await app.runPanelControls('Sample events');
  await app.tapControl('予定', 'tab');
  await app.tapControl(/新商品のプレゼン.*08:\d\d までに出発/);
  await app.tapControl('自動チェック', 'switch');
  await app.tapControl('完了');

  await app.runPanelControls('To 04:00', '+60 min', 'Start congestion', '+60 min', '+60 min');

  await expect(app.getText(/^\d+分早まりました$/)).toBeVisible();
  expect(
    await app.operatePanel((panel) => panel.getByText(/^出発が\d+分早まりました$/).count()),
  ).toBe(1);
});
