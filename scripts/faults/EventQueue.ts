import TinyQueue from 'tinyqueue';

type EventAction = () => void | Promise<void>;

interface ScheduledEvent {
  dueMs: number;
  runAction: EventAction;
}

/** Schedules actions in elapsed time, which a change of the phone's clock does not affect. */
export class EventQueue {
  elapsedMs = 0;
  private readonly events = new TinyQueue<ScheduledEvent>(
    [],
    (left, right) => left.dueMs - right.dueMs,
  );

  scheduleAction(delayMs: number, runAction: EventAction): void {
    this.events.push({ dueMs: this.elapsedMs + delayMs, runAction });
  }

  /** Returns Infinity when no action is scheduled. */
  getNextDelayMs(): number {
    return (this.events.peek()?.dueMs ?? Infinity) - this.elapsedMs;
  }

  async runNextAction(): Promise<void> {
    await this.events.pop()?.runAction();
  }
}
