import { expect } from '@playwright/test';
import { test } from './fixtures';

test('a trial unlocks the twelve sounds and the butler', async ({ app }) => {
  await app.completeOnboarding();
  await app.signInWithHome();
  await app.runPanelControls('Sample events');
  await app.tapControl('サウンド', 'tab');
  await app.tapControl('鈴虫、プレミアム');

  await app.tapControl('7日間 無料で試す');

  await expect(app.page.getByRole('button', { name: /を試聴$/ })).toHaveCount(12);
  await app.tapControl('バトラー', 'tab');
  await app.tapControl(/新商品のプレゼン/, 'checkbox');
  await expect(app.getText(/件中1件 完了/)).toBeVisible();
});
