import path from 'node:path';
import type { Page, ViewportSize } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from '@scripts/preview/chromium';
import type { PreviewPage } from '@scripts/preview/PreviewPage';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Layout settles over several frames after a resize. */
const LAYOUT_DELAY_MS = 400;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

export interface Variant {
  name: string;
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
}

export const VARIANTS: Variant[] = VIEWPORTS.flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${viewport.width}x${viewport.height}-${colorScheme}`,
    viewport,
    colorScheme,
  })),
);

export type CaptureScreen = (screenName: string) => Promise<void>;
export type Tour = (app: PreviewPage, captureScreen: CaptureScreen) => Promise<void>;

/** Scrolls every vertical scroll view to its top (0) or end (1), and returns whether any moved. */
function scrollViews(page: Page, fraction: 0 | 1): Promise<boolean> {
  return page.evaluate((position) => {
    const views = [...document.querySelectorAll('div')].filter(
      (view) =>
        view.scrollHeight > view.clientHeight &&
        getComputedStyle(view).overflowY === 'auto' &&
        !view.closest('[aria-hidden="true"]'),
    );
    views.forEach((view) => (view.scrollTop = position * view.scrollHeight));
    return views.length > 0;
  }, fraction);
}

/** Returns a function that captures the current screen in every variant, and its end if it scrolls. */
export function createScreenCapture(
  page: Page,
  tourName: string,
  variants: Variant[],
): CaptureScreen {
  let screenCount = 0;

  async function saveImage(variant: Variant, screenName: string): Promise<void> {
    const fileName = `${tourName}-${String(screenCount).padStart(2, '0')}-${screenName}.png`;
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, fileName),
      style: '[data-testid="control-panel"] { display: none }',
    });
  }

  return async (screenName) => {
    screenCount += 1;
    for (const variant of variants) {
      await page.setViewportSize(variant.viewport);
      await page.emulateMedia({ colorScheme: variant.colorScheme });
      await scrollViews(page, 0);
      await saveImage(variant, screenName);
      if (await scrollViews(page, 1)) await saveImage(variant, `${screenName}_end`);
    }
    await page.setViewportSize(PHONE_CONTEXT_OPTIONS.viewport);
  };
}
