import type { Clock } from '~/services/clock';
import { createEmitter, type Unsubscribe } from '~/services/subscription';

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  timeZone: string;
  /** False simulates a locked Android phone, on which JS timers stop. */
  areTimersRunning = true;
  private now: number;
  private readonly ticks = createEmitter();
  private readonly changes = createEmitter();

  constructor(now: number, timeZone: string) {
    this.now = now;
    this.timeZone = timeZone;
  }

  getNow(): number {
    return this.now;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  subscribeToTicks(listener: () => void): Unsubscribe {
    return this.ticks.subscribe(listener);
  }

  /** For fakes of system services, which follow the clock without JS timers. */
  subscribeToChanges(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setNow(now: number): void {
    this.now = now;
    this.changes.emit();
    if (this.areTimersRunning) this.ticks.emit();
  }
}
