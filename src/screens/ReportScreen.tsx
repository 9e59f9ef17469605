import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { ScreenFrame } from '~/components/layout/ScreenFrame';
import { ReportContent } from '~/features/report/ReportContent';
import { DepartureCountdown } from '~/features/schedule/DepartureCountdown';
import { SkyHeader } from '~/features/sky/SkyHeader';
import { SkyPage } from '~/features/sky/SkyPage';
import { useAppState } from '~/hooks/useRuntime';
import { useToday } from '~/hooks/useToday';
import { COMMON_TEXT, TAB_NAMES } from '~/locale/common';
import { formatDate } from '~/locale/format';
import { REPORT_TEXT } from '~/locale/report';
import { SESSION_TEXT } from '~/locale/session';

type ReportScreenProps = StaticScreenProps<{ nightId: string; followsSession?: boolean }>;

/** Directly after a ring, the report opens under the morning scene. */
export function ReportScreen({ route }: ReportScreenProps): ReactNode {
  const { nightId, followsSession } = route.params;
  const navigation = useNavigation();
  const night = useAppState(({ nights }) => nights.find(({ id }) => id === nightId));
  const today = useToday();

  if (!night)
    return (
      <DetailScreen title={TAB_NAMES.Reports}>
        <EmptyState icon="report" {...REPORT_TEXT.deleted} />
      </DetailScreen>
    );
  const content = <ReportContent key={night.id} night={night} />;
  if (!followsSession || night.wokeAt === null || night.date !== today) {
    return <DetailScreen title={formatDate(night.date)}>{content}</DetailScreen>;
  }

  const header = (
    <SkyHeader
      title={SESSION_TEXT.greeting}
      action={{ icon: 'close', label: COMMON_TEXT.close, onPress: () => navigation.goBack() }}
    />
  );
  return (
    <ScreenFrame edges={['left', 'right', 'bottom']}>
      <SkyPage fixedTimeOfDay="morning" header={header}>
        <DepartureCountdown />
        {content}
      </SkyPage>
    </ScreenFrame>
  );
}
