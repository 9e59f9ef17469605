import { PALETTE } from '~/theme/artworkColors';
import { buildCirclePath, buildCrescentPath } from './paths';

/** The side of the square that the logo's coordinates refer to. */
export const LOGO_SIZE = 100;

export interface LogoShape {
  path: string;
  /** A gradient from the top of the shape to its bottom. */
  colors: readonly string[];
}

/** Two facing pages that meet at `gutterY`. They also read as hills. */
function buildPagesPath(crestY: number, gutterY: number): string {
  const edgeY = crestY + 9;
  return `M-25 ${edgeY}Q0 ${crestY} 18 ${crestY}Q39 ${crestY} 50 ${gutterY}Q61 ${crestY} 82 ${crestY}Q100 ${crestY} 125 ${edgeY}V125H-25Z`;
}

/** The sky and the pages extend 25 past the square, to fill Android's adaptive icon margin. */
export const LOGO_BACKGROUND: LogoShape = {
  path: 'M-25 -25H125V125H-25Z',
  colors: [
    PALETTE.indigo900,
    PALETTE.indigo800,
    PALETTE.indigo700,
    PALETTE.indigo500,
    PALETTE.rose200,
    PALETTE.amber400,
    PALETTE.amber400,
    PALETTE.amber400,
    PALETTE.amber400,
  ],
};

/** The sun rises from an open book under the morning moon: あさよみ, "reading the morning". */
export const LOGO_FOREGROUND: LogoShape[] = [
  { path: buildCrescentPath(71, 25, 9.5), colors: [PALETTE.paper, PALETTE.amber100] },
  {
    path: buildCirclePath(50, 59, 22),
    colors: [PALETTE.paper, PALETTE.amber200, PALETTE.amber600],
  },
  { path: buildPagesPath(61, 73), colors: [PALETTE.teal200, PALETTE.teal400, PALETTE.teal400] },
  { path: buildPagesPath(67, 77), colors: [PALETTE.teal500, PALETTE.teal600, PALETTE.teal600] },
  { path: buildPagesPath(75, 82), colors: [PALETTE.teal600, PALETTE.teal800, PALETTE.teal900] },
];
