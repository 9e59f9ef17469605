import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, SectionList, StyleSheet, View, type ViewStyle } from 'react-native';
import { Card } from '~/components/Card';
import { IconLabel } from '~/components/IconLabel';
import { Section } from '~/components/list/Section';
import { useAppState } from '~/hooks/useRuntime';
import { SCHEDULE_TEXT } from '~/locale/schedule';
import { LIST_WINDOW_SIZE, SPACE } from '~/theme/tokens';
import { useColors } from '~/theme/useColors';
import { PlanCard } from './PlanCard';
import type { DaySection } from './planViewModel';

/** About one phone screen of cards. */
const INITIAL_ROW_COUNT = 7;

interface PlanListProps {
  sections: DaySection[];
  header?: ReactElement;
  contentStyle?: ViewStyle;
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpenPlan: (planId: string) => void;
  footer?: ReactElement;
}

export function PlanList({
  sections,
  header,
  footer,
  contentStyle,
  isRefreshing,
  onRefresh,
  onOpenPlan,
}: PlanListProps): ReactNode {
  const colors = useColors();
  const emptyLabel = useAppState(({ permissions }) =>
    permissions.calendar === 'granted' ? SCHEDULE_TEXT.noEvents : SCHEDULE_TEXT.noCalendar,
  );
  return (
    <SectionList
      sections={sections}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderSectionHeader={({ section }) => <Section title={section.title} />}
      renderItem={({ item }) => <PlanCard plan={item} onOpen={onOpenPlan} />}
      renderSectionFooter={({ section }) => (
        <View style={styles.sectionFooter}>
          {section.data.length === 0 && (
            <Card>
              <IconLabel icon="calendar" label={emptyLabel} />
            </Card>
          )}
        </View>
      )}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.xl },
  sectionFooter: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
