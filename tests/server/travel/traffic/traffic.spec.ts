import { buildTraffic, calculateCongestionFactor } from '@server/travel/traffic/traffic';
import type { TrafficReport } from '@server/travel/traffic/trafficReport';
import { AFTERNOON, formatJapanTime } from '../travelFixtures';

/** 10 km from south to north. */
const SEGMENT = { from: { lat: 35, lon: 139 }, to: { lat: 35.0899, lon: 139 } };

function calculateFactor(congestion: TrafficReport['congestion'], time = '14:00'): number {
  const traffic = buildTraffic([{ source: 'test', congestion, lineDelays: [] }], []);
  return calculateCongestionFactor(
    traffic.congestion,
    SEGMENT,
    Date.parse(formatJapanTime({ time })),
  );
}

it('slows only the part of a segment inside the area', () => {
  const area = { ...SEGMENT.to, radiusKm: 5 };

  expect(calculateFactor([{ ...AFTERNOON, area, travelTimeFactor: 3 }])).toBe(2);
});

it('applies the largest of overlapping factors', () => {
  const congestion = [1.5, 3].map((travelTimeFactor) => ({ ...AFTERNOON, travelTimeFactor }));

  expect(calculateFactor(congestion)).toBe(3);
});

it('ignores congestion that has ended', () => {
  expect(calculateFactor([{ ...AFTERNOON, travelTimeFactor: 3 }], '15:01')).toBe(1);
});
