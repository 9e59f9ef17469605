import fc from 'fast-check';
import { travelModeSchema } from '@contracts/travel';
import { weatherCodeSchema } from '@contracts/weather';
import type { Plan } from '@server/butler/buildPlan';
import { buildForecast, buildTestPlan, renderMarkdown } from './butlerFixtures';

const MINUTE_MS = 60_000;
const SAMPLING = { seed: 20_270_113, numRuns: 300 };
const TITLES =
  '通夜 結婚式 面接官 面接 入試 プレゼン 商談 入学式 遠足 運動会 登園 絶食 参観 動物病院 お見舞い 歯医者 予防接種 健康診断 内科 ライブ ゴルフ 登山 ジム 研修 授業 区役所 美容院 飲み会 出社 引っ越し 会議 弁当 ゴミ 誕生日 締切 宅配 出張 海外旅行 フライト 新幹線 用事'.split(
    ' ',
  );

/** Local midnights; daylight saving time starts on the second date and ends on the third. */
const MIDNIGHTS = [
  ['Asia/Tokyo', '2027-01-13T00:00:00+09:00'],
  ['America/New_York', '2027-03-14T00:00:00-05:00'],
  ['Europe/London', '2027-10-31T00:00:00+01:00'],
  ['Asia/Kathmandu', '2027-08-02T00:00:00+05:45'],
];

const generateMinutes = (firstHour: number, lastHour: number) =>
  fc.integer({ min: firstHour * 60, max: lastHour * 60 });

function generateInput(timeZone: string, midnight: string) {
  const formatOffset = (offsetMin: number) =>
    new Date(Date.parse(midnight) + offsetMin * MINUTE_MS).toISOString();
  const event = fc
    .record({
      title: fc.constantFrom(...TITLES),
      startMin: generateMinutes(-6, 20),
      durationMin: generateMinutes(0, 3),
      travelMin: generateMinutes(0, 4),
      venue: fc.constantFrom('allDay', 'online', 'unknown', ...travelModeSchema.options),
    })
    .map(({ title, startMin, durationMin, travelMin, venue }) => {
      const mode = travelModeSchema.safeParse(venue).data;
      const isAllDay = venue === 'allDay';
      return {
        title,
        startAt: formatOffset(isAllDay ? 0 : startMin),
        endAt: formatOffset(isAllDay ? 24 * 60 : startMin + durationMin),
        isAllDay,
        isOnline: venue === 'online',
        departure: mode ? { leaveBy: formatOffset(startMin - travelMin), mode } : null,
      };
    });
  const forecast = fc.record({
    weatherCode: fc.constantFrom(...weatherCodeSchema.options),
    precipitationPercent: fc.option(fc.nat(100)),
    minTemperatureC: fc.option(fc.integer({ min: -15, max: 28 })),
    maxTemperatureC: fc.option(fc.integer({ min: -5, max: 39 })),
  });
  const night = fc.record({
    date: generateMinutes(-120, -12).map((offsetMin) => formatOffset(offsetMin).slice(0, 10)),
    durationMin: generateMinutes(1, 9),
    latencyMin: generateMinutes(0, 1),
  });
  return fc.record({
    date: fc.constant(midnight.slice(0, 10)),
    timeZone: fc.constant(timeZone),
    now: generateMinutes(-12, 8).map(formatOffset),
    wakeAt: fc.option(generateMinutes(3, 11).map(formatOffset)),
    sleepGoalMin: generateMinutes(4, 11),
    preparationMin: generateMinutes(0, 2),
    events: fc.array(event, { maxLength: 6 }),
    forecast: fc.option(forecast.map(buildForecast)),
    recentNights: fc.array(night, { maxLength: 3 }),
    regenerationCount: fc.nat(5),
  });
}

/** The user ticks some tasks of a first plan; then every input changes. Both plans are checked. */
const scenarios = fc
  .constantFrom(...MIDNIGHTS)
  .chain(([timeZone, midnight]) => {
    const input = generateInput(timeZone, midnight);
    return fc.tuple(input, input, fc.array(fc.nat(15)));
  })
  .map(([firstInput, secondInput, doneIndexes]) => {
    const firstPlan = buildTestPlan(firstInput);
    const doneTasks = firstPlan.tasks.filter((_task, index) => doneIndexes.includes(index));
    const input = { ...secondInput, doneTasks };
    return [
      { input: { ...firstInput, doneTasks: [] }, plan: firstPlan },
      { input, plan: buildTestPlan(input) },
    ];
  });
const samples = fc.sample(fc.noBias(scenarios), SAMPLING).flat();

function findCounterexample(
  predicate: (plan: Plan, input: (typeof samples)[number]['input']) => boolean,
) {
  return samples.find(({ plan, input }) => !predicate(plan, input));
}

function listTimedTasks(plan: Plan) {
  return plan.tasks.flatMap(({ dueAt, ...task }) =>
    dueAt === null ? [] : { ...task, startAt: dueAt, endAt: dueAt + task.durationMin * MINUTE_MS },
  );
}

const listMarkdownLines = (plan: Plan) => [plan.summary, ...plan.tasks.map((task) => task.note)];

describe('every plan', () => {
  it.each<[string, Parameters<typeof findCounterexample>[0]]>([
    [
      'has no overlapping tasks',
      (plan) =>
        listTimedTasks(plan).every(
          (task, index, tasks) => index === 0 || task.startAt >= tasks[index - 1].endAt,
        ),
    ],
    [
      'has no task during sleep',
      (plan) =>
        listTimedTasks(plan).every(
          (task) => task.endAt <= plan.bedtimeAt || task.startAt >= plan.wakeAt,
        ),
    ],
    [
      'has no task after the departure',
      (plan) =>
        listTimedTasks(plan).every((task) => task.endAt <= (plan.leaveBy ?? Number.MAX_VALUE)),
    ],
    [
      'has no pending task in the past',
      (plan, { now }) =>
        listTimedTasks(plan).every((task) => task.done || task.startAt >= Date.parse(now)),
    ],
    [
      'repeats no task',
      ({ tasks }) => new Set(tasks.map((task) => task.text)).size === tasks.length,
    ],
    [
      'keeps the ticked tasks',
      ({ tasks }, { doneTasks }) =>
        doneTasks.every(({ key }) => tasks.some((task) => task.key === key && task.done)),
    ],
    ['puts bedtime before the wake time', (plan) => plan.bedtimeAt < plan.wakeAt],
    [
      'says so when a task does not fit',
      ({ tasks, summary }) =>
        tasks.every((task) => task.done || task.dueAt !== null) ||
        /足りません|収まらない/.test(summary),
    ],
  ])('%s', (_title, predicate) => {
    expect(findCounterexample(predicate)).toBeUndefined();
  });

  it('fits once the alarm moves by the shortfall', () => {
    const remainingShortfalls = samples
      .filter(({ plan }) => plan.shortfallMin > 0 && plan.shortfallMin <= 120)
      .filter(({ input }) => input.wakeAt !== null)
      .map(({ plan, input }) => {
        const wakeAt = new Date(plan.wakeAt - plan.shortfallMin * MINUTE_MS).toISOString();
        return buildTestPlan({ ...input, wakeAt }).shortfallMin;
      });

    expect(new Set(remainingShortfalls)).toEqual(new Set([0]));
  });

  it('leaves no markdown syntax visible', () => {
    const lines = new Set(samples.flatMap(({ plan }) => listMarkdownLines(plan)));

    expect([...lines].filter((line) => /[*\\\n]/.test(renderMarkdown(line)))).toEqual([]);
  });
});
