import type { ReactNode } from 'react';
import type { Place } from '@contracts/places';
import type { EventPlan } from '~/domain/departure/eventPlan';
import type { Endpoint } from '~/domain/departure/places';
import type { DestinationChoice } from '~/domain/departure/tripChoices';
import { PlacePicker } from '~/features/places/PlacePicker';
import { SavedPlaceList } from '~/features/places/SavedPlaceList';
import { describeLocation } from '~/features/schedule/planViewModel';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';
import { OriginShortcuts } from './OriginShortcuts';

export interface EndpointSearchRequest {
  end: 'origin' | 'destination';
  /** An approximate place to refine, instead of starting a new search. */
  place?: Place;
}

interface EndpointSearchProps {
  plan: EventPlan;
  request: EndpointSearchRequest;
  onDone: () => void;
}

export function EndpointSearch({ plan, request, onDone }: EndpointSearchProps): ReactNode {
  const { planController } = useRuntime();
  const runAction = useActionRunner();
  const home = useAppState((state) => state.settings.home);

  const setOrigin = (origin: Endpoint | null): Promise<void> =>
    runAction(() => planController.setOrigin(plan, origin)).then(onDone);
  const setDestination = (choice: DestinationChoice): Promise<void> =>
    runAction(() => planController.setDestination(plan, choice)).then(onDone);

  if (request.end === 'origin') {
    return (
      <PlacePicker initialPlace={request.place} origin={home} onSelect={setOrigin}>
        <OriginShortcuts onSelect={setOrigin} />
      </PlacePicker>
    );
  }
  return (
    <PlacePicker
      initialText={plan.destination ? '' : describeLocation(plan)}
      initialPlace={request.place}
      origin={plan.origin?.endpoint ?? null}
      onSelect={(endpoint) => setDestination({ endpoint })}
    >
      <SavedPlaceList
        title={PLACE_TEXT.savedPlaces}
        onSelect={(savedPlaceId) => setDestination({ savedPlaceId })}
      />
    </PlacePicker>
  );
}
