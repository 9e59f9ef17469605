import {
  createRingingRuntime,
  createSleepingRuntime,
  finishSession,
  isAlarmPlaying,
  relaunchAt,
  setLifecycleState,
  snoozeAlarm,
} from '@tests/support/nightFixtures';
import { parseTime } from '@tests/support/testRuntime';

const USER_LEVELS = { brightness: 0.4, volume: 0.5 };

function getLevels(app) {
  return { brightness: app.brightness.level, volume: app.systemVolume.volume };
}

it('dims the screen and leaves the volume during sleep', async () => {
  const app = await createSleepingRuntime();

  expect(getLevels(app)).toEqual({ brightness: 0.1, volume: 0.5 });
});

it('raises brightness and volume for the ring', async () => {
  const app = await createRingingRuntime({ volume: 0.9 });

  expect(getLevels(app)).toEqual({ brightness: 1, volume: 0.9 });
});

it.each([
  ['Stop', finishSession],
  ['Snooze', snoozeAlarm],
])('restores the levels from before the session at %s', async (_title, answerRing) => {
  const app = await createRingingRuntime();

  await answerRing(app);

  expect(getLevels(app)).toEqual(USER_LEVELS);
});

it('restores the levels when Stop follows the ring before they were raised', async () => {
  const app = await createSleepingRuntime();

  app.clock.setNow(parseTime('2027-01-13T07:00'));
  await finishSession(app);

  expect(getLevels(app)).toEqual(USER_LEVELS);
});

it.each(['inactive', 'background'])(
  'restores only the brightness when a ringing app becomes %s',
  async (state) => {
    const app = await createRingingRuntime();

    await setLifecycleState(app, state);

    expect(getLevels(app)).toEqual({ brightness: 0.4, volume: 0.8 });
    expect(isAlarmPlaying(app)).toBe(true);
  },
);

it('raises the brightness again when a ringing app returns', async () => {
  const app = await createRingingRuntime();
  await setLifecycleState(app, 'background');

  await setLifecycleState(app, 'active');

  expect(app.brightness.level).toBe(1);
});

it('repeats in the foreground a restore that the system ignored in the background', async () => {
  const app = await createRingingRuntime();
  app.brightness.ignoresWrites = app.systemVolume.ignoresWrites = true;
  await setLifecycleState(app, 'background');
  await app.advanceTo('2027-01-13T07:10');

  app.brightness.ignoresWrites = app.systemVolume.ignoresWrites = false;
  await setLifecycleState(app, 'active');

  expect(getLevels(app)).toEqual(USER_LEVELS);
});

it('restores the levels at the launch after a kill during the ring', async () => {
  const app = await createRingingRuntime();

  await relaunchAt(app, '2027-01-13T09:00');

  expect(getLevels(app)).toEqual(USER_LEVELS);
});

it('does not take the raised levels for those of the user when a ring resumes', async () => {
  const app = await createRingingRuntime();
  const relaunchedApp = await relaunchAt(app, '2027-01-13T07:01');

  await finishSession(relaunchedApp);

  expect(getLevels(app)).toEqual(USER_LEVELS);
});

it('leaves levels that the user sets after the session', async () => {
  const app = await createRingingRuntime();
  await finishSession(app);
  await setLifecycleState(app, 'background');
  app.brightness.level = 0.7;
  app.systemVolume.volume = 0.2;

  await setLifecycleState(app, 'active');

  expect(getLevels(app)).toEqual({ brightness: 0.7, volume: 0.2 });
});
