import { getEndpointKey } from '~/domain/departure/endpoints';
import type { EventPlan } from '~/domain/departure/eventPlan';
import type { ControllerContext } from '~/features/controllerContext';
import { hasErrorCode } from '~/services/api/ApiError';
import { selectEventPlans, selectIsSignedIn } from '~/state/selectors';
import { createLookupRunner, type LookupResult } from './lookupRunner';
import { fetchEstimate, fetchGeocode, getArrivalAt } from './planRequests';

/**
 * A phone opens about five connections to a host, and a request's timeout also runs while it waits
 * for one. Batches keep that wait short, and show the earliest departures first.
 */
const BATCH_SIZE = 16;

type ShouldRenew = (plan: EventPlan) => boolean;

function lacksCurrentEstimate({ estimate, lastLookup }: EventPlan): boolean {
  return !estimate || !lastLookup || lastLookup.hasFailed;
}

/**
 * Returns a function that asks the server for whatever upcoming plans lack, and renews the
 * estimates of the plans for which `shouldRenew` is true.
 */
export function createPlanLookup(
  context: ControllerContext,
): (shouldRenew: ShouldRenew) => Promise<void> {
  const { services, store } = context;
  const { api, clock } = services;
  const runGeocodes = createLookupRunner(context, {
    getRequestKey: ({ event, origin }) =>
      `${getEndpointKey(origin?.endpoint ?? null)}/${event.locationText}`,
    fetchResult: (plan) => fetchGeocode(api, plan),
  });
  const runEstimates = createLookupRunner(context, {
    getRequestKey: (plan) => `${plan.route?.key}/${getArrivalAt(plan)}`,
    fetchResult: (plan, now) => fetchEstimate(api, plan, now),
  });

  function isUpcoming({ event }: EventPlan): boolean {
    return event.startAt > clock.getNow();
  }

  function needsEstimate(plan: EventPlan, shouldRenew: ShouldRenew): boolean {
    if (!plan.route || !isUpcoming(plan)) return false;
    return lacksCurrentEstimate(plan) || shouldRenew(plan);
  }

  /** Returns no plans while signed out, which ends a lookup that is under way. */
  function listPlans(planIds: string[]): EventPlan[] {
    if (!selectIsSignedIn(store.getState())) return [];
    return selectEventPlans(store.getState()).filter(({ id }) => planIds.includes(id));
  }

  /** Repeats, because each place is the next event's origin, which resolves its ambiguous name. */
  async function geocodePlans(planIds: string[]): Promise<LookupResult[]> {
    const plans = listPlans(planIds).filter((plan) => plan.needsGeocode);
    if (plans.length === 0) return [];
    const results = await runGeocodes(plans);
    const failedIds = plans.filter((_, index) => results[index].error).map(({ id }) => id);
    return [...results, ...(await geocodePlans(planIds.filter((id) => !failedIds.includes(id))))];
  }

  /** Resolves with false when no request of the batch reached the server. */
  async function lookUpBatch(planIds: string[], shouldRenew: ShouldRenew): Promise<boolean> {
    const geocodeResults = await geocodePlans(planIds);
    const plans = listPlans(planIds).filter((plan) => needsEstimate(plan, shouldRenew));
    const results = [...geocodeResults, ...(await runEstimates(plans))];
    return results.length === 0 || results.some(({ error }) => !hasErrorCode(error, 'unreachable'));
  }

  function markLookupsFailed(planIds: string[], shouldRenew: ShouldRenew): void {
    const failedIds = listPlans(planIds)
      .filter((plan) => plan.needsGeocode || needsEstimate(plan, shouldRenew))
      .map(({ id }) => id);
    const lastLookup = { at: clock.getNow(), hasFailed: true };
    const planRecords = store
      .getState()
      .planRecords.map((record) =>
        failedIds.includes(record.id) ? { ...record, lastLookup } : record,
      );
    store.updateState({ planRecords });
  }

  return async (shouldRenew) => {
    const plans = selectEventPlans(store.getState());
    if (!plans.some(isUpcoming)) return;
    // Past events are included, because they can be the origin of an upcoming one.
    const remainingIds = plans.map(({ id }) => id);
    while (remainingIds.length > 0) {
      const isReachable = await lookUpBatch(remainingIds.splice(0, BATCH_SIZE), shouldRenew);
      if (!isReachable) return markLookupsFailed(remainingIds, shouldRenew);
    }
  };
}
