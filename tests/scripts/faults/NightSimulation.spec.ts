import { NightSimulation } from '@scripts/faults/NightSimulation';
import { FAULT_KINDS, generateScenario } from '@scripts/faults/scenario';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 33);

/** A half-hour sleep without faults, whose ring is stopped after 10 s. */
const PLAIN_SCENARIO = {
  ...generateScenario(1),
  sleepSec: 1800,
  alarms: [{ windowMin: 0, isOneTime: true }],
  isIos: false,
  isMediaMuted: false,
  startsSession: true,
  hasMicrophonePermission: true,
  restlessOffsetSec: null,
  snowOffsetSec: null,
  backgroundRunOffsetsSec: [],
  responses: [{ action: 'stop', delaySec: 10 }],
  faults: [],
};
const KILL = { kind: 'kill', offsetSec: -600, durationSec: 1 };

it('covers every kind of fault in the quick run', () => {
  const kinds = SEEDS.flatMap((seed) => generateScenario(seed).faults.map(({ kind }) => kind));

  expect(new Set(kinds)).toEqual(new Set(FAULT_KINDS));
});

it('moves the alarm in a night with snow', async () => {
  const scenario = { ...PLAIN_SCENARIO, sleepSec: 3600, snowOffsetSec: -3600 };

  const { situations } = await new NightSimulation(scenario).runNight();

  expect(situations).toEqual(new Set(['movedAlarm']));
});

it('counts a kill without the notification permission as an exemption', async () => {
  const faults = [KILL, { ...KILL, kind: 'notificationsRevoked' }];

  const { exemptions } = await new NightSimulation({ ...PLAIN_SCENARIO, faults }).runNight();

  expect(exemptions).toEqual(new Set(['noNotificationsAndNoPlayback']));
});

it.each(SEEDS)('keeps every invariant in the night of seed %i', async (seed) => {
  const { violation } = await new NightSimulation(generateScenario(seed)).runNight();

  expect(violation).toBeNull();
});

it.each([
  ['gave neither a ring nor a notification', 'notifier', 'schedule', [KILL]],
  ['sounded for the dismissed', 'notifier', 'cancel', []],
  ['brightness is', 'brightness', 'restoreLevel', []],
  ['the report has 0 samples', 'backgroundAudio', 'emitInput', []],
])(
  'reports "%s" when %s.%s has no effect',
  async (expectedViolation, serviceName, methodName, faults) => {
    const simulation = new NightSimulation({ ...PLAIN_SCENARIO, faults });
    simulation.phone.devices[serviceName][methodName] = async () => undefined;

    const { violation } = await simulation.runNight();

    expect(violation).toContain(expectedViolation);
  },
);
