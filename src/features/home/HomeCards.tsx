import type { ReactNode } from 'react';
import { Column } from '~/components/layout/Column';
import { Grid } from '~/components/layout/Grid';
import { TwoColumns } from '~/components/layout/TwoColumns';
import { NextAlarmCard } from '~/features/alarm/NextAlarmCard';
import { FirstDepartureCard } from '~/features/schedule/FirstDepartureCard';
import { useLayout } from '~/hooks/useLayout';
import { SleepGoalCard } from './SleepGoalCard';

/** On a phone the ring and the alarm share a row, so that the departure needs no scrolling. */
export function HomeCards(): ReactNode {
  const { isTwoColumn, isStacked } = useLayout();
  if (isTwoColumn) {
    return (
      <TwoColumns>
        <SleepGoalCard />
        <>
          <NextAlarmCard />
          <FirstDepartureCard />
        </>
      </TwoColumns>
    );
  }
  return (
    <Column gap="sm">
      <Grid columnCount={isStacked ? 1 : 2}>
        <NextAlarmCard key="alarm" />
        <SleepGoalCard key="goal" />
      </Grid>
      <FirstDepartureCard />
    </Column>
  );
}
