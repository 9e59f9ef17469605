import type { Task } from '@server/butler/tasks/task';

/** A kind lists its tasks by importance. The note of the first one follows the event's title. */
export interface EventTask extends Task {
  /** The task is useful also when the event is online. */
  appliesOnline?: boolean;
}
