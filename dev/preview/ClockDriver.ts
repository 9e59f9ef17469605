import { type AudioScene, getScenePcm } from '@dev/samples/nightAudio';
import { selectNightScene } from '@dev/samples/nightScript';
import { listScheduleDates } from '~/domain/departure/scheduleRange';
import { findFollowedOccurrence } from '~/domain/session/deadlines';
import { MINUTE_MS, SECOND_MS } from '~/domain/time/units';
import type { WallTime } from '~/domain/time/wallTime';
import { getTimestamp } from '~/domain/time/zonedTime';
import { getCurrentTime } from '~/services/clock';
import type { AppStore } from '~/state/appStore';
import { BrowserMicrophone } from './BrowserMicrophone';
import type { PreviewDevices } from './PreviewDevices';

const REAL_TIME_STEP_MS = 250;

/** Runs the fake clock in real time or ahead of it, and feeds a recording session synthetic PCM. */
export class ClockDriver {
  readonly microphone: BrowserMicrophone;
  private readonly devices: PreviewDevices;
  private readonly store: AppStore;
  private readonly waitForRequests: () => Promise<void>;
  private isAdvancing = false;

  constructor(devices: PreviewDevices, store: AppStore, waitForRequests: () => Promise<void>) {
    this.devices = devices;
    this.store = store;
    this.waitForRequests = waitForRequests;
    this.microphone = new BrowserMicrophone((input) => devices.backgroundAudio.emitInput(input));
  }

  startRealTime(): void {
    let steppedAt = performance.now();
    setInterval(() => {
      for (; steppedAt + SECOND_MS <= performance.now(); steppedAt += SECOND_MS) {
        if (!this.isAdvancing) this.advanceSecond(this.microphone.isOpen() ? null : 'quiet');
      }
    }, REAL_TIME_STEP_MS);
  }

  /** Stops early when an alarm starts to ring. */
  async advanceTo(targetAt: number): Promise<void> {
    if (this.isAdvancing) return;
    this.isAdvancing = true;
    const { clock } = this.devices;
    while (clock.getNow() < targetAt) {
      const wasRinging = this.isRinging();
      this.advanceSecond(this.selectScene());
      if (!wasRinging && this.isRinging()) break;
      if (clock.getNow() % MINUTE_MS === 0) await this.waitForRequests();
    }
    this.isAdvancing = false;
  }

  advanceToWallTime(wallTime: WallTime): Promise<void> {
    const time = getCurrentTime(this.devices.clock);
    const [todayAt, tomorrowAt] = listScheduleDates(time).map((date) =>
      getTimestamp(date, wallTime, time.timeZone),
    );
    return this.advanceTo(todayAt > time.now ? todayAt : tomorrowAt);
  }

  private isRinging(): boolean {
    return this.store.getState().session?.state === 'ringing';
  }

  private selectScene(): AudioScene | null {
    const { session, alarms, timeZone } = this.store.getState();
    if (session?.state !== 'recording') return null;
    const targetAt =
      findFollowedOccurrence(alarms, session.startedAt, timeZone)?.targetAt ?? Infinity;
    return selectNightScene(
      { startedAt: session.startedAt, targetAt },
      this.devices.clock.getNow(),
    );
  }

  private advanceSecond(scene: AudioScene | null): void {
    const { clock, backgroundAudio } = this.devices;
    const startAt = clock.getNow();
    clock.setNow(startAt + SECOND_MS);
    if (scene && backgroundAudio.isCapturing)
      backgroundAudio.emitInput(getScenePcm(scene, startAt));
  }
}
