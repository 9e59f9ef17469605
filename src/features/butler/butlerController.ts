import type { ButlerPlan, ButlerRequest } from '@contracts/butler';
import { getTimestamp } from '~/domain/time/zonedTime';
import type { ControllerContext } from '~/features/controllerContext';
import type { EntitlementController } from '~/features/premium/entitlementController';
import { hasErrorCode, isUnexpectedError } from '~/services/api/ApiError';
import { getCurrentTime } from '~/services/clock';
import { createTaskQueue } from '~/services/taskQueue';
import { updateItem } from '~/state/collections';
import type { ButlerStatus } from '~/state/slices/accountSlice';
import { buildButlerRequest } from './butlerRequest';

const FORECAST_TIME_WITHOUT_DEPARTURE = '08:00';

export interface ButlerController {
  /** Reports a failure through `butlerStatus`. A regeneration asks for alternative tasks. */
  generatePlan(options: { isRegeneration: boolean }): Promise<void>;
  /** Shows the tick at once. If the server does not store it, reverts the tick and rejects. */
  setTaskDone(taskId: string, done: boolean): Promise<void>;
}

/** The unconfirmed changes of one task. */
interface PendingTick {
  done: boolean;
  /** The value that the server last confirmed. */
  storedDone: boolean;
  requestCount: number;
}

/** Returns the time of the first departure on the planned date. */
function getForecastAt({
  date,
  timeZone,
  events,
}: Pick<ButlerRequest, 'date' | 'timeZone' | 'events'>): number {
  const departureTimes = events
    .flatMap(({ departure }) => (departure ? Date.parse(departure.leaveBy) : []))
    .filter((at) => at >= getTimestamp(date, '00:00', timeZone));
  return departureTimes.length > 0
    ? Math.min(...departureTimes)
    : getTimestamp(date, FORECAST_TIME_WITHOUT_DEPARTURE, timeZone);
}

export function createButlerController(
  { services, store }: ControllerContext,
  entitlementController: EntitlementController,
): ButlerController {
  const { api, clock, logError } = services;
  // Serialised, so that a generated plan includes every earlier tick.
  const enqueueTask = createTaskQueue();
  const pendingTicksByTaskId = new Map<string, PendingTick>();
  let pendingGenerationCount = 0;

  async function fetchPlan(isRegeneration: boolean): Promise<ButlerPlan> {
    const request = buildButlerRequest(store.getState(), getCurrentTime(clock));
    const { home } = store.getState().settings;
    const forecastAt = Math.max(clock.getNow(), getForecastAt(request));
    const forecast = home && (await api.getForecast(home, forecastAt));
    const sendRequest = (): Promise<ButlerPlan> =>
      api.generateButlerPlan({ ...request, forecast, isRegeneration });
    try {
      return await sendRequest();
    } catch (error) {
      if (!hasErrorCode(error, 'premium_required')) throw error;
      // Either premium has ended, or the server has not yet seen the receipt of a renewal.
      await entitlementController.refreshEntitlement();
      if (!entitlementController.checkIsPremium()) throw error;
      return sendRequest();
    }
  }

  /** Premium can end, or the user can sign out, while the request is in flight. */
  async function storeNewPlan(isRegeneration: boolean): Promise<ButlerStatus> {
    try {
      const butlerPlan = await fetchPlan(isRegeneration);
      if (entitlementController.checkIsPremium()) store.updateState({ butlerPlan });
      pendingTicksByTaskId.forEach(({ done }, taskId) => showTaskDone(taskId, done));
      return 'idle';
    } catch (error) {
      if (!entitlementController.checkIsPremium()) return 'idle';
      if (isUnexpectedError(error)) logError('Failed to generate the butler plan', error);
      return 'failed';
    }
  }

  function showTaskDone(taskId: string, done: boolean): void {
    const { butlerPlan } = store.getState();
    if (!butlerPlan) return;
    store.updateState({
      butlerPlan: {
        ...butlerPlan,
        tasks: updateItem(butlerPlan.tasks, taskId, (task) => ({ ...task, done })),
      },
    });
  }

  return {
    async generatePlan({ isRegeneration }) {
      store.updateState({ butlerStatus: 'loading' });
      pendingGenerationCount += 1;
      const butlerStatus = await enqueueTask(() => storeNewPlan(isRegeneration));
      pendingGenerationCount -= 1;
      if (pendingGenerationCount === 0) store.updateState({ butlerStatus });
    },
    async setTaskDone(taskId, done) {
      const tick = pendingTicksByTaskId.get(taskId) ?? { done, storedDone: !done, requestCount: 0 };
      pendingTicksByTaskId.set(taskId, tick);
      tick.done = done;
      tick.requestCount += 1;
      showTaskDone(taskId, done);
      try {
        await enqueueTask(() => api.setButlerTaskDone(taskId, done));
        tick.storedDone = done;
      } finally {
        tick.requestCount -= 1;
        if (tick.requestCount === 0) {
          pendingTicksByTaskId.delete(taskId);
          showTaskDone(taskId, tick.storedDone);
        }
      }
    },
  };
}
