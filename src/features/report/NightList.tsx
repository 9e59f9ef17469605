import { type ReactNode, useMemo } from 'react';
import { SectionList, StyleSheet, View, type ViewStyle } from 'react-native';
import { Section } from '~/components/list/Section';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { LIST_WINDOW_SIZE, SPACE } from '~/theme/tokens';
import { NightRow } from './NightRow';
import { groupNightsByMonth } from './reportViewModel';

export function NightList({ contentStyle }: { contentStyle?: ViewStyle }): ReactNode {
  const { nightRepository } = useRuntime();
  const nights = useAppState((state) => state.nights);
  const sections = useMemo(() => groupNightsByMonth(nights), [nights]);
  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => <Section title={section.title} />}
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      renderItem={({ item }) => <NightRow night={item} />}
      stickySectionHeadersEnabled={false}
      windowSize={LIST_WINDOW_SIZE}
      onEndReached={nightRepository.loadNextPage}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ sectionGap: { height: SPACE.md } });
