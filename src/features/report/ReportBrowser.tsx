import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SegmentedControl } from '~/components/controls/SegmentedControl';
import { Column } from '~/components/layout/Column';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { TrendPanel } from '~/features/trends/TrendPanel';
import { useLayout } from '~/hooks/useLayout';
import { REPORT_TEXT } from '~/locale/report';
import { FLEX } from '~/theme/flexStyles';
import { SPACE } from '~/theme/tokens';
import { NightList } from './NightList';

const PERIOD_UNITS = ['week', 'month'] as const;
const PHONE_VIEWS = ['list', ...PERIOD_UNITS] as const;

/** A phone switches between the list and the trends; a tablet shows both. */
export function ReportBrowser(): ReactNode {
  const { isTwoColumn, contentStyle } = useLayout();
  const [view, setView] = useState<(typeof PHONE_VIEWS)[number]>('list');
  const unit = view === 'list' ? 'week' : view;
  const trends = <TrendPanel key={unit} unit={unit} />;
  const viewControl = (
    <SegmentedControl
      label={REPORT_TEXT.viewLabel}
      options={isTwoColumn ? PERIOD_UNITS : PHONE_VIEWS}
      value={isTwoColumn ? unit : view}
      formatOption={(option) => REPORT_TEXT.views[option]}
      onChange={setView}
    />
  );

  if (isTwoColumn) {
    return (
      <View style={[contentStyle, styles.columns]}>
        <View style={FLEX.fill}>
          <NightList />
        </View>
        <Column gap="xs" style={FLEX.fill}>
          {viewControl}
          <ScrollView contentContainerStyle={styles.trends}>{trends}</ScrollView>
        </Column>
      </View>
    );
  }
  return (
    <Column gap="sm" style={FLEX.fill}>
      <View style={contentStyle}>{viewControl}</View>
      {view === 'list' ? (
        <NightList contentStyle={contentStyle} />
      ) : (
        <ScrollContent>{trends}</ScrollContent>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.xl },
  trends: { paddingBottom: SPACE.xl },
});
