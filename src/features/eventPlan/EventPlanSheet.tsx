import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '~/components/controls/Button';
import { IconButton } from '~/components/controls/IconButton';
import { HeaderBar } from '~/components/layout/HeaderBar';
import { Sheet } from '~/components/layout/Sheet';
import { type EventPlan, hasDeparture } from '~/domain/departure/eventPlan';
import { useBackButton } from '~/hooks/useBackButton';
import { useAppState } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { PLAN_TEXT } from '~/locale/schedule';
import { EndpointSearch, type EndpointSearchRequest } from './EndpointSearch';
import { PlanFields } from './PlanFields';
import { PlanOverview } from './PlanOverview';
import { TimeBreakdown } from './TimeBreakdown';

interface EventPlanSheetProps {
  plan: EventPlan;
  onClose: () => void;
}

/** Every edit applies at once, so closing the sheet loses nothing. */
export function EventPlanSheet({ plan, onClose }: EventPlanSheetProps): ReactNode {
  const [search, setSearch] = useState<EndpointSearchRequest | null>(null);
  const closeSearch = (): void => setSearch(null);
  const isFocused = useIsFocused();
  const isInFront = useAppState(({ session }) => isFocused && !session);
  const closeTopView = search ? closeSearch : onClose;
  useBackButton(isInFront ? closeTopView : null);

  const header = (
    <HeaderBar
      title={search ? PLAN_TEXT[search.end] : PLAN_TEXT.title}
      leading={search && <IconButton icon="back" label={COMMON_TEXT.back} onPress={closeSearch} />}
      trailing={!search && <Button variant="text" label={COMMON_TEXT.done} onPress={onClose} />}
    />
  );
  return (
    <Sheet header={header} contentKey={search?.end ?? 'plan'} onClose={onClose}>
      {search ? (
        <EndpointSearch plan={plan} request={search} onDone={closeSearch} />
      ) : (
        <>
          <PlanOverview plan={plan} onSearch={setSearch} />
          <PlanFields plan={plan} onSearch={setSearch} />
          {hasDeparture(plan) && <TimeBreakdown plan={plan} />}
        </>
      )}
    </Sheet>
  );
}
