import type { EventPlan } from '~/domain/departure/eventPlan';
import type { PlanRecord } from '~/domain/departure/planRecord';
import type { ControllerContext } from '~/features/controllerContext';
import { selectEventPlans, selectIsSignedIn } from '~/state/selectors';
import { fetchEstimate, fetchGeocode } from './planRequests';

/** The first pass gives later events their origin, which the second uses for ambiguous names. */
const GEOCODE_PASS_COUNT = 2;

/** Resolves with false when a lookup failed. */
type RunLookups = (plans: EventPlan[]) => Promise<boolean>;

/** A failed lookup keeps the cached answer, and only the latest lookup of a plan is applied. */
function createLookupRunner(
  { services, store }: ControllerContext,
  fetchFields: (plan: EventPlan) => Promise<Partial<PlanRecord>>,
): RunLookups {
  const latestBatchByPlanId = new Map<string, EventPlan[]>();

  return async (batch) => {
    if (batch.length === 0) return true;
    const at = services.clock.getNow();
    batch.forEach(({ id }) => latestBatchByPlanId.set(id, batch));
    const results = await Promise.allSettled(batch.map(fetchFields));

    const changesByPlanId = new Map<string, Partial<PlanRecord>>();
    results.forEach((result, index) => {
      const { id } = batch[index];
      if (latestBatchByPlanId.get(id) !== batch) return;
      latestBatchByPlanId.delete(id);
      const hasFailed = result.status === 'rejected';
      changesByPlanId.set(id, {
        ...(hasFailed ? {} : result.value),
        lastLookup: { at, hasFailed },
      });
    });
    const planRecords = store.getState().planRecords.map((record) => {
      const changes = changesByPlanId.get(record.id);
      return changes ? { ...record, ...changes } : record;
    });
    store.updateState({ planRecords });
    return results.every(({ status }) => status === 'fulfilled');
  };
}

/**
 * Returns a function that asks the server for whatever upcoming plans lack, and renews the
 * estimates of the plans for which `shouldRenew` is true.
 */
export function createPlanLookup(
  context: ControllerContext,
): (shouldRenew: (plan: EventPlan) => boolean) => Promise<void> {
  const { services, store } = context;
  const { api, clock } = services;
  const runGeocodes = createLookupRunner(context, async (plan) => ({
    geocode: await fetchGeocode(api, plan),
  }));
  const runEstimates = createLookupRunner(context, async (plan) => ({
    estimate: await fetchEstimate(api, plan, clock.getNow()),
  }));

  function listUpcomingPlans(): EventPlan[] {
    if (!selectIsSignedIn(store.getState())) return [];
    return selectEventPlans(store.getState()).filter(({ event }) => event.startAt > clock.getNow());
  }

  /** Past events are included, because they can be the origin of an upcoming one. */
  function listUnlocatedPlans(): EventPlan[] {
    return listUpcomingPlans().length === 0
      ? []
      : selectEventPlans(store.getState()).filter((plan) => plan.needsGeocode);
  }

  return async (shouldRenew) => {
    const renewedPlans = listUpcomingPlans().filter(
      (plan) => !plan.lastLookup || shouldRenew(plan),
    );
    const renewedIds = new Set(renewedPlans.map(({ id }) => id));
    for (let passIndex = 0; passIndex < GEOCODE_PASS_COUNT; passIndex++) {
      if (!(await runGeocodes(listUnlocatedPlans()))) break;
    }
    await runEstimates(
      listUpcomingPlans().filter(
        ({ id, route, estimate }) => route && (!estimate || renewedIds.has(id)),
      ),
    );
  };
}
