import { type EventPlan, isUpcomingTrip } from '~/domain/departure/eventPlan';
import type { AppState } from '~/state/appStore';
import { selectEventPlans } from '~/state/selectors';

/** Returns the upcoming trips without a departure time. */
export function selectUnresolvedTrips(state: AppState): EventPlan[] {
  return selectEventPlans(state).filter(
    ({ event, departure }) => isUpcomingTrip(event, state.displayedAt) && !departure,
  );
}
