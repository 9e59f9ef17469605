import { createSelectorCreator, createStructuredSelector, lruMemoize } from 'reselect';
import type { Forecast } from '@contracts/weather';
import { findNextOccurrence } from '~/domain/alarm/occurrence';
import { buildEventPlans, findFirstDeparture } from '~/domain/departure/eventPlan';
import type { ServerAccess } from '~/domain/departure/planState';
import { buildWakeCheck } from '~/domain/departure/wakeCheck';
import { HOUR_MS } from '~/domain/time/units';
import type { AppState } from './appStore';

const HOME_FORECAST_MAX_AGE_MS = 3 * HOUR_MS;

// The default memoiser would keep one result for every minute that the app has run.
const createAppSelector = createSelectorCreator(lruMemoize).withTypes<AppState>();
const createObjectSelector = createStructuredSelector.withTypes<AppState>();

/** For screens. Controllers read the clock instead. */
export const selectDisplayTime = createObjectSelector(
  {
    now: (state) => state.displayedAt,
    timeZone: (state) => state.timeZone,
  },
  createAppSelector,
);

export function selectIsSignedIn(state: AppState): boolean {
  return state.account?.isSignedIn === true;
}

export function selectServerAccess(state: AppState): ServerAccess {
  if (!selectIsSignedIn(state)) return 'signedOut';
  return state.isOnline ? 'available' : 'offline';
}

export function selectHomeForecast({ homeForecast, displayedAt }: AppState): Forecast | null {
  return homeForecast && displayedAt - homeForecast.fetchedAt < HOME_FORECAST_MAX_AGE_MS
    ? homeForecast.forecast
    : null;
}

export const selectNextOccurrence = createAppSelector(
  [(state) => state.alarms, selectDisplayTime],
  (alarms, { now, timeZone }) => findNextOccurrence(alarms, now, timeZone),
);

const selectPlanContext = createObjectSelector(
  {
    home: (state) => state.settings.home,
    defaultBufferMin: (state) => state.settings.defaultBufferMin,
    savedPlaces: (state) => state.savedPlaces,
    tripChoices: (state) => state.tripChoices,
    commute: (state) => state.commute,
  },
  createAppSelector,
);

export const selectEventPlans = createAppSelector(
  [(state) => state.planRecords, selectPlanContext],
  buildEventPlans,
);

export const selectFirstDeparture = createAppSelector(
  [selectEventPlans, selectDisplayTime],
  (plans, { now }) => findFirstDeparture(plans, now),
);

export const selectWakeCheck = createAppSelector(
  [
    (state) => state.alarms,
    selectEventPlans,
    (state) => state.settings.preparationMin,
    selectDisplayTime,
  ],
  buildWakeCheck,
);
