import { setImmediate } from 'node:timers/promises';
import { FAKE_SIGN_IN_CODE } from '@dev/backend.fake';
import { buildCalendarEvent } from '@dev/calendar.fake';
import { FakeClock } from '@dev/clock.fake';
import { FakeDevices } from '@dev/devices.fake';
import { getScenePcm } from '@dev/samples/nightAudio';
import { SimulatedPhone } from '@dev/SimulatedPhone';
import { DEFAULT_ALARM_SETTINGS } from '~/domain/alarm/alarm';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '~/domain/time/units';
import { selectEventPlans } from '~/state/selectors';

export const HOME = {
  name: '吉祥寺駅',
  address: '東京都武蔵野市',
  lat: 35.7031,
  lon: 139.5798,
  precision: 'station',
  walkMin: 0,
};

/** Parses an ISO 8601 time; without an offset it is Japan time. */
export function parseTime(time) {
  return Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(time) ? time : `${time}+09:00`);
}

/** Formats a time as YYYY-MM-DDTHH:MM in Japan time. */
export function formatTime(at) {
  return new Date(Number(at) + 9 * HOUR_MS).toISOString().slice(0, 16);
}

export function flushPromises() {
  return setImmediate();
}

/**
 * Launches the real runtime on fakes, by default on a Tuesday evening with every permission granted.
 * The result holds the fakes, the store and the controllers.
 */
export async function createTestRuntime({
  now = '2027-01-12T20:00',
  timeZone = 'Asia/Tokyo',
  isFreshInstall = false,
} = {}) {
  const clock = new FakeClock(parseTime(now), timeZone);
  const phone = new SimulatedPhone(
    new FakeDevices(clock, isFreshInstall ? 'requestable' : 'granted'),
  );
  const app = await launchTestApp(phone);
  if (!isFreshInstall) {
    app.settingsController.acceptDisclaimer();
    app.settingsController.updateSettings({ isOnboardingComplete: true });
  }
  return app;
}

async function launchTestApp(phone) {
  const { clock, backgroundAudio, calendar } = phone.devices;
  const runtime = phone.launchApp();
  await flushPromises();

  return {
    ...phone.devices,
    ...runtime,
    runtime,
    backend: phone.backend,
    billing: phone.billing,
    killApp: () => phone.killApp(),
    /** Returns the new process; the controllers of this one stop working. */
    relaunchApp: () => launchTestApp(phone),

    /** Advances minute by minute. A running microphone reports the level of a quiet room. */
    async advanceTo(time) {
      while (clock.getNow() < parseTime(time)) {
        const stepMs = Math.min(
          MINUTE_MS - (clock.getNow() % MINUTE_MS),
          parseTime(time) - clock.getNow(),
        );
        clock.setNow(clock.getNow() + stepMs - 1);
        backgroundAudio.emitInput({ levelDbfs: -60, durationSec: stepMs / SECOND_MS });
        clock.setNow(clock.getNow() + 1);
        await flushPromises();
      }
    },

    /** Advances second by second while the microphone delivers the PCM of `scene`. */
    async playScene(scene, durationSec = 60) {
      for (let index = 0; index < durationSec; index++) {
        const pcm = getScenePcm(scene, clock.getNow());
        clock.setNow(clock.getNow() + SECOND_MS);
        backgroundAudio.emitInput(pcm);
      }
      await flushPromises();
    },

    /** Adds an alarm; the default is 07:00 on weekdays with a 30-minute window. */
    async addAlarm(settings = {}) {
      const alarm = runtime.alarmController.addAlarm({ ...DEFAULT_ALARM_SETTINGS, ...settings });
      await flushPromises();
      return alarm;
    },

    async signInWithHome() {
      runtime.settingsController.updateSettings({ home: HOME });
      await runtime.accountController.signIn('user@example.com', FAKE_SIGN_IN_CODE);
      await flushPromises();
    },

    /** Adds a calendar event, by default at 渋谷駅, and returns its plan. */
    async addEvent(title, startTime, fields = {}) {
      const startAt = parseTime(startTime);
      calendar.events.push(
        buildCalendarEvent({ title, startAt, locationText: '渋谷駅', ...fields }),
      );
      await runtime.scheduleController.refreshSchedule();
      await flushPromises();
      return selectEventPlans(runtime.store.getState()).find(
        ({ event }) => event.title === title && event.startAt === startAt,
      );
    },
  };
}
