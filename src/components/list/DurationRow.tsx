import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { IconButton } from '~/components/controls/IconButton';
import { Row } from '~/components/layout/Row';
import type { MinuteRange } from '~/domain/settings';
import { COMMON_TEXT } from '~/locale/common';
import { formatDuration } from '~/locale/format';
import { useRowStyles } from './useRowStyles';

const VALUE_MIN_WIDTH = 82;

interface DurationRowProps {
  label: string;
  valueMin: number;
  range: MinuteRange;
  onChange: (valueMin: number) => void;
}

/** A stepper for a number of minutes. It moves below the label when both do not fit. */
export function DurationRow({
  label,
  valueMin,
  range: { min, max, step },
  onChange,
}: DurationRowProps): ReactNode {
  const rowStyles = useRowStyles();
  return (
    <View style={rowStyles.row}>
      <Row wraps gap="xxs">
        <AppText>{label}</AppText>
        <Row style={styles.stepper}>
          <IconButton
            isTinted
            icon="remove"
            label={COMMON_TEXT.decrease(label)}
            isDisabled={valueMin <= min}
            onPress={() => onChange(Math.max(min, valueMin - step))}
          />
          <AppText variant="label" isCentered aria-live="polite" style={styles.value}>
            {formatDuration(valueMin)}
          </AppText>
          <IconButton
            isTinted
            icon="add"
            label={COMMON_TEXT.increase(label)}
            isDisabled={valueMin >= max}
            onPress={() => onChange(Math.min(max, valueMin + step))}
          />
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { marginLeft: 'auto', columnGap: 0 },
  value: { minWidth: VALUE_MIN_WIDTH },
});
