export const SPACE = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, leadCard: 24, pill: 999 } as const;

export const SIZE = { touchTarget: 44, field: 48, primaryButton: 52, sheetHeader: 56 } as const;

export const ICON_SIZE = { small: 17, medium: 20, large: 24, display: 40 } as const;

export const WIDTH = { column: 600, twoColumnBreakpoint: 760, twoColumnContent: 1220 } as const;

export const DURATION_MS = { short: 160, medium: 240, fill: 520 } as const;

export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

/** The number of screen heights that a virtualised list keeps rendered. */
export const LIST_WINDOW_SIZE = 5;
