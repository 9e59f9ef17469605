import type { ButlerPlan, ButlerRequest, ButlerTask } from '@contracts/butler';
import type { Database } from '@server/database/openDatabase';
import { HttpError } from '@server/http/HttpError';
import { buildPlan } from './buildPlan';
import {
  deletePlansBefore,
  readPlanState,
  recordGeneration,
  replaceTasks,
  type SavedTask,
} from './butlerStore';
import { getLocalDate, shiftDate } from './localTime';

const RETENTION_DAYS = 60;
const MAX_LEAD_DAYS = 400;

/** Plans `request.date` from the account's stored ticks, and stores the resulting tasks. */
export function generatePlan(
  database: Database,
  accountId: number,
  request: ButlerRequest,
  now: number,
): ButlerPlan {
  const { date, timeZone } = request;
  validateDate(date, getLocalDate(now, timeZone));
  const planKey = { accountId, date };
  const plan = database
    .transaction(() => {
      deletePlansBefore(database, shiftDate(getLocalDate(now, 'UTC'), -RETENTION_DAYS));
      recordGeneration(database, planKey, request.isRegeneration);
      const draft = buildPlan(request, readPlanState(database, planKey), now);
      return { ...draft, tasks: replaceTasks(database, planKey, draft.tasks, now) };
    })
    .immediate();
  return {
    date,
    summary: plan.summary,
    bedtimeAt: new Date(plan.bedtimeAt).toISOString(),
    wakeAt: new Date(plan.wakeAt).toISOString(),
    leaveBy: plan.leaveBy === null ? null : new Date(plan.leaveBy).toISOString(),
    shortfallMin: plan.shortfallMin,
    tasks: plan.tasks.map((task) => serializeTask(task, date)),
  };
}

function validateDate(date: string, today: string): void {
  const lastDate = shiftDate(today, MAX_LEAD_DAYS);
  if (date < today || date > lastDate) {
    throw new HttpError(
      'invalid_request',
      `date must be from ${today} to ${lastDate}, received ${date}`,
    );
  }
}

function serializeTask(task: SavedTask, forDate: string): ButlerTask {
  return {
    id: task.id,
    forDate,
    period: task.period,
    text: task.text,
    note: task.note,
    dueAt: task.dueAt === null ? null : new Date(task.dueAt).toISOString(),
    durationMin: task.durationMin,
    done: task.done,
    createdAt: new Date(task.createdAt).toISOString(),
  };
}
