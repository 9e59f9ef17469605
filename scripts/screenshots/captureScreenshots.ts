// Usage: npm run screenshots [-- --tour NAME --variant 390x844-light --skip-export]
// Captures every screen and state into screenshots/. --tour and --variant can be repeated.
import { parseArgs } from 'node:util';
import { type Browser, chromium } from '@playwright/test';
import { z } from 'zod';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from '@scripts/preview/chromium';
import { PreviewPage } from '@scripts/preview/PreviewPage';
import { exportPreview, startPreviewSite } from '@scripts/preview/previewSite';
import { tourDeparture, tourPremium } from './dayTours';
import { tourLimits, tourServerFailures } from './edgeCaseTours';
import { tourFirstLaunch, tourNight, tourSkies } from './nightTours';
import { createScreenCapture, type Tour, type Variant, VARIANTS } from './screenCapture';

const TOURS: Record<string, Tour> = {
  firstLaunch: tourFirstLaunch,
  night: tourNight,
  departure: tourDeparture,
  premium: tourPremium,
  serverFailures: tourServerFailures,
  limits: tourLimits,
  skies: tourSkies,
};

async function runTour(browser: Browser, tourName: string, variants: Variant[]): Promise<void> {
  const site = await startPreviewSite();
  const page = await browser.newPage(PHONE_CONTEXT_OPTIONS);
  const app = new PreviewPage(page);
  try {
    await app.openApp(site.url);
    await TOURS[tourName](app, createScreenCapture(page, tourName, variants));
    console.log(`${tourName}: ${app.consoleErrors.length} console errors`, ...app.consoleErrors);
  } finally {
    await page.close();
    await site.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      tour: { type: 'string', multiple: true, default: Object.keys(TOURS) },
      variant: { type: 'string', multiple: true, default: VARIANTS.map(({ name }) => name) },
      'skip-export': { type: 'boolean' },
    },
  });
  const tourNames = z.array(z.enum(Object.keys(TOURS))).parse(values.tour);
  const variantNames = z.array(z.enum(VARIANTS.map(({ name }) => name))).parse(values.variant);
  const variants = VARIANTS.filter(({ name }) => variantNames.includes(name));

  if (!values['skip-export']) exportPreview();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const tourName of tourNames) await runTour(browser, tourName, variants);
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
