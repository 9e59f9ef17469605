import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Row } from '~/components/layout/Row';
import { formatPercent } from '~/locale/format';
import { FLEX } from '~/theme/flexStyles';
import { SIZE } from '~/theme/tokens';
import { useColors } from '~/theme/useColors';
import { useRowStyles } from './useRowStyles';

const VOLUME_STEP = 0.05;

interface VolumeRowProps {
  label: string;
  value: number;
  minValue?: number;
  onChange: (value: number) => void;
}

export function VolumeRow({
  label,
  value,
  minValue = VOLUME_STEP,
  onChange,
}: VolumeRowProps): ReactNode {
  const rowStyles = useRowStyles();
  const colors = useColors();
  return (
    <View style={rowStyles.row}>
      <Row aria-hidden>
        <AppText style={FLEX.fill}>{label}</AppText>
        <AppText variant="detail" color="secondaryText">
          {formatPercent(value)}
        </AppText>
      </Row>
      <Slider
        accessibilityLabel={label}
        value={value}
        minimumValue={minValue}
        maximumValue={1}
        step={VOLUME_STEP}
        // The native slider reports single-precision values, which can fall just outside the range.
        onValueChange={(sliderValue) => onChange(Number(sliderValue.toFixed(2)))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.fieldBorder}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: SIZE.touchTarget } });
