import { type ReactNode, useState } from 'react';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { BarChart } from '~/components/charts/BarChart';
import { IconLabel } from '~/components/IconLabel';
import { Row } from '~/components/layout/Row';
import { COMMON_TEXT } from '~/locale/common';
import { formatDate, joinSpoken } from '~/locale/format';
import { TREND_TEXT } from '~/locale/trends';
import { listGridLines, type TrendDate, type TrendMetric } from './trendViewModel';

interface TrendChartCardProps {
  metric: TrendMetric;
  dates: TrendDate[];
  mean: number | null;
  /** The number of dates that `mean` covers. */
  dayCount: number;
  goalValue?: number | null;
}

export function TrendChartCard({
  metric,
  dates,
  mean,
  dayCount,
  goalValue = null,
}: TrendChartCardProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const bars = dates.map(({ day, axisLabel }) => ({
    axisLabel,
    value: day ? metric.getValue(day) : null,
  }));
  const values = bars.map((bar) => bar.value);
  const formatValue = (value: number | null): string =>
    value === null ? COMMON_TEXT.noRecord : metric.formatValue(value);
  const meanLabel = TREND_TEXT.average(dayCount);
  const readout =
    selectedIndex === null
      ? TREND_TEXT.chartHint
      : `${formatDate(dates[selectedIndex].date)} ${formatValue(values[selectedIndex])}`;

  return (
    <Card isLead>
      <IconLabel icon={metric.icon} label={metric.title} variant="label" color={metric.color} />
      <Row accessible wraps align="baseline">
        <AppText variant="value">{formatValue(mean)}</AppText>
        {mean !== null && (
          <AppText variant="note" color="secondaryText">
            {meanLabel}
          </AppText>
        )}
      </Row>
      <AppText variant="note" color={selectedIndex === null ? 'secondaryText' : 'text'}>
        {readout}
      </AppText>
      <BarChart
        bars={bars}
        gridLines={listGridLines(metric, [...values, goalValue])}
        goalValue={goalValue}
        color={metric.color}
        selectedIndex={selectedIndex}
        spokenSummary={TREND_TEXT.chartSummary(
          metric.title,
          joinSpoken(meanLabel, formatValue(mean)),
        )}
        spokenReadout={readout}
        onSelect={setSelectedIndex}
      />
      {goalValue !== null && (
        <AppText variant="note" color="secondaryText">
          {TREND_TEXT.goalLine(formatValue(goalValue))}
        </AppText>
      )}
    </Card>
  );
}
