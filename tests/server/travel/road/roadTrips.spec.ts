import { sumMinutes } from '@server/travel/legs';
import { planDrive } from '@server/travel/road/driving';
import { loadRoadNetwork } from '@server/travel/road/roadNetwork';
import { planWalk } from '@server/travel/road/walking';
import { buildTrip, listLabels, type Arrival, type LocationName } from '../travelFixtures';

const network = loadRoadNetwork();

describe('planDrive', () => {
  function planTrip(origin: LocationName, destination: LocationName, arrival?: Arrival) {
    return planDrive(network, buildTrip('car', origin, destination, arrival), []);
  }

  function calculateSpeedKmh(...trip: Parameters<typeof planTrip>): number {
    const [{ distanceKm = 0, minutes }] = planTrip(...trip) ?? [];
    return Math.round((distanceKm / minutes) * 60);
  }

  it.each([
    [14, 'a weekday morning', { time: '08:30' }],
    [17, 'a weekday afternoon', { time: '14:00' }],
    [21, 'a weekday night', { time: '03:00' }],
    [17, 'the morning of a public holiday', { date: '2027-07-19', time: '08:30' }],
  ])('drives at %i km/h in central Tokyo on %s', (expectedKmh, _description, arrival) => {
    expect(calculateSpeedKmh('新宿駅', '東京駅', arrival)).toBe(expectedKmh);
  });

  it('applies the regional speed factor in Sendai', () => {
    expect(calculateSpeedKmh('泉中央駅', '仙台駅', { time: '08:30' })).toBe(23);
  });

  it('stays off toll roads on a city trip', () => {
    expect(listLabels(planTrip('新宿駅', '東京駅'))).toEqual(['一般道を走行']);
  });

  it('takes the expressway on a longer trip', () => {
    expect(listLabels(planTrip('札幌駅', '新千歳空港'))).toEqual([
      '一般道を走行',
      '道央道を走行',
      '一般道を走行',
    ]);
  });

  it('takes about five hours from Tokyo to Nagoya', () => {
    expect(Math.round(sumMinutes(planTrip('東京駅', '名古屋駅') ?? []) / 60)).toBe(5);
  });

  it.each<[LocationName, LocationName, string]>([
    ['木更津駅', '品川駅', '東京湾アクアラインを走行'],
    ['高松駅', '岡山駅', '瀬戸中央道を走行'],
  ])('crosses the sea from %s to %s by a bridge', (origin, destination, expectedLabel) => {
    expect(listLabels(planTrip(origin, destination))).toContain(expectedLabel);
  });

  it('reaches an airport on an artificial island', () => {
    expect(listLabels(planTrip('小倉駅', '北九州空港'))).toEqual(['一般道を走行']);
  });

  it.each<[LocationName, LocationName]>([
    ['青森駅', '函館駅'],
    ['広島駅', '厳島神社'],
    ['東京駅', '那覇空港'],
    ['東京駅', 'ソウル'],
  ])('finds no road from %s to %s', (origin, destination) => {
    expect(planTrip(origin, destination)).toBeUndefined();
  });
});

describe('planWalk', () => {
  it('walks 1.3 times the straight line at 80 m a minute', () => {
    const trip = buildTrip('walk', '新宿駅', '新宿駅');
    const oneKmNorth = { ...trip.origin, lat: trip.origin.lat + 1 / 111.2 };

    expect(planWalk(network, { ...trip, destination: oneKmNorth })).toEqual([
      { kind: 'walk', label: '目的地まで徒歩', minutes: expect.closeTo(16.25, 1) },
    ]);
  });

  it('does not cross a strait', () => {
    expect(planWalk(network, buildTrip('walk', '広島駅', '厳島神社'))).toBeUndefined();
  });

  it('walks around a bay that only an expressway crosses', () => {
    const legs = planWalk(network, buildTrip('walk', '木更津駅', '品川駅'));

    expect(sumMinutes(legs ?? [])).toBeGreaterThan(900);
  });

  it('finds no route for a walk of more than a day', () => {
    expect(planWalk(network, buildTrip('walk', '東京駅', '大阪駅'))).toBeUndefined();
  });
});
