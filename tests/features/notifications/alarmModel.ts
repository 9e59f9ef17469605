import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import {
  EVERY_DAY,
  finishSession,
  getSession,
  setLifecycleState,
} from '@tests/support/nightFixtures';
import { createTestRuntime, flushPromises } from '@tests/support/testRuntime';
import { DAY_MS, MINUTE_MS } from '~/domain/time/units';

/** The first period holds a start of daylight saving, and the second holds Golden Week. */
const START_TIMES = ['2027-03-12T20:00:30', '2027-04-27T20:00:30'];
const HOLIDAYS = [
  '2027-03-21',
  '2027-03-22',
  '2027-04-29',
  '2027-05-03',
  '2027-05-04',
  '2027-05-05',
];
const TIME_ZONES = ['Asia/Tokyo', 'Asia/Kathmandu', 'America/New_York', 'Pacific/Auckland'];

const settingsModel = {
  targetTime: fc.constantFrom('00:00', '05:45', '07:00', '07:02', '13:30', '23:59'),
  repeatDays: fc.oneof(fc.constant([]), fc.subarray(EVERY_DAY), fc.constant(EVERY_DAY)),
  skipsHolidays: fc.boolean(),
  enabled: fc.constantFrom(true, true, true, false),
  bedtimeReminder: fc.boolean(),
};

const commandArbitrary = fc.oneof(
  fc.record({ type: fc.constant('add'), settings: fc.record(settingsModel) }),
  fc.record({
    type: fc.constant('edit'),
    index: fc.nat(),
    settings: fc.record(settingsModel, { requiredKeys: [] }),
  }),
  fc.record({ type: fc.constantFrom('skip', 'skip', 'delete'), index: fc.nat() }),
  fc.record({ type: fc.constant('travel'), timeZone: fc.constantFrom(...TIME_ZONES) }),
  fc.record({ type: fc.constant('wait'), durationMin: fc.integer({ min: 1, max: 3000 }) }),
  fc.record({ type: fc.constant('dismiss') }),
);

function getLocalDate(at, timeZone) {
  return new TZDate(at, timeZone).toISOString().slice(0, 10);
}

function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function getTargetAt({ targetTime }, date, timeZone) {
  const [year, month, day, hour, minute] = `${date} ${targetTime}`.split(/\D/).map(Number);
  return new TZDate(year, month - 1, day, hour, minute, timeZone).getTime();
}

function getNextDateOfTime(alarm, clock) {
  const today = getLocalDate(clock.getNow(), clock.timeZone);
  return getTargetAt(alarm, today, clock.timeZone) > clock.getNow() ? today : addDays(today, 1);
}

/** The rules of the specification, written without the app's occurrence and time zone code. */
export function ringsOnDate(alarm, date) {
  if (!alarm.enabled || date < alarm.firstDate || date === alarm.skippedDate) return false;
  if (alarm.repeatDays.length === 0) return date === alarm.firstDate;
  if (alarm.skipsHolidays && HOLIDAYS.includes(date)) return false;
  return alarm.repeatDays.includes(new Date(date).getUTCDay());
}

function findNextRing(alarm, clock) {
  const startDate = getNextDateOfTime(alarm, clock);
  const date = Array.from({ length: 30 }, (_, index) => addDays(startDate, index)).find(
    (candidate) => ringsOnDate(alarm, candidate),
  );
  return date ? { alarm, date, targetAt: getTargetAt(alarm, date, clock.timeZone) } : null;
}

export function listNextRings(alarms, clock) {
  return alarms.flatMap((alarm) => findNextRing(alarm, clock) ?? []);
}

/** Saving never revives a ring whose time has passed; only a new time revives a dismissed one. */
function editModel(alarm, settings, clock) {
  const isNewTime = 'targetTime' in settings && settings.targetTime !== alarm.targetTime;
  Object.assign(alarm, settings);
  const nextDate = getNextDateOfTime(alarm, clock);
  if (isNewTime || nextDate > alarm.firstDate) alarm.firstDate = nextDate;
  if (isNewTime || alarm.repeatDays.length === 0) alarm.skippedDate = null;
}

/** Each command is applied to the app and to `alarms`, the model. */
const COMMANDS = {
  async add(app, alarms, { settings }) {
    const { id } = await app.addAlarm(settings);
    alarms.push({ ...settings, id, firstDate: getNextDateOfTime(settings, app.clock) });
  },
  edit(app, _alarms, { alarm, settings }) {
    app.alarmController.updateAlarm(alarm.id, settings);
    editModel(alarm, settings, app.clock);
  },
  skip(app, _alarms, { alarm }) {
    app.alarmController.skipNextRing(alarm.id);
    editModel(alarm, { skippedDate: null }, app.clock);
    if (alarm.repeatDays.length === 0) alarm.enabled = false;
    else alarm.skippedDate = findNextRing(alarm, app.clock)?.date;
  },
  delete(app, alarms, { alarm }) {
    app.alarmController.deleteAlarm(alarm.id);
    alarms.splice(alarms.indexOf(alarm), 1);
  },
  travel(app, _alarms, { timeZone }) {
    app.clock.timeZone = timeZone;
    return app.runBackgroundTask();
  },
  wait(app, _alarms, { durationMin }) {
    app.clock.setNow(app.clock.getNow() + durationMin * MINUTE_MS);
    return app.runBackgroundTask();
  },
  async dismiss(app, alarms) {
    const targetAt = Math.min(...listNextRings(alarms, app.clock).map((ring) => ring.targetAt));
    if (targetAt === Infinity) return;
    app.clock.setNow(targetAt);
    await setLifecycleState(app, 'active');
    for (const { alarmId, date } of getSession(app).occurrences) {
      const alarm = alarms.find(({ id }) => id === alarmId);
      Object.assign(alarm, { firstDate: addDays(date, 1), enabled: alarm.repeatDays.length > 0 });
    }
    await finishSession(app);
    await setLifecycleState(app, 'background');
  },
};

/** The app switches off a one-time alarm some time after its ring; the model accepts any such time. */
function acceptExpiredAlarms(app, alarms) {
  for (const alarm of alarms) {
    if (alarm.repeatDays.length === 0 && !findNextRing(alarm, app.clock))
      alarm.enabled &&= app.store.getState().alarms.find(({ id }) => id === alarm.id).enabled;
  }
}

/** Calls `checkState` with the app and the model after each command of random histories. */
export function assertAfterEachCommand(seed, checkState) {
  const property = fc.asyncProperty(
    fc.constantFrom(...START_TIMES),
    fc.array(fc.record(settingsModel), { minLength: 1, maxLength: 4 }),
    fc.array(commandArbitrary, { minLength: 4, maxLength: 10 }),
    async (now, initialSettings, commands) => {
      const app = await createTestRuntime({ now });
      const alarms = [];
      await setLifecycleState(app, 'background');
      for (const settings of initialSettings) await COMMANDS.add(app, alarms, { settings });
      for (const command of commands) {
        if ('index' in command && alarms.length === 0) continue;
        await COMMANDS[command.type](app, alarms, {
          ...command,
          alarm: alarms[command.index % alarms.length],
        });
        await flushPromises();
        acceptExpiredAlarms(app, alarms);
        checkState(app, alarms);
      }
    },
  );
  return fc.assert(property, { seed, numRuns: 15 });
}
