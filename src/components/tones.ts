import type { ColorName } from '~/theme/colors';
import type { IconName } from './iconNames';

export const TONES = {
  neutral: { color: 'secondaryText', fill: 'mutedFill', icon: 'info' },
  info: { color: 'accent', fill: 'accentFill', icon: 'info' },
  success: { color: 'success', fill: 'successFill', icon: 'checked' },
  warning: { color: 'warning', fill: 'warningFill', icon: 'warning' },
  error: { color: 'error', fill: 'errorFill', icon: 'error' },
} satisfies Record<string, { color: ColorName; fill: ColorName; icon: IconName }>;

export type Tone = keyof typeof TONES;
