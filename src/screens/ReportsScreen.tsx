import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { Column } from '~/components/layout/Column';
import { ScreenFrame, TAB_SCREEN_EDGES } from '~/components/layout/ScreenFrame';
import { ScreenTitle } from '~/components/layout/ScreenTitle';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ReportBrowser } from '~/features/report/ReportBrowser';
import { useLayout } from '~/hooks/useLayout';
import { useAppState } from '~/hooks/useRuntime';
import { TAB_NAMES } from '~/locale/common';
import { REPORT_TEXT } from '~/locale/report';
import { FLEX } from '~/theme/flexStyles';

export function ReportsScreen(): ReactNode {
  const navigation = useNavigation();
  const { contentStyle } = useLayout();
  const hasReports = useAppState(
    ({ nights, hasOlderNights }) => nights.length > 0 || hasOlderNights,
  );
  return (
    <ScreenFrame edges={TAB_SCREEN_EDGES}>
      <Column gap="sm" style={FLEX.fill}>
        <View style={contentStyle}>
          <ScreenTitle title={TAB_NAMES.Reports} />
        </View>
        {hasReports ? (
          <ReportBrowser />
        ) : (
          <ScrollContent>
            <EmptyState
              icon="report"
              {...REPORT_TEXT.empty}
              action={{
                label: REPORT_TEXT.goToTonight,
                onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
              }}
            />
          </ScrollContent>
        )}
      </Column>
    </ScreenFrame>
  );
}
