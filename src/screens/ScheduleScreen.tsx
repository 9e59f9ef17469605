import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ScreenFrame, TAB_SCREEN_EDGES } from '~/components/layout/ScreenFrame';
import { EventPlanSheet } from '~/features/eventPlan/EventPlanSheet';
import { ScheduleDays } from '~/features/schedule/ScheduleDays';
import { useAppState } from '~/hooks/useRuntime';
import { selectEventPlans } from '~/state/selectors';
import { FLEX } from '~/theme/flexStyles';

export function ScheduleScreen(): ReactNode {
  const [openPlanId, setOpenPlanId] = useState<string | null>(null);
  const openPlan = useAppState((state) =>
    selectEventPlans(state).find(({ id }) => id === openPlanId),
  );
  return (
    <View style={FLEX.fill}>
      <View collapsable={false} aria-hidden={openPlan !== undefined} style={FLEX.fill}>
        <ScreenFrame edges={TAB_SCREEN_EDGES}>
          <ScheduleDays onOpenPlan={setOpenPlanId} />
        </ScreenFrame>
      </View>
      {openPlan && <EventPlanSheet plan={openPlan} onClose={() => setOpenPlanId(null)} />}
    </View>
  );
}
