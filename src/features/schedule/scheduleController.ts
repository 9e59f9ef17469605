import type { ControllerContext } from '~/features/controllerContext';
import { hasErrorCode } from '~/services/api/ApiError';
import { selectIsSignedIn } from '~/state/selectors';
import { createCalendarSync } from './calendarSync';
import { createPlanLookup } from './planLookup';

/** Keeps the plans current. A failure marks plans stale and never rejects. */
export interface ScheduleController {
  /** Reads the calendars and renews every estimate and the forecast at home. */
  refreshSchedule(): Promise<void>;
  /** Like `refreshSchedule`, but renews only the estimates of `planIds`. */
  recheckPlans(planIds: string[]): Promise<void>;
  /** Fetches the places and estimates that an edit has left missing. */
  completePlans(): Promise<void>;
  setCalendarSelected(calendarId: string, selected: boolean): void;
}

export function createScheduleController(context: ControllerContext): ScheduleController {
  const { services, store } = context;
  const syncEvents = createCalendarSync(context);
  const lookUpPlans = createPlanLookup(context);

  async function refreshHomeForecast(): Promise<void> {
    const { home } = store.getState().settings;
    if (!home || !selectIsSignedIn(store.getState())) return;
    try {
      const fetchedAt = services.clock.getNow();
      const forecast = await services.api.getForecast(home, fetchedAt);
      if (home === store.getState().settings.home)
        store.updateState({ homeForecast: { forecast, fetchedAt } });
    } catch (error) {
      if (!hasErrorCode(error, 'unreachable'))
        services.logError('Failed to fetch the forecast at home', error);
    }
  }

  async function recheckPlans(planIds: string[]): Promise<void> {
    await syncEvents();
    await Promise.all([lookUpPlans(({ id }) => planIds.includes(id)), refreshHomeForecast()]);
  }

  store.watchState(
    (state) => [state.settings.home, state.savedPlaces, state.commute, state.permissions.calendar],
    () => recheckPlans([]),
  );

  return {
    refreshSchedule: () => recheckPlans(store.getState().planRecords.map(({ id }) => id)),
    recheckPlans,
    completePlans: () => lookUpPlans(() => false),
    setCalendarSelected(calendarId, selected) {
      const calendarLinks = store
        .getState()
        .calendarLinks.map((link) =>
          link.calendarId === calendarId ? { ...link, selected } : link,
        );
      store.commitState({ calendarLinks });
      void recheckPlans([]);
    },
  };
}
