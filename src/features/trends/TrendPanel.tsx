import { type ReactNode, useLayoutEffect, useState } from 'react';
import { AppText } from '~/components/AppText';
import { IconButton } from '~/components/controls/IconButton';
import { EmptyState } from '~/components/EmptyState';
import { Column } from '~/components/layout/Column';
import { Row } from '~/components/layout/Row';
import { getPeriod, type PeriodUnit } from '~/domain/trends/period';
import { calculateTrend } from '~/domain/trends/trend';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { useToday } from '~/hooks/useToday';
import { TREND_TEXT } from '~/locale/trends';
import { FLEX } from '~/theme/flexStyles';
import { RhythmList } from './RhythmList';
import { TrendChartCard } from './TrendChartCard';
import { formatPeriod, listTrendDates, TREND_METRICS } from './trendViewModel';

export function TrendPanel({ unit }: { unit: PeriodUnit }): ReactNode {
  const { nightRepository } = useRuntime();
  const nights = useAppState((state) => state.nights);
  const hasOlderNights = useAppState((state) => state.hasOlderNights);
  const goalMin = useAppState((state) => state.settings.sleepGoalMin);
  const [offset, setOffset] = useState(0);
  const period = getPeriod(unit, useToday(), offset);
  const dates = listTrendDates(nights, unit, period);
  const trend = calculateTrend(
    dates.flatMap(({ day }) => day ?? []),
    goalMin,
  );
  const hasEarlierPeriod = hasOlderNights || nights.some(({ date }) => date < period.startDate);

  useLayoutEffect(
    () => nightRepository.loadNightsSince(period.startDate),
    [nightRepository, period.startDate],
  );

  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon="back"
          label={TREND_TEXT.previousPeriod}
          isDisabled={!hasEarlierPeriod}
          onPress={() => setOffset(offset - 1)}
        />
        <AppText variant="heading" isCentered aria-live="polite" style={FLEX.fill}>
          {formatPeriod(unit, period)}
        </AppText>
        <IconButton
          icon="forward"
          label={TREND_TEXT.nextPeriod}
          isDisabled={offset === 0}
          onPress={() => setOffset(offset + 1)}
        />
      </Row>
      {trend.dayCount === 0 ? (
        <EmptyState icon="report" {...TREND_TEXT.empty} />
      ) : (
        <Column key={period.startDate}>
          <TrendChartCard
            metric={TREND_METRICS.duration}
            dates={dates}
            mean={trend.meanDurationMin}
            dayCount={trend.dayCount}
            goalValue={goalMin}
          />
          <TrendChartCard
            metric={TREND_METRICS.score}
            dates={dates}
            mean={trend.meanScore}
            dayCount={trend.scoredDayCount}
          />
          <TrendChartCard
            metric={TREND_METRICS.snoring}
            dates={dates}
            mean={trend.meanSnoreMin}
            dayCount={trend.scoredDayCount}
          />
          <RhythmList trend={trend} />
        </Column>
      )}
    </Column>
  );
}
