import type { ButlerPlan } from '@contracts/butler';
import { getTimestamp } from '~/domain/time/zonedTime';
import type { ControllerContext } from '~/features/controllerContext';
import type { EntitlementController } from '~/features/premium/entitlementController';
import { hasErrorCode } from '~/services/api/ApiError';
import { getCurrentTime } from '~/services/clock';
import { createTaskQueue } from '~/services/taskQueue';
import { updateItem } from '~/state/collections';
import { buildButlerRequest } from './butlerRequest';

const FORECAST_TIME_WITHOUT_DEPARTURE = '08:00';

export interface ButlerController {
  /** Reports a failure through `butlerStatus`. A regeneration asks for alternative tasks. */
  generatePlan(options: { isRegeneration: boolean }): Promise<void>;
  /** Shows the tick at once. If the server does not store it, reverts the tick and rejects. */
  setTaskDone(taskId: string, done: boolean): Promise<void>;
}

export function createButlerController(
  { services, store }: ControllerContext,
  entitlementController: EntitlementController,
): ButlerController {
  const { api, clock } = services;
  // Serialised, so that a generated plan includes every earlier tick.
  const enqueueTask = createTaskQueue();

  async function fetchPlan(isRegeneration: boolean): Promise<ButlerPlan> {
    const request = buildButlerRequest(store.getState(), getCurrentTime(clock));
    const { date, timeZone, events } = request;
    const departureTimes = events.flatMap(({ departure }) =>
      departure ? Date.parse(departure.leaveBy) : [],
    );
    const forecastAt =
      departureTimes.find((at) => at >= getTimestamp(date, '00:00', timeZone)) ??
      getTimestamp(date, FORECAST_TIME_WITHOUT_DEPARTURE, timeZone);
    const { home } = store.getState().settings;
    const forecast = home && (await api.getForecast(home, forecastAt));
    try {
      return await api.generateButlerPlan({ ...request, forecast, isRegeneration });
    } catch (error) {
      if (hasErrorCode(error, 'premium_required')) await entitlementController.refreshEntitlement();
      throw error;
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
      await enqueueTask(() => fetchPlan(isRegeneration)).then(
        (butlerPlan) => store.updateState({ butlerPlan, butlerStatus: 'idle' }),
        () => store.updateState({ butlerStatus: 'failed' }),
      );
    },
    async setTaskDone(taskId, done) {
      showTaskDone(taskId, done);
      try {
        await enqueueTask(() => api.setButlerTaskDone(taskId, done));
        // A plan that was generated in the meantime does not hold this tick yet.
        showTaskDone(taskId, done);
      } catch (error) {
        showTaskDone(taskId, !done);
        throw error;
      }
    },
  };
}
