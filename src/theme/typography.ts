import { ZenMaruGothic_400Regular } from '@expo-google-fonts/zen-maru-gothic/400Regular';
import { ZenMaruGothic_500Medium } from '@expo-google-fonts/zen-maru-gothic/500Medium';
import { ZenMaruGothic_700Bold } from '@expo-google-fonts/zen-maru-gothic/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  regular: 'ZenMaruGothic-Regular',
  medium: 'ZenMaruGothic-Medium',
  bold: 'ZenMaruGothic-Bold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: ZenMaruGothic_400Regular,
  [FONT_FAMILY.medium]: ZenMaruGothic_500Medium,
  [FONT_FAMILY.bold]: ZenMaruGothic_700Bold,
};

/** Each weight is its own family: Android does not select a bundled file by `fontWeight`. */
export const TEXT_STYLES = {
  clock: { fontFamily: FONT_FAMILY.regular, fontSize: 72 },
  display: { fontFamily: FONT_FAMILY.medium, fontSize: 44 },
  screenTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 34 },
  value: { fontFamily: FONT_FAMILY.bold, fontSize: 28 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 17 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 17 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 15 },
  detail: { fontFamily: FONT_FAMILY.medium, fontSize: 15 },
  note: { fontFamily: FONT_FAMILY.medium, fontSize: 13 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = { text: 1.6, largeText: 1.3 } as const;
export const LARGE_TEXT_MIN_SIZE = 28;

/** Above this system font scale, side-by-side content stacks vertically. */
export const STACKED_FONT_SCALE = 1.35;
