import fc from 'fast-check';
import { WAKE_WINDOWS_MIN } from '~/domain/alarm/alarm';

export const FAULT_KINDS = [
  'kill',
  'killAndRelaunch',
  'killAndBackgroundLaunch',
  'stoppedTimers',
  'microphoneStall',
  'microphoneZeros',
  'phoneCall',
  'playbackFailure',
  'notificationsRevoked',
  'microphoneRevoked',
  'fullDisk',
  'clockChange',
  'timeZoneChange',
  'noNetwork',
] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

/** `otherTimeZones` are the zones that a change of time zone can lead to. */
const TOKYO_NIGHT = {
  date: '2027-01-13',
  timeZone: 'Asia/Tokyo',
  otherTimeZones: ['Asia/Bangkok', 'Asia/Shanghai', 'Australia/Darwin', 'Pacific/Noumea'],
};

/** Daylight saving starts on the first of these dates and ends on the second. */
const DAYLIGHT_SAVING_NIGHTS = ['2027-03-14', '2027-11-07'].map((date) => ({
  date,
  timeZone: 'America/New_York',
  otherTimeZones: ['America/Chicago', 'America/Halifax'],
}));

const locationArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.constant(TOKYO_NIGHT) },
  { weight: 1, arbitrary: fc.constantFrom(...DAYLIGHT_SAVING_NIGHTS) },
);

function buildChance(percent: number): fc.Arbitrary<boolean> {
  return fc.nat(99).map((value) => value < percent);
}

/** Seconds relative to the first target. Half of the values lie around the ring. */
function buildOffsetSec(sleepSec: number): fc.Arbitrary<number> {
  return fc.oneof(
    fc.integer({ min: -sleepSec, max: 0 }),
    fc.integer({ min: -Math.min(sleepSec, 45 * 60), max: 25 * 60 }),
  );
}

const alarmArbitrary = fc.record({
  windowMin: fc.constantFrom(...WAKE_WINDOWS_MIN),
  isOneTime: buildChance(30),
});

const responseArbitrary = fc.record({
  action: fc.constantFrom('snooze' as const, 'stop' as const),
  /** The longer delays leave up to three rings unanswered. */
  delaySec: fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min: 1, max: 90 }) },
    { weight: 1, arbitrary: fc.integer({ min: 90, max: 70 * 60 }) },
  ),
});

const scenarioArbitrary = fc
  .tuple(locationArbitrary, fc.integer({ min: 20 * 60, max: 9 * 60 * 60 }))
  .chain(([{ date, timeZone, otherTimeZones }, sleepSec]) =>
    fc.record({
      date: fc.constant(date),
      timeZone: fc.constant(timeZone),
      /** From bedtime to the first target. */
      sleepSec: fc.constant(sleepSec),
      targetMinuteOfDay: fc.integer({ min: 4 * 60, max: 9 * 60 }),
      alarms: fc.array(alarmArbitrary, { minLength: 1, maxLength: 2 }),
      alarmSpacingMin: fc.nat(20),
      isIos: fc.boolean(),
      isMediaMuted: buildChance(10),
      startsSession: buildChance(85),
      hasMicrophonePermission: buildChance(90),
      locksPhone: buildChance(70),
      playsAmbientSound: buildChance(30),
      restlessOffsetSec: fc.option(fc.integer({ min: -30 * 60, max: 0 }), { freq: 2 }),
      /** Snow moves the first alarm earlier, if the server can be reached. */
      snowOffsetSec: fc.option(fc.integer({ min: -sleepSec, max: 0 }), { freq: 2 }),
      backgroundRunOffsetsSec: fc.array(buildOffsetSec(sleepSec), { maxLength: 2 }),
      /** One for each ring that the user hears. Any further ring is stopped. */
      responses: fc.array(responseArbitrary, { minLength: 1, maxLength: 3 }),
      faults: fc.array(
        fc.record({
          kind: fc.constantFrom(...FAULT_KINDS),
          offsetSec: buildOffsetSec(sleepSec),
          durationSec: fc.oneof(
            fc.integer({ min: 1, max: 300 }),
            fc.integer({ min: 300, max: 3 * 60 * 60 }),
          ),
        }),
        { minLength: 1, maxLength: 5 },
      ),
      clockChangeMin: fc.integer({ min: -120, max: 120 }),
      otherTimeZone: fc.constantFrom(...otherTimeZones),
    }),
  );

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function generateScenario(seed: number): Scenario {
  return fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true })[0];
}
