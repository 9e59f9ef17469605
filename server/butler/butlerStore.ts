import { randomUUID } from 'node:crypto';
import type { Database } from '@server/database/openDatabase';
import type { PlanState } from './buildPlan';
import type { TaskStatistics } from './tasks/selectOptionalTasks';
import type { DoneTask, PlanTask } from './tasks/task';

interface PlanKey {
  accountId: number;
  date: string;
}

export interface SavedTask extends PlanTask {
  id: string;
  createdAt: number;
}

export function readPlanState(database: Database, planKey: PlanKey): PlanState {
  const plan = database
    .prepare<PlanKey, { regenerationCount: number }>(
      `SELECT regeneration_count AS regenerationCount
       FROM butler_plans WHERE account_id = @accountId AND for_date = @date`,
    )
    .get(planKey);
  const doneTasks = database
    .prepare<PlanKey, DoneTask>(
      `SELECT task_key AS key, period, text, due_at AS dueAt, duration_min AS durationMin
       FROM butler_tasks WHERE account_id = @accountId AND for_date = @date AND done`,
    )
    .all(planKey);
  return {
    regenerationCount: plan?.regenerationCount ?? 0,
    doneTasks,
    statisticsByKey: readStatistics(database, planKey),
  };
}

/** Counts the plans before `planKey.date`. A task that had no time was not really offered. */
function readStatistics(database: Database, planKey: PlanKey): Map<string, TaskStatistics> {
  const rows = database
    .prepare<PlanKey, TaskStatistics & { key: string }>(
      `SELECT task_key AS key, COUNT(*) AS offerCount, SUM(done) AS doneCount,
         SUM(NOT done AND for_date IN (
           SELECT for_date FROM butler_tasks WHERE account_id = @accountId AND done
         )) AS skipCount
       FROM butler_tasks
       WHERE account_id = @accountId AND for_date < @date AND (done OR due_at IS NOT NULL)
       GROUP BY task_key`,
    )
    .all(planKey);
  return new Map(rows.map(({ key, ...statistics }) => [key, statistics]));
}

/** Creates the plan's row if it is missing, and counts a regeneration. */
export function recordGeneration(
  database: Database,
  planKey: PlanKey,
  isRegeneration: boolean,
): void {
  database
    .prepare(
      `INSERT INTO butler_plans (account_id, for_date, regeneration_count)
       VALUES (@accountId, @date, @increment)
       ON CONFLICT DO UPDATE SET regeneration_count = regeneration_count + @increment`,
    )
    .run({ ...planKey, increment: Number(isRegeneration) });
}

/** Replaces the plan's tasks. A task whose key was already stored keeps its `id` and `createdAt`. */
export function replaceTasks(
  database: Database,
  planKey: PlanKey,
  tasks: PlanTask[],
  now: number,
): SavedTask[] {
  const previousTasks = database
    .prepare<PlanKey, Pick<SavedTask, 'key' | 'id' | 'createdAt'>>(
      `DELETE FROM butler_tasks WHERE account_id = @accountId AND for_date = @date
       RETURNING task_key AS key, id, created_at AS createdAt`,
    )
    .all(planKey);
  const savedTasks = tasks.map((task) => {
    const previousTask = previousTasks.find(({ key }) => key === task.key);
    return { ...task, ...(previousTask ?? { id: randomUUID(), createdAt: now }) };
  });
  const insertStatement = database.prepare(
    `INSERT INTO butler_tasks
       (id, account_id, for_date, task_key, period, text, due_at, duration_min, done, created_at)
     VALUES (@id, @accountId, @date, @key, @period, @text, @dueAt, @durationMin, @done, @createdAt)`,
  );
  for (const task of savedTasks)
    insertStatement.run({ ...planKey, ...task, done: Number(task.done) });
  return savedTasks;
}

/** Returns false when the account has no task with `taskId`. */
export function updateTaskDone(
  database: Database,
  accountId: number,
  taskId: string,
  done: boolean,
): boolean {
  const { changes } = database
    .prepare('UPDATE butler_tasks SET done = ? WHERE id = ? AND account_id = ?')
    .run(Number(done), taskId, accountId);
  return changes > 0;
}

/** Deletes the plans of all accounts that are dated before `date`, with their tasks. */
export function deletePlansBefore(database: Database, date: string): void {
  database.prepare('DELETE FROM butler_plans WHERE for_date < ?').run(date);
}
