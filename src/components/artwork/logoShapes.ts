import { LOGO_COLORS } from '~/theme/artworkColors';

/** The side of the square that the logo's coordinates refer to. */
export const LOGO_SIZE = 100;

/** Extends past the square, because Android's adaptive icon has a margin for parallax. */
export const LOGO_GROUND_PATH =
  'M-25 76Q-4 66 14 66Q36 60 50 73Q64 60 86 66Q104 66 125 76V125H-25Z';

/** A sun rises from an open book under the morning moon: あさよみ, "reading the morning". */
export const LOGO_SHAPES = [
  { color: LOGO_COLORS.sun, path: 'M29.2 57.2A21 21 0 1 1 70.8 57.2Q58 58 50 65Q42 58 29.2 57.2Z' },
  { color: LOGO_COLORS.moon, path: 'M72.5 15A9 9 0 1 0 82.5 27A8 8 0 0 1 72.5 15Z' },
  {
    color: LOGO_COLORS.upperPage,
    path: 'M14 62Q36 56 50 69Q64 56 86 62V69Q64 63 50 74Q36 63 14 69Z',
  },
  {
    color: LOGO_COLORS.lowerPage,
    path: 'M14 72Q36 66 50 77Q64 66 86 72V77Q64 72 50 81Q36 72 14 77Z',
  },
] as const;
