import { setImmediate as flushPromises } from 'node:timers/promises';
import { SECOND_MS } from '~/domain/time/units';
import type { AlarmSignal } from './alarmSignals';
import type { EventQueue } from './EventQueue';
import type { OperatingSystem } from './OperatingSystem';
import type { Scenario } from './scenario';

type RingResponse = Scenario['responses'][number];

const FINAL_RESPONSE: RingResponse = { action: 'stop', delaySec: 30 };
const LOCK_DELAY_MS = 15 * SECOND_MS;

/** Uses the app only as its screens and notifications allow. */
export class SimulatedUser {
  readonly dismissedAlarmIds = new Set<string>();
  private responseCount = 0;
  private isResponsePending = false;
  private readonly system: OperatingSystem;
  private readonly queue: EventQueue;
  private readonly scenario: Scenario;

  constructor(system: OperatingSystem, queue: EventQueue, scenario: Scenario) {
    this.system = system;
    this.queue = queue;
    this.scenario = scenario;
  }

  /** Opens the app, and locks the phone again if the scenario says so. */
  async checkApp(): Promise<void> {
    await this.system.openApp();
    if (this.scenario.locksPhone)
      this.queue.scheduleAction(LOCK_DELAY_MS, () => this.system.lockPhone());
  }

  handleSignals(signals: readonly AlarmSignal[]): void {
    if (this.isResponsePending || !signals.some(({ isAudible }) => isAudible)) return;
    const { action, delaySec } = this.scenario.responses[this.responseCount++] ?? FINAL_RESPONSE;
    this.isResponsePending = true;
    this.queue.scheduleAction(delaySec * SECOND_MS, () => this.answerRing(action));
  }

  private async answerRing(action: RingResponse['action']): Promise<void> {
    const { notifier } = this.system.devices;
    const notification = notifier.displayedNotifications.findLast(
      ({ options }) => options?.kind === 'alarm',
    );
    this.isResponsePending = false;
    await this.checkApp();
    if (notification) notifier.tapNotification(notification.id);
    await flushPromises();

    const session = this.system.getRunningSession();
    if (!session || session.state === 'recording') return;
    if (action === 'snooze') return this.system.app?.sessionController.snoozeAlarm();
    session.occurrences.forEach(({ alarmId }) => this.dismissedAlarmIds.add(alarmId));
    this.system.app?.sessionController.finishSession();
  }
}
