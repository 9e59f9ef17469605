/** The width at a chart's left edge that holds the labels of its grid lines. */
export const AXIS_WIDTH = 44;
