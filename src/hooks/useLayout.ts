import { useWindowDimensions, type ViewStyle } from 'react-native';
import { SPACE, WIDTH } from '~/theme/tokens';
import { STACKED_FONT_SCALE } from '~/theme/typography';

const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 700;
const LANDSCAPE_PHONE_HEIGHT = 500;

export interface Layout {
  isTwoColumn: boolean;
  /** True when a narrow window or large text leaves no room for side-by-side content. */
  isStacked: boolean;
  isShort: boolean;
  isLandscapePhone: boolean;
  /** Centres a screen's content and gives it its gutters. */
  contentStyle: ViewStyle;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTwoColumn = width >= WIDTH.twoColumnBreakpoint;
  return {
    isTwoColumn,
    isStacked: width / fontScale < NARROW_WIDTH || fontScale > STACKED_FONT_SCALE,
    isShort: height < SHORT_HEIGHT,
    isLandscapePhone: height < LANDSCAPE_PHONE_HEIGHT && width > height,
    contentStyle: {
      width: '100%',
      maxWidth: isTwoColumn ? WIDTH.twoColumnContent : WIDTH.column,
      alignSelf: 'center',
      paddingHorizontal: isTwoColumn ? SPACE.lg : SPACE.md,
    },
  };
}
