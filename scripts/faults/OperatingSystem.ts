import { setImmediate as flushPromises } from 'node:timers/promises';
import type { FakeDevices } from '@dev/devices.fake';
import type { SimulatedPhone } from '@dev/SimulatedPhone';
import type { MicrophoneInput } from '~/domain/audio/types';
import type { SleepSession } from '~/domain/session/sleepSession';
import { MINUTE_MS } from '~/domain/time/units';
import type { AppRuntime } from '~/runtime';
import type { LifecycleState } from '~/services/device';

const ZERO_INPUT = { samples: new Int16Array(1600), sampleRate: 16_000 };

/** Applies the rules of iOS or Android to the fakes: when the app runs, and what it may do. */
export class OperatingSystem {
  readonly devices: FakeDevices;
  readonly isIos: boolean;
  readonly conditions = {
    areTimersStopped: false,
    isMicrophoneStalled: false,
    isMicrophoneZero: false,
    isOnCall: false,
    failsToPlay: false,
    isDiskFull: false,
  };
  /** Null while no process exists. */
  app: AppRuntime | null = null;
  /** Only a process that has been in the foreground can hold audio. */
  hasBeenInForeground = false;
  /** The time zone when the app last had the chance to read it. */
  observedTimeZone: string;
  /** True once a process was killed before it could write to a disk with free space. */
  hasLostWrites = false;
  killCount = 0;
  readonly clockChanges: { fromAt: number; toAt: number }[] = [];
  private isSuspended = false;
  private mayHaveUnsavedWrites = false;
  private readonly phone: SimulatedPhone;

  constructor(phone: SimulatedPhone, isIos: boolean) {
    this.phone = phone;
    this.devices = phone.devices;
    this.isIos = isIos;
    this.observedTimeZone = phone.devices.clock.timeZone;
  }

  isForeground(): boolean {
    return this.devices.lifecycle.getState() === 'active';
  }

  getRunningSession(): SleepSession | null {
    return this.app && this.hasBeenInForeground ? this.app.store.getState().session : null;
  }

  receivesTicks(): boolean {
    const { session, isInterrupted } = this.devices.backgroundAudio;
    return this.devices.clock.areTimersRunning || (session !== null && !isInterrupted);
  }

  canPlaySound(): boolean {
    const canRun = this.isForeground() || (this.getRunningSession() !== null && !this.isSuspended);
    return canRun && !this.devices.alarmPlayer.failsToStart;
  }

  hasMicrophoneSignal(): boolean {
    const { isInterrupted, failsToCapture } = this.devices.backgroundAudio;
    const { isMicrophoneStalled, isMicrophoneZero } = this.conditions;
    return !(isInterrupted || failsToCapture || isMicrophoneStalled || isMicrophoneZero);
  }

  setCondition(name: keyof OperatingSystem['conditions'], value: boolean): void {
    this.conditions[name] = value;
    this.applyConditions();
  }

  async openApp(): Promise<AppRuntime> {
    this.isSuspended = false;
    this.hasBeenInForeground = true;
    await this.setLifecycleState('active');
    return this.runProcess();
  }

  async lockPhone(): Promise<void> {
    if (!this.isForeground()) return;
    if (this.isIos) await this.setLifecycleState('inactive');
    await this.setLifecycleState('background');
  }

  /** iOS suspends the app during the call and does not resume it afterwards. */
  async startCall(): Promise<void> {
    await this.lockPhone();
    this.isSuspended = this.isIos;
    this.setCondition('isOnCall', true);
  }

  async runBackgroundTask(): Promise<void> {
    const app = await this.runProcess();
    await app.runBackgroundTask();
    if (this.devices.alarmPlayer.playback) this.isSuspended = false;
  }

  killApp(): void {
    this.phone.killApp();
    this.devices.lifecycle.setState('background');
    if (this.app) this.killCount += 1;
    this.hasLostWrites ||= this.mayHaveUnsavedWrites;
    this.app = null;
    this.hasBeenInForeground = false;
    this.applyConditions();
  }

  changeClock(offsetMs: number): void {
    const fromAt = this.devices.clock.getNow();
    this.clockChanges.push({ fromAt, toAt: fromAt + offsetMs });
    this.applyConditions();
    this.devices.clock.setNow(fromAt + offsetMs);
  }

  /** `input` is the sound of the room during the step. */
  async advanceTime(stepMs: number, input: MicrophoneInput): Promise<void> {
    const { clock, backgroundAudio } = this.devices;
    const { isMicrophoneStalled, isMicrophoneZero } = this.conditions;
    this.applyConditions();
    clock.setNow(clock.getNow() + stepMs - 1);
    if (!isMicrophoneStalled) backgroundAudio.emitInput(isMicrophoneZero ? ZERO_INPUT : input);
    const receivesTick = this.receivesTicks();
    clock.setNow(clock.getNow() + 1);
    await flushPromises();
    if (receivesTick) this.observedTimeZone = clock.timeZone;
    if (receivesTick && clock.getNow() % MINUTE_MS === 0) this.recordAppRun();
  }

  private async runProcess(): Promise<AppRuntime> {
    const app = (this.app ??= this.phone.launchApp());
    await flushPromises();
    this.recordAppRun();
    return app;
  }

  private recordAppRun(): void {
    this.observedTimeZone = this.devices.clock.timeZone;
    this.mayHaveUnsavedWrites = this.conditions.isDiskFull;
  }

  private async setLifecycleState(state: LifecycleState): Promise<void> {
    this.devices.lifecycle.setState(state);
    this.applyConditions();
    await flushPromises();
  }

  private applyConditions(): void {
    const { devices, conditions } = this;
    const { backgroundAudio } = devices;
    const runsInBackground = backgroundAudio.session !== null && !this.isSuspended;
    devices.clock.areTimersRunning =
      this.isForeground() || (runsInBackground && !conditions.areTimersStopped);
    backgroundAudio.isInterrupted = conditions.isOnCall || this.isSuspended;
    backgroundAudio.failsToCapture = devices.permissions.statuses.microphone !== 'granted';

    const failsToStart = conditions.isOnCall || conditions.failsToPlay;
    devices.alarmPlayer.failsToStart = devices.ambientPlayer.failsToStart = failsToStart;
    if (failsToStart) devices.stopPlayers();

    const ignoresWrites = this.isIos && devices.lifecycle.getState() === 'background';
    devices.brightness.ignoresWrites = devices.systemVolume.ignoresWrites = ignoresWrites;

    devices.storage.isFull = devices.clipStore.isFull = conditions.isDiskFull;
    this.mayHaveUnsavedWrites ||= conditions.isDiskFull && this.app !== null;
  }
}
