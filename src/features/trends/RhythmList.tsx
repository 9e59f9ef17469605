import type { ReactNode } from 'react';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow, type ListRowProps } from '~/components/list/ListRow';
import { formatWallTime } from '~/domain/time/wallTime';
import type { TimeStatistics } from '~/domain/trends/timeStatistics';
import type { Trend } from '~/domain/trends/trend';
import { COMMON_TEXT } from '~/locale/common';
import { formatDuration } from '~/locale/format';
import { TREND_TEXT } from '~/locale/trends';

function describeTimes(
  statistics: TimeStatistics | null,
): Pick<ListRowProps, 'value' | 'subtitle'> {
  if (!statistics) return { value: COMMON_TEXT.noRecord };
  return {
    value: formatWallTime(statistics.meanMinuteOfDay),
    subtitle: TREND_TEXT.deviation(formatDuration(statistics.deviationMin)),
  };
}

export function RhythmList({ trend }: { trend: Trend }): ReactNode {
  return (
    <GroupedList
      title={TREND_TEXT.rhythm(trend.scoredDayCount)}
      footnote={COMMON_TEXT.nonMedicalNotice}
    >
      <ListRow title={TREND_TEXT.bedtime} {...describeTimes(trend.bedtime)} />
      <ListRow title={TREND_TEXT.wakeTime} {...describeTimes(trend.wakeTime)} />
      {trend.debtMin !== null && (
        <ListRow
          title={TREND_TEXT.debt}
          subtitle={TREND_TEXT.debtHint(trend.dayCount)}
          value={formatDuration(trend.debtMin)}
        />
      )}
    </GroupedList>
  );
}
