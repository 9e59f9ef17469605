import { setImmediate as flushPromises } from 'node:timers/promises';
import { getScenePcm } from '@dev/samples/nightAudio';
import type { SimulatedPhone } from '@dev/SimulatedPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '~/domain/time/units';
import { type AlarmSignal, createSignalReader } from './alarmSignals';
import { EventQueue } from './EventQueue';
import { FAULTS } from './faults';
import type { Exemption, Invariant, InvariantContext } from './invariants/invariant';
import { createKeepsSamples } from './invariants/keepsSamples';
import { createRestoresLevels } from './invariants/restoresLevels';
import { createRingsAfterSnooze } from './invariants/ringsAfterSnooze';
import { createRingsByTarget } from './invariants/ringsByTarget';
import { createStaysDismissed } from './invariants/staysDismissed';
import { OperatingSystem } from './OperatingSystem';
import type { Scenario } from './scenario';
import { addAlarms, addMorningEvent, createPhoneAtBedtime } from './setUpNight';
import { SimulatedUser } from './SimulatedUser';
import { listSituations } from './situations';

const ROOM_LEVEL_DBFS = -60;
const RESTLESS_DURATION_MS = 30 * SECOND_MS;
/** Three unanswered rings end within this time. */
const DURATION_AFTER_TARGET_MS = HOUR_MS;
/** Ends a night in which a defect keeps the user answering rings. */
const MAX_DURATION_MS = 22 * HOUR_MS;
const RING_START_DURATION_MS = 5 * SECOND_MS;
const SHORT_STEP_MS = 10 * SECOND_MS;

export interface NightResult {
  /** The first violation, or null. */
  violation: string | null;
  exemptions: Set<Exemption>;
  /** What the night exercised, such as a snooze. */
  situations: Set<string>;
}

/** Drives the real runtime through one scenario and checks the invariants after every step. */
export class NightSimulation {
  readonly phone: SimulatedPhone;
  private readonly scenario: Scenario;
  private readonly system: OperatingSystem;
  private readonly user: SimulatedUser;
  private readonly readSignals: () => AlarmSignal[];
  private readonly queue = new EventQueue();
  private readonly invariants: Invariant[] = [];
  private readonly result: NightResult = {
    violation: null,
    exemptions: new Set(),
    situations: new Set(),
  };
  private endAt = 0;
  private restlessEndMs = 0;
  private ringStartMs: number | null = null;

  constructor(scenario: Scenario) {
    this.scenario = scenario;
    this.phone = createPhoneAtBedtime(scenario);
    this.system = new OperatingSystem(this.phone, scenario.isIos);
    this.user = new SimulatedUser(this.system, this.queue, scenario);
    this.readSignals = createSignalReader(this.system);
  }

  async runNight(): Promise<NightResult> {
    await this.startNight();
    this.scheduleEvents();
    while (!this.isNightOver()) {
      await (this.queue.getNextDelayMs() <= 0 ? this.runAction() : this.advanceTime());
      this.checkStep();
    }
    const app = await this.system.openApp();
    app.sessionController.finishSession();
    await flushPromises();
    this.checkStep();
    this.invariants.forEach((invariant) => invariant.checkMorning?.());
    return this.result;
  }

  private async startNight(): Promise<void> {
    const { scenario, system, user, queue } = this;
    const app = await system.openApp();
    const ambientSoundId = scenario.playsAmbientSound ? 'rain' : null;
    app.settingsController.updateSettings({
      isOnboardingComplete: true,
      ambientSoundId,
      keepClips: true,
    });
    const expectedRings = addAlarms(app, scenario);
    const targetsAt = expectedRings.flatMap(({ getTargetAt }) =>
      [scenario.timeZone, scenario.otherTimeZone].map(getTargetAt),
    );
    this.endAt = Math.max(...targetsAt) + DURATION_AFTER_TARGET_MS;
    if (scenario.snowOffsetSec !== null) await addMorningEvent(app, system.devices, targetsAt[0]);

    this.addInvariants({ system, user, queue, expectedRings, reportFailure: this.reportFailure });
    if (scenario.startsSession) app.sessionController.startSession();
    await user.checkApp();
    this.checkStep();
  }

  private addInvariants(context: InvariantContext): void {
    this.invariants.push(
      ...context.expectedRings.map((expectedRing) => createRingsByTarget(context, expectedRing)),
      createRingsAfterSnooze(context),
      createStaysDismissed(context),
      createRestoresLevels(context),
    );
    if (this.scenario.startsSession && this.scenario.hasMicrophonePermission)
      this.invariants.push(createKeepsSamples(context));
  }

  private scheduleEvents(): void {
    const { scenario, system, user, queue } = this;
    const scheduleAt = (offsetSec: number | null, runAction: () => void | Promise<void>): void => {
      if (offsetSec !== null)
        queue.scheduleAction((scenario.sleepSec + offsetSec) * SECOND_MS, runAction);
    };
    for (const { kind, offsetSec, durationSec } of scenario.faults) {
      const context = { system, user, scenario };
      scheduleAt(offsetSec, () => FAULTS[kind].startFault(context));
      scheduleAt(offsetSec + durationSec, () => FAULTS[kind].endFault?.(context));
    }
    for (const offsetSec of scenario.backgroundRunOffsetsSec)
      scheduleAt(offsetSec, () => system.runBackgroundTask());
    scheduleAt(scenario.snowOffsetSec, () => {
      this.phone.backend.weatherCode = 'snow';
    });
    scheduleAt(scenario.restlessOffsetSec, () => {
      this.restlessEndMs = queue.elapsedMs + RESTLESS_DURATION_MS;
    });
  }

  private isNightOver(): boolean {
    if (this.result.violation || this.queue.elapsedMs >= MAX_DURATION_MS) return true;
    const isIdle = this.queue.getNextDelayMs() === Infinity;
    return isIdle && this.system.devices.clock.getNow() >= this.endAt;
  }

  private async runAction(): Promise<void> {
    await this.queue.runNextAction();
    await flushPromises();
  }

  /** Seconds as a ring starts, short steps in a minute with an action, and otherwise minutes. */
  private getStepMs(now: number): number {
    const { queue, ringStartMs } = this;
    if (ringStartMs !== null && queue.elapsedMs < ringStartMs + RING_START_DURATION_MS)
      return SECOND_MS;
    const stepMs = Math.min(MINUTE_MS - (now % MINUTE_MS), queue.getNextDelayMs());
    return stepMs === MINUTE_MS ? stepMs : Math.min(stepMs, SHORT_STEP_MS);
  }

  private async advanceTime(): Promise<void> {
    const { queue, system } = this;
    const now = system.devices.clock.getNow();
    const isRestless = queue.elapsedMs < this.restlessEndMs;
    const stepMs = isRestless ? SECOND_MS : this.getStepMs(now);
    const quietInput = { levelDbfs: ROOM_LEVEL_DBFS, durationSec: stepMs / SECOND_MS };
    await system.advanceTime(stepMs, isRestless ? getScenePcm('restless', now) : quietInput);
    queue.elapsedMs += stepMs;
  }

  private checkStep(): void {
    const signals = this.readSignals();
    const isRinging = this.system.getRunningSession()?.state === 'ringing';
    this.ringStartMs = isRinging ? (this.ringStartMs ?? this.queue.elapsedMs) : null;
    this.invariants.forEach((invariant) => invariant.checkStep(signals));
    this.user.handleSignals(signals);
    if (this.system.app)
      listSituations(this.system.app.store.getState()).forEach((name) =>
        this.result.situations.add(name),
      );
  }

  private readonly reportFailure = (message: string, exemption: Exemption | null): void => {
    const time = new Date(this.system.devices.clock.getNow()).toISOString();
    if (exemption) this.result.exemptions.add(exemption);
    else this.result.violation ??= `${time}: ${message}`;
  };
}
