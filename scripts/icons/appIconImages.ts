import { LOGO_GROUND_PATH, LOGO_SHAPES, LOGO_SIZE } from '~/components/artwork/logoShapes';
import { LOGO_COLORS } from '~/theme/artworkColors';
import type { SvgImage } from './svgImage';

/** Android shows the central 72 dp of a 108 dp adaptive layer. */
const ADAPTIVE_MARGIN = LOGO_SIZE / 4;

function drawBackground(): string {
  const stops = LOGO_COLORS.sky.map(
    (color, index) =>
      `<stop offset="${index / (LOGO_COLORS.sky.length - 1)}" stop-color="${color}"/>`,
  );
  return `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="70">${stops.join('')}</linearGradient>
    <rect x="-25" y="-25" width="150" height="150" fill="url(#sky)"/>
    <path d="${LOGO_GROUND_PATH}" fill="${LOGO_COLORS.ground}"/>`;
}

function drawMark(overrideColor?: string): string {
  return LOGO_SHAPES.map(
    ({ path, color }) => `<path d="${path}" fill="${overrideColor ?? color}"/>`,
  ).join('');
}

function drawBadge(): string {
  return `<clipPath id="badge"><circle cx="50" cy="50" r="50"/></clipPath><g clip-path="url(#badge)">${drawBackground()}${drawMark()}</g>`;
}

function createIcon(name: string, sizePx: number, content: string, margin = 0): SvgImage {
  const side = LOGO_SIZE + 2 * margin;
  return {
    name,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${-margin} ${-margin} ${side} ${side}">${content}</svg>`,
  };
}

export function createAppIconImages(): SvgImage[] {
  return [
    createIcon('icon', 1024, drawBackground() + drawMark()),
    createIcon('adaptive-icon', 1024, drawMark(), ADAPTIVE_MARGIN),
    createIcon('adaptive-icon-background', 1024, drawBackground(), ADAPTIVE_MARGIN),
    createIcon('adaptive-icon-monochrome', 1024, drawMark(LOGO_COLORS.monochrome), ADAPTIVE_MARGIN),
    createIcon('notification-icon', 96, drawMark(LOGO_COLORS.monochrome), -8),
    createIcon('splash-icon', 1024, drawBadge()),
    createIcon('favicon', 48, drawBadge()),
  ];
}
