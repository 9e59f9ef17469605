import type { EventPlan } from '~/domain/departure/eventPlan';
import type { PlanRecord } from '~/domain/departure/planRecord';
import type { ControllerContext } from '~/features/controllerContext';
import { isUnexpectedError } from '~/services/api/ApiError';
import { selectEventPlans } from '~/state/selectors';

/** A result with an `error` marks the plan stale. It may still hold a part of the answer. */
export interface LookupResult {
  fields: Partial<PlanRecord>;
  error?: unknown;
}

export interface Lookup {
  /** Identifies the inputs of the request. A result for other inputs is discarded. */
  getRequestKey(plan: EventPlan): string;
  fetchResult(plan: EventPlan, now: number): Promise<LookupResult>;
}

/** Stores the results and returns them in the order of `plans`. Never rejects. */
export type RunLookups = (plans: EventPlan[]) => Promise<LookupResult[]>;

/** A failed lookup keeps the cached answer, and a late response never replaces a newer one. */
export function createLookupRunner(
  { services, store }: ControllerContext,
  { getRequestKey, fetchResult }: Lookup,
): RunLookups {
  const storedRunByPlanId = new Map<string, number>();
  let runCount = 0;

  async function runLookup(plan: EventPlan, at: number): Promise<LookupResult> {
    const { fields, error } = await fetchResult(plan, at).catch((error) => ({ fields: {}, error }));
    return error
      ? { fields: { ...fields, lastLookup: { at, hasFailed: true } }, error }
      : { fields };
  }

  function storeResults(plans: EventPlan[], results: LookupResult[], runNumber: number): void {
    const currentKeyByPlanId = new Map(
      selectEventPlans(store.getState()).map((plan) => [plan.id, getRequestKey(plan)]),
    );
    const fieldsByPlanId = new Map<string, Partial<PlanRecord>>();
    plans.forEach((plan, index) => {
      const isSuperseded = (storedRunByPlanId.get(plan.id) ?? 0) > runNumber;
      if (isSuperseded || currentKeyByPlanId.get(plan.id) !== getRequestKey(plan)) return;
      storedRunByPlanId.set(plan.id, runNumber);
      fieldsByPlanId.set(plan.id, results[index].fields);
    });
    const planRecords = store.getState().planRecords.map((record) => {
      const fields = fieldsByPlanId.get(record.id);
      return fields ? { ...record, ...fields } : record;
    });
    store.updateState({ planRecords });
  }

  return async (plans) => {
    if (plans.length === 0) return [];
    const runNumber = ++runCount;
    const at = services.clock.getNow();
    const results = await Promise.all(plans.map((plan) => runLookup(plan, at)));
    storeResults(plans, results, runNumber);
    const failure = results.find(({ error }) => error && isUnexpectedError(error));
    if (failure) services.logError('Failed to look up a plan', failure.error);
    return results;
  };
}
