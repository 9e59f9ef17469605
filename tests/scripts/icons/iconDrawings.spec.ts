import { readFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { ICON_DRAWINGS } from '@scripts/icons/iconDrawings';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

/** Returns the pixels that are not transparent, with coordinates relative to the centre. */
function renderVisiblePixels(iconName, sizePx) {
  const { svg } = ICON_DRAWINGS.find(({ name }) => name === iconName);
  const { pixels } = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  }).render();
  return Array.from({ length: sizePx ** 2 }, (_, index) => ({
    x: (index % sizePx) + 0.5 - sizePx / 2,
    y: Math.floor(index / sizePx) + 0.5 - sizePx / 2,
    color: pixels.toString('hex', 4 * index, 4 * index + 3),
    alpha: pixels[4 * index + 3],
  })).filter(({ alpha }) => alpha > 0);
}

it('gives the App Store icon no alpha channel', () => {
  expect(readFileSync('assets/images/icon.png')[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

it('keeps the themed Android icon inside the 66 dp safe zone', () => {
  const distances = renderVisiblePixels('adaptive-icon-monochrome', 108).map(({ x, y }) =>
    Math.hypot(x, y),
  );

  expect(Math.max(...distances)).toBeLessThan(33);
});

it('draws the notification icon in white', () => {
  const opaquePixels = renderVisiblePixels('notification-icon', 96).filter(
    ({ alpha }) => alpha === 255,
  );

  expect(new Set(opaquePixels.map(({ color }) => color))).toEqual(new Set(['ffffff']));
});
