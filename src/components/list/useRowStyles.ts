import { createStyleHook } from '~/theme/createStyleHook';
import { SIZE, SPACE } from '~/theme/tokens';

export const useRowStyles = createStyleHook((colors) => ({
  row: {
    minHeight: SIZE.primaryButton,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  value: { maxWidth: '55%', textAlign: 'right' },
}));
