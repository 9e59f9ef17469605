import { parseTime } from '@tests/support/testRuntime';
import { createTimeScale, listTimeTicks } from '~/features/report/chart/chartGeometry';
import { buildEventMarkers, findTappedClipEvent } from '~/features/report/chart/eventMarkers';
import { buildNightTimeline, describeMinute } from '~/features/report/chart/nightTimeline';

const STARTED_AT = parseTime('2027-01-12T23:00');
const NIGHT = { startedAt: STARTED_AT, durationMin: 480, timeZone: 'Asia/Tokyo', snoreMin: 0 };

function buildEvent(minuteIndex, fields) {
  return {
    id: String(minuteIndex),
    at: STARTED_AT + minuteIndex * 60_000,
    kind: 'noise',
    durationSec: 1,
    peakDb: 50,
    clipPath: null,
    ...fields,
  };
}

function buildChart({ events = [], samples = [] }) {
  return {
    timeline: buildNightTimeline(NIGHT, { startedAt: STARTED_AT, samples, events }),
    scale: createTimeScale(480, 332),
  };
}

it('merges 500 events into markers that do not overlap', () => {
  const events = Array.from({ length: 500 }, (_, index) => buildEvent(index * 0.95));

  expect(buildEventMarkers(buildChart({ events }))).toHaveLength(20);
});

it('marks a snore episode along its whole duration', () => {
  const events = [buildEvent(0, { kind: 'snore', durationSec: 3600 })];

  expect(buildEventMarkers(buildChart({ events })).map(({ x }) => Math.round(x))).toEqual([
    51, 65, 79,
  ]);
});

it.each([
  [20, 'clip.wav'],
  [25, undefined],
])('gives a tap %d points from a marker the clip %s', (distance, expectedClipPath) => {
  const markers = buildEventMarkers(
    buildChart({ events: [buildEvent(240, { clipPath: 'clip.wav' })] }),
  );

  expect(
    findTappedClipEvent(markers, { x: markers[0].x + distance, y: markers[0].y })?.clipPath,
  ).toBe(expectedClipPath);
});

it('labels every second hour on a phone', () => {
  expect(listTimeTicks(buildChart({})).map(({ label }) => label)).toEqual([
    '00:00',
    '02:00',
    '04:00',
    '06:00',
  ]);
});

it('reads out the level, stage and sounds of a minute', () => {
  const { timeline } = buildChart({
    events: [buildEvent(90)],
    samples: [{ minuteIndex: 90, avgDb: 41.2 }],
  });

  expect(describeMinute(timeline, 90, 0)).toBe('00:30・41 dB・眠り：浅い・物音');
});

it('reads out a gap as no record', () => {
  expect(describeMinute(buildChart({}).timeline, 90, 0)).toBe('00:30・記録なし');
});
