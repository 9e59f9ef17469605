import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '~/components/layout/Row';
import { WEEKDAYS } from '~/domain/time/localDate';
import { COMMON_TEXT } from '~/locale/common';
import { WEEKDAY_NAMES } from '~/locale/format';
import { SPACE } from '~/theme/tokens';
import { Chip } from './Chip';

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  return (
    <Row wraps gap="xxs" style={styles.row}>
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

const styles = StyleSheet.create({ row: { justifyContent: 'center', paddingVertical: SPACE.sm } });
