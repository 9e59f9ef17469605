import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'ja-JP',
  timezoneId: 'Asia/Tokyo',
  // Without a GPU, the moving sky would occupy a whole core.
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

/** Playwright downloads no browser: it uses `CHROMIUM_PATH`, or `chromium` on the `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath)
    throw new Error('chromium is not on the PATH; install it or set CHROMIUM_PATH');
  return { executablePath };
}
