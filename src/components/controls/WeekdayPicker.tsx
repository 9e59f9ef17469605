import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '~/components/layout/Row';
import { WEEKDAYS } from '~/domain/time/localDate';
import { useLayout } from '~/hooks/useLayout';
import { COMMON_TEXT } from '~/locale/common';
import { WEEKDAY_NAMES } from '~/locale/format';
import { SPACE } from '~/theme/tokens';
import { Chip } from './Chip';

const FOUR_CHIPS_WIDTH = 220;

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const { isStacked } = useLayout();
  return (
    <Row wraps gap="xxs" style={[styles.row, isStacked ? styles.twoLines : styles.oneLine]}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        const otherDays = value.filter((day) => day !== weekday);
        return (
          <Chip
            key={weekday}
            role="checkbox"
            label={WEEKDAY_NAMES[weekday]}
            spokenLabel={COMMON_TEXT.weekday(WEEKDAY_NAMES[weekday])}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherDays : [...otherDays, weekday].sort())}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  oneLine: { justifyContent: 'space-evenly', columnGap: 0 },
  twoLines: { justifyContent: 'center', alignSelf: 'center', maxWidth: FOUR_CHIPS_WIDTH },
});
