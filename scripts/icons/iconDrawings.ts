import {
  LOGO_BACKGROUND,
  LOGO_FOREGROUND,
  LOGO_SIZE,
  type LogoShape,
} from '~/components/artwork/logoShapes';
import { buildCrescentPath } from '~/components/artwork/paths';

/** Android shows the central 72 dp of a 108 dp adaptive layer. */
const ADAPTIVE_MARGIN = LOGO_SIZE / 4;

/** Crops the silhouette to 22 dp of Android's 24 dp status bar icon. */
const NOTIFICATION_MARGIN = -11;

export interface IconDrawing {
  name: string;
  svg: string;
  /** The App Store rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

function drawShapes(shapes: LogoShape[]): string {
  return shapes
    .map(({ path, colors }, shapeIndex) => {
      const stops = colors.map(
        (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
      );
      return `
        <linearGradient id="fill${shapeIndex}" x2="0" y2="1">${stops.join('')}</linearGradient>
        <path d="${path}" fill="url(#fill${shapeIndex})"/>`;
    })
    .join('');
}

function buildSvg(sizePx: number, content: string, margin = 0): string {
  const side = LOGO_SIZE + 2 * margin;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${-margin} ${-margin} ${side} ${side}">${content}</svg>`;
}

const SQUARE_LOGO = drawShapes([LOGO_BACKGROUND, ...LOGO_FOREGROUND]);

const ROUND_LOGO = `
  <clipPath id="badge"><circle cx="50" cy="50" r="50"/></clipPath>
  <g clip-path="url(#badge)">${SQUARE_LOGO}</g>`;

/** Android keeps only the alpha channel of this mark, so gaps separate its shapes. */
const SILHOUETTE = `
  <path fill="white" d="M30 55A20 20 0 0 1 70 55Q58 55 50 61.5Q42 55 30 55Z${buildCrescentPath(72, 27, 8.5)}"/>
  <path fill="none" stroke="white" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"
    d="M17 62.5Q38 58 50 70Q62 58 83 62.5M21 71Q39 68 50 79Q61 68 79 71"/>`;

export const ICON_DRAWINGS: IconDrawing[] = [
  { name: 'icon', svg: buildSvg(1024, SQUARE_LOGO), isOpaque: true },
  { name: 'adaptive-icon', svg: buildSvg(1024, drawShapes(LOGO_FOREGROUND), ADAPTIVE_MARGIN) },
  {
    name: 'adaptive-icon-background',
    svg: buildSvg(1024, drawShapes([LOGO_BACKGROUND]), ADAPTIVE_MARGIN),
    isOpaque: true,
  },
  { name: 'adaptive-icon-monochrome', svg: buildSvg(1024, SILHOUETTE, ADAPTIVE_MARGIN) },
  { name: 'notification-icon', svg: buildSvg(96, SILHOUETTE, NOTIFICATION_MARGIN) },
  { name: 'splash-icon', svg: buildSvg(1024, ROUND_LOGO) },
  { name: 'favicon', svg: buildSvg(48, ROUND_LOGO) },
];
