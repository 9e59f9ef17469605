import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Row } from '~/components/layout/Row';
import { RADIUS, SPACE } from '~/theme/tokens';
import { useColors } from '~/theme/useColors';
import type { TimelineTotal } from './nightTimeline';

/** Hidden from screen readers, which hear the same totals as the chart's summary. */
export function ChartLegend({ totals }: { totals: TimelineTotal[] }): ReactNode {
  const colors = useColors();
  return (
    <Row wraps aria-hidden gap="sm">
      {totals.map(({ series, label }) => (
        <Row key={series} gap="xxs">
          <View style={[styles.swatch, { backgroundColor: colors[series] }]} />
          <AppText variant="note">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SPACE.xs, height: SPACE.xs, borderRadius: RADIUS.pill },
});
