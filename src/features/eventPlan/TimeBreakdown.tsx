import type { ReactNode } from 'react';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import type { PlanWithDeparture } from '~/domain/departure/eventPlan';
import { formatDuration, formatTimeUntil } from '~/locale/format';
import { PLAN_TEXT } from '~/locale/schedule';
import { listTimeParts } from './eventPlanViewModel';

export function TimeBreakdown({ plan }: { plan: PlanWithDeparture }): ReactNode {
  const { leaveBy, trafficDelayMin } = plan.departure;
  return (
    <GroupedList
      title={PLAN_TEXT.breakdown}
      footnote={
        trafficDelayMin > 0 ? PLAN_TEXT.trafficIncluded(formatDuration(trafficDelayMin)) : undefined
      }
    >
      {listTimeParts(plan).map(({ icon, label, minutes }, index) => (
        <ListRow key={index} icon={icon} title={label} value={formatDuration(minutes)} />
      ))}
      <ListRow title={PLAN_TEXT.total} value={formatTimeUntil(plan.event.startAt, leaveBy)} />
    </GroupedList>
  );
}
