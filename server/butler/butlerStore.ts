import type { Database } from '@server/database/openDatabase';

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
