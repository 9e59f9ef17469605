import { isReminderKind, type EventKind } from '@server/butler/events/eventKinds';
import type { PlannedEvent } from '@server/butler/events/parseEvent';
import { quoteTitle } from '@server/butler/events/quoteTitle';
import { formatLocalTime } from '@server/butler/localTime';
import type { PlannedDay } from '@server/butler/plannedDay';
import type { EventTask } from './event/eventTask';
import { HEALTH_TASKS } from './event/healthTasks';
import { HOUSEHOLD_TASKS } from './event/householdTasks';
import { LEISURE_TASKS } from './event/leisureTasks';
import { SCHOOL_TASKS } from './event/schoolTasks';
import { SOCIAL_TASKS } from './event/socialTasks';
import { TRAVEL_TASKS } from './event/travelTasks';
import { WORK_TASKS } from './event/workTasks';
import type { Task } from './task';

const TASKS_BY_KIND: Record<EventKind, EventTask[]> = {
  ...WORK_TASKS,
  ...TRAVEL_TASKS,
  ...HEALTH_TASKS,
  ...SCHOOL_TASKS,
  ...SOCIAL_TASKS,
  ...LEISURE_TASKS,
  ...HOUSEHOLD_TASKS,
};

/** Returns one task list for each event. Events of the same kind repeat their keys. */
export function listEventTasks({ events, timeZone }: PlannedDay): Task[][] {
  return events.map((event) =>
    event.kinds
      .flatMap((kind) => TASKS_BY_KIND[kind])
      .filter((task) => !event.isOnline || task.appliesOnline)
      .map((task, index) =>
        index === 0 ? { ...task, note: describeEvent(event, timeZone) + task.note } : task,
      ),
  );
}

function describeEvent(event: PlannedEvent, timeZone: string): string {
  const title = quoteTitle(event.title);
  if (event.kinds.every(isReminderKind)) return `カレンダーに${title}とあります。`;
  if (event.isAllDay) return `${title}のご予定です。`;
  return `**${formatLocalTime(event.startAt, timeZone)}**に${title}のご予定です。`;
}
