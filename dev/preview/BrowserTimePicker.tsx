import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '~/components/AppText';
import type { TimePickerProps } from '~/components/controls/nativeControls';
import { Row } from '~/components/layout/Row';
import { TEXT_STYLES } from '~/theme/typography';
import { useColors } from '~/theme/useColors';

function listOptions(count: number): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <option key={index} style={TEXT_STYLES.body}>
      {String(index).padStart(2, '0')}
    </option>
  ));
}

/** Two lists, because a time input follows the browser's locale and may show AM and PM. */
export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const colors = useColors();
  const [hour, minute] = value.split(':');
  const style = {
    ...TEXT_STYLES.clock,
    color: colors.text,
    background: colors.card,
    border: 0,
    appearance: 'none',
  } as const;
  return (
    <Row gap="xxs" style={styles.row}>
      <select
        aria-label={`${label}（時）`}
        value={hour}
        onChange={({ target }) => onChange(`${target.value}:${minute}`)}
        style={style}
      >
        {listOptions(24)}
      </select>
      <AppText variant="clock">:</AppText>
      <select
        aria-label={`${label}（分）`}
        value={minute}
        onChange={({ target }) => onChange(`${hour}:${target.value}`)}
        style={style}
      >
        {listOptions(60)}
      </select>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
