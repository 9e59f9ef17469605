import { expect, test as baseTest } from '@playwright/test';
import { PreviewPage } from '@scripts/preview/PreviewPage';
import { startPreviewSite } from '@scripts/preview/previewSite';

/** `app` is a fresh install with a dev server of its own. A console error fails the journey. */
export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const site = await startPreviewSite();
    const app = new PreviewPage(page);
    await app.openApp(site.url);

    await provideFixture(app);

    const consoleErrors = [...app.consoleErrors];
    await site.close();
    expect(consoleErrors).toEqual([]);
  },
});
