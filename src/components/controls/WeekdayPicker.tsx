import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '~/components/AppText';
import { WEEKDAYS } from '~/domain/time/localDate';
import { COMMON_TEXT } from '~/locale/common';
import { WEEKDAY_NAMES } from '~/locale/format';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SPACE } from '~/theme/tokens';
import { Touchable } from './Touchable';

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        const otherDays = value.filter((day) => day !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={COMMON_TEXT.weekday(WEEKDAY_NAMES[weekday])}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? otherDays : [...otherDays, weekday].sort())}
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'onAccent' : 'secondaryText'} isCentered>
              {WEEKDAY_NAMES[weekday]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.sm,
  },
  day: { borderRadius: RADIUS.pill, backgroundColor: colors.mutedFill },
  selected: { backgroundColor: colors.accent },
}));
