import type { TravelMode } from '@contracts/travel';
import { getSeriesKey } from '~/domain/departure/calendarEvent';
import { type EventPlan, isCommuteEvent } from '~/domain/departure/eventPlan';
import { type Endpoint, isApproximatePlace } from '~/domain/departure/places';
import type { PlanRecord } from '~/domain/departure/planRecord';
import {
  type DestinationChoice,
  getLocationTextKey,
  getSeriesLocationKey,
  recordChoice,
} from '~/domain/departure/tripChoices';
import { settingsSchema } from '~/domain/settings';
import type { ControllerContext } from '~/features/controllerContext';
import type { AppState } from '~/state/appStore';
import { updateItem } from '~/state/collections';
import type { ScheduleController } from './scheduleController';

/** The user's edits of a plan. Each is stored at once; the new estimate follows. */
export interface PlanController {
  setDestination(plan: EventPlan, choice: DestinationChoice): void;
  /** Null returns to the automatic origin. */
  setOrigin(plan: EventPlan, origin: Endpoint | null): void;
  setMode(plan: EventPlan, mode: TravelMode): void;
  setBuffer(plan: EventPlan, bufferMin: number): void;
}

/** A choice applies to every event with the same text, unless that text names a precise place. */
function listDestinationKeys({ event, geocode, destination }: EventPlan): string[] {
  const isVagueText = geocode
    ? geocode.endpoint === null || isApproximatePlace(geocode.endpoint)
    : destination === null && event.locationText !== '';
  return isVagueText
    ? [getSeriesLocationKey(event), getLocationTextKey(event)]
    : [getSeriesLocationKey(event)];
}

export function createPlanController(
  { store }: ControllerContext,
  scheduleController: ScheduleController,
): PlanController {
  function commitEdit(changes: Partial<AppState>): void {
    store.commitState(changes);
    void scheduleController.completePlans();
  }

  function editRecord(planId: string, changes: Partial<PlanRecord>): void {
    commitEdit({
      planRecords: updateItem(store.getState().planRecords, planId, (record) => ({
        ...record,
        ...changes,
      })),
    });
  }

  return {
    setDestination(plan, choice) {
      const { tripChoices } = store.getState();
      const destinations = recordChoice(
        tripChoices.destinations,
        listDestinationKeys(plan),
        choice,
      );
      commitEdit({ tripChoices: { ...tripChoices, destinations } });
    },
    setOrigin: (plan, chosenOrigin) => editRecord(plan.id, { chosenOrigin, announcement: null }),
    setMode({ event }, mode) {
      const { tripChoices, commute } = store.getState();
      if (commute && isCommuteEvent(event)) return commitEdit({ commute: { ...commute, mode } });
      commitEdit({
        tripChoices: {
          ...tripChoices,
          modes: recordChoice(tripChoices.modes, [getSeriesKey(event)], mode),
        },
      });
    },
    setBuffer(plan, bufferMin) {
      const chosenBufferMin = settingsSchema.shape.defaultBufferMin.parse(bufferMin);
      // The buffer sets the arrival time, so the estimate is due again.
      editRecord(plan.id, { chosenBufferMin, lastLookup: null });
    },
  };
}
