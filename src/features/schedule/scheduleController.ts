import type { ControllerContext } from '~/features/controllerContext';
import { isUnexpectedError } from '~/services/api/ApiError';
import type { AppState } from '~/state/appStore';
import { selectIsSignedIn } from '~/state/selectors';
import { createCalendarSync } from './calendarSync';
import { createPlanLookup } from './planLookup';

/** Keeps the plans current. A failure marks plans stale and never rejects. */
export interface ScheduleController {
  /** Reads the calendars and renews every estimate and the forecast at home. */
  refreshSchedule(): Promise<void>;
  /** Like `refreshSchedule`, but renews only stale estimates and those of `planIds`. */
  recheckPlans(planIds: string[]): Promise<void>;
  /** Fetches the places and estimates that an edit has left missing. */
  completePlans(): Promise<void>;
  setCalendarSelected(calendarId: string, selected: boolean): void;
}

function selectScheduleInputs({
  settings,
  savedPlaces,
  commute,
  permissions,
}: AppState): unknown[] {
  // A launch refreshes the schedule itself, so the first report of a grant is no change.
  const calendarPermission = permissions.calendar ?? 'granted';
  return [settings.isOnboardingComplete, settings.home, savedPlaces, commute, calendarPermission];
}

export function createScheduleController(context: ControllerContext): ScheduleController {
  const { services, store } = context;
  const syncEvents = createCalendarSync(context);
  const lookUpPlans = createPlanLookup(context);
  let forecastRequestCount = 0;

  async function refreshHomeForecast(): Promise<void> {
    const { home } = store.getState().settings;
    if (!home || !selectIsSignedIn(store.getState())) return;
    const requestNumber = ++forecastRequestCount;
    try {
      const fetchedAt = services.clock.getNow();
      const forecast = await services.api.getForecast(home, fetchedAt);
      if (requestNumber === forecastRequestCount && home === store.getState().settings.home)
        store.updateState({ homeForecast: { forecast, fetchedAt } });
    } catch (error) {
      if (isUnexpectedError(error))
        services.logError('Failed to fetch the forecast at home', error);
    }
  }

  async function recheckPlans(planIds: string[]): Promise<void> {
    await syncEvents();
    await Promise.all([lookUpPlans(({ id }) => planIds.includes(id)), refreshHomeForecast()]);
  }

  store.watchState(
    (state) => state.settings.home,
    () => store.updateState({ homeForecast: null }),
  );
  store.watchState(selectScheduleInputs, () => recheckPlans([]));
  store.watchState(
    (state) => state.settings.defaultBufferMin,
    () => lookUpPlans((plan) => plan.chosenBufferMin === null),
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
