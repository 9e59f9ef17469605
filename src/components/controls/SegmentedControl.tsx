import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '~/components/AppText';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS } from '~/theme/tokens';
import { Touchable } from './Touchable';

const TRACK_PADDING = 2;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  formatOption,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={formatOption(option)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'label' : 'detail'}
              color={isSelected ? 'accent' : 'secondaryText'}
              isCentered
            >
              {formatOption(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.mutedFill,
  },
  segment: { flex: 1, borderRadius: RADIUS.control - TRACK_PADDING },
  selected: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.accent },
}));
