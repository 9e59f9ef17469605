import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DurationRow } from '~/components/list/DurationRow';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { ToggleRow } from '~/components/list/ToggleRow';
import { countRemainingFreeUses } from '~/domain/entitlement/monitorQuota';
import { BUFFER_RANGE } from '~/domain/settings';
import { PermissionNotice } from '~/features/permissions/PermissionNotice';
import { TravelModeControl } from '~/features/places/TravelModeControl';
import { useIsPremium } from '~/features/premium/useIsPremium';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { useToday } from '~/hooks/useToday';
import { PLAN_TEXT } from '~/locale/schedule';
import { describeDestination, describeOrigin } from './eventPlanViewModel';
import type { PlanSectionProps } from './PlanOverview';

export function PlanFields({ plan, onSearch }: PlanSectionProps): ReactNode {
  const navigation = useNavigation();
  const { planController, monitorController } = useRuntime();
  const runAction = useActionRunner();
  const isPremium = useIsPremium();
  const today = useToday();
  const remainingUseCount = useAppState(({ monitorQuota }) =>
    countRemainingFreeUses(monitorQuota, today),
  );

  function setMonitoring(monitor: boolean): void {
    if (!monitorController.setMonitoring(plan.id, monitor)) navigation.navigate('Paywall');
  }

  return (
    <>
      <GroupedList>
        <ListRow
          title={PLAN_TEXT.origin}
          value={describeOrigin(plan)}
          onPress={() => onSearch({ end: 'origin' })}
        />
        <ListRow
          title={PLAN_TEXT.destination}
          value={describeDestination(plan)}
          onPress={() => onSearch({ end: 'destination' })}
        />
      </GroupedList>
      <TravelModeControl
        value={plan.mode}
        onChange={(mode) => runAction(() => planController.setMode(plan, mode))}
      />
      <GroupedList footnote={PLAN_TEXT.monitorHint}>
        <DurationRow
          label={PLAN_TEXT.buffer}
          valueMin={plan.bufferMin}
          range={BUFFER_RANGE}
          onChange={(bufferMin) => runAction(() => planController.setBuffer(plan, bufferMin))}
        />
        <ToggleRow
          label={PLAN_TEXT.monitor}
          subtitle={isPremium ? undefined : PLAN_TEXT.remainingUses(remainingUseCount)}
          value={plan.monitor}
          isDisabled={!plan.monitor && !plan.departure}
          onChange={(monitor) => runAction(() => setMonitoring(monitor))}
        />
      </GroupedList>
      {plan.monitor && (
        <PermissionNotice kind="notifications" message={PLAN_TEXT.monitorNeedsNotifications} />
      )}
    </>
  );
}
