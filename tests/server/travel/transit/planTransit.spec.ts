import { sumMinutes } from '@server/travel/legs';
import { planTransit } from '@server/travel/transit/planTransit';
import { loadTravelNetworks } from '@server/travel/travelNetworks';
import { buildTrip, listLabels, type Arrival, type LocationName } from '../travelFixtures';

const networks = loadTravelNetworks();

function planTrip(origin: LocationName, destination: LocationName, arrival?: Arrival) {
  return planTransit(networks, buildTrip('transit', origin, destination, arrival));
}

const estimateMinutes = (...trip: Parameters<typeof planTrip>) =>
  sumMinutes(planTrip(...trip) ?? []);

describe('choice of trains', () => {
  it.each<[string, LocationName, LocationName, string]>([
    ['the Shinkansen between cities', '東京駅', '新大阪駅', '東海道新幹線 のぞみ 東京→新大阪'],
    ['an express without surcharge', '京都駅', '新大阪駅', 'JR京都線 新快速 京都→新大阪'],
    ['the airport train', '札幌駅', '新千歳空港', 'JR千歳線 快速エアポート 札幌→新千歳空港'],
    ['the monorail in Naha', '首里駅', '那覇空港', 'ゆいレール 首里→那覇空港'],
    ['a loop line past the start of its table', '品川駅', '目黒駅', 'JR山手線 品川→目黒'],
    [
      'a through service',
      '千里中央駅',
      '本町駅',
      '北大阪急行線 千里中央→本町（大阪メトロ御堂筋線直通）',
    ],
  ])('rides %s', (_description, origin, destination, expectedLabel) => {
    expect(listLabels(planTrip(origin, destination), 'ride')).toEqual([expectedLabel]);
  });

  it('counts consecutive Shinkansen rides as one surcharge', () => {
    expect(listLabels(planTrip('高崎駅', '新横浜駅'), 'ride')).toEqual([
      '上越新幹線 とき 高崎→東京',
      '東海道新幹線 のぞみ 東京→新横浜',
    ]);
  });

  it('avoids a line with a long delay', () => {
    const legs = planTransit(networks, buildTrip('transit', '新宿駅', '東京駅'), ({ lineName }) =>
      lineName.startsWith('JR') ? 60 : 0,
    );

    expect(listLabels(legs, 'ride')).toEqual(['東京メトロ丸ノ内線 新宿→東京']);
  });
});

describe('legs', () => {
  it('lists every step from door to door', () => {
    expect(listLabels(planTrip('広島駅', '厳島神社'))).toEqual([
      '広島駅まで徒歩',
      '待ち時間（約12分間隔）',
      'JR山陽本線 広島→宮島口',
      '宮島口駅から宮島口桟橋へ乗り換え',
      '待ち時間（約15分間隔）',
      '宮島フェリー 宮島口桟橋→宮島桟橋',
      '宮島桟橋から徒歩',
    ]);
  });

  it('calls a tram stop 電停', () => {
    expect(listLabels(planTrip('長崎駅前', '平和公園'), 'walk')).toEqual([
      '長崎駅前電停まで徒歩',
      '平和公園電停から徒歩',
    ]);
  });

  it('refers to the timetable for an hourly train', () => {
    expect(planTrip('徳島駅', '高松駅')).toContainEqual({
      kind: 'wait',
      label: '待ち時間（約60分間隔、時刻表をご確認ください）',
      minutes: 50,
    });
  });
});

describe('alternatives to the train', () => {
  it('walks to the next station when that is faster', () => {
    expect(listLabels(planTrip('東京駅', '東京国際フォーラム'))).toEqual(['目的地まで徒歩']);
  });

  it('takes a bus to a place that is a long walk from its station', () => {
    expect(listLabels(planTrip('京都駅', '金閣寺'))).toEqual(['目的地までバスかタクシー']);
  });

  it('takes a bus on an island without a railway', () => {
    expect(listLabels(planTrip('石垣市街', '石垣空港'))).toEqual(['目的地までバスかタクシー']);
  });

  it('takes a bus to a station on its own side of a strait', () => {
    expect(listLabels(planTrip('大間町', '青森駅'), 'ride')).toContainEqual(
      expect.stringContaining('JR大湊線'),
    );
  });

  it('takes the airport bus to an airport without a station', () => {
    expect(listLabels(planTrip('広島駅', '広島空港'), 'ride')).toEqual([
      '広島空港リムジンバス 広島駅→広島空港',
    ]);
  });

  it.each<LocationName>(['那覇空港', 'ソウル'])(
    'finds no route from Tokyo to %s',
    (destination) => {
      expect(planTrip('東京駅', destination)).toBeUndefined();
    },
  );
});

describe('time of day', () => {
  it.each([
    ['a weekday morning', { time: '08:30' }, '待ち時間（約4分間隔）'],
    ['a weekday afternoon', { time: '14:00' }, '待ち時間（約8分間隔）'],
    [
      'the morning of a public holiday',
      { date: '2027-07-19', time: '08:30' },
      '待ち時間（約8分間隔）',
    ],
  ])('uses the headway of %s', (_description, arrival, expectedLabel) => {
    expect(listLabels(planTrip('泉中央駅', '仙台駅', arrival), 'wait')).toEqual([expectedLabel]);
  });

  it.each<[string, LocationName, LocationName, string]>([
    ['in the small hours', '新宿駅', '横浜駅', '03:00'],
    ['before the first Shinkansen can arrive', '東京駅', '新大阪駅', '08:00'],
    ['for a bus in the small hours', '石垣市街', '石垣空港', '03:00'],
  ])('throws no_service %s', (_description, origin, destination, time) => {
    expect(() => planTrip(origin, destination, { time })).toThrow(
      expect.objectContaining({ code: 'no_service' }),
    );
  });

  it('walks a short trip in the small hours', () => {
    expect(listLabels(planTrip('東京駅', '有楽町駅', { time: '03:00' }))).toEqual([
      '目的地まで徒歩',
    ]);
  });

  it('explains the early arrival of the last train', () => {
    expect(listLabels(planTrip('泉中央駅', '仙台駅', { time: '01:00' }))).toContain(
      '最終便のため早めに到着',
    );
  });

  it('keeps the departure of the last train for a later arrival time', () => {
    const laterMin = estimateMinutes('泉中央駅', '仙台駅', { time: '01:05' });

    expect(laterMin - estimateMinutes('泉中央駅', '仙台駅', { time: '00:45' })).toBeCloseTo(20);
  });
});
