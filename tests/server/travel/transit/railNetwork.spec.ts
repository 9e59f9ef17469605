import { calculateDistanceKm } from '@server/geo/distance';
import { loadRailNetwork } from '@server/travel/transit/railNetwork';
import type { Hop, Platform } from '@server/travel/transit/types';

const { platforms, platformIndex } = loadRailNetwork();
const servedPlatforms = platforms.filter((platform) => platform.arrivals.length > 0);
const hops = platforms.flatMap(({ arrivals }) =>
  arrivals.map(({ service, hopIndex }) => service.hops[hopIndex]),
);

const formatPlatform = ({ lineName, name }: Platform) => `${lineName} ${name}`;
const formatHop = ({ from, to }: Hop) => `${formatPlatform(from)}→${to.name}`;
const calculateSpeedKmh = ({ from, to, minutes }: Hop) =>
  (calculateDistanceKm(from, to) / minutes) * 60;

it('serves every station except those of seasonal, suspended and tourist lines', () => {
  const unservedPlatforms = platforms.filter(
    (platform) =>
      platform.arrivals.length === 0 &&
      platformIndex.findNearest(platform, { radiusKm: 0.6 }).length === 0,
  );

  expect([...new Set(unservedPlatforms.map(({ lineName }) => lineName))]).toEqual([
    'JR上越線',
    'JR肥薩線',
    '黒部峡谷鉄道本線',
    '嵯峨野観光線',
    '門司港レトロ観光線',
  ]);
});

it('connects every line outside Okinawa Prefecture', () => {
  const detachedLineNames = servedPlatforms
    .filter(({ component }) => component !== servedPlatforms[0].component)
    .map(({ lineName }) => lineName);

  expect([...new Set(detachedLineNames)]).toEqual([
    'ゆいレール',
    '竹富島高速船',
    '西表島高速船',
    '高速バス那覇・名護線',
  ]);
});

it('has no hop that is faster than the heuristic of the search assumes', () => {
  expect(hops.filter((hop) => calculateSpeedKmh(hop) > 260).map(formatHop)).toEqual([]);
});

it('has no hop above 130 km/h outside the Shinkansen', () => {
  const fastHops = hops.filter(
    (hop) => calculateSpeedKmh(hop) > 130 && !hop.to.lineName.endsWith('新幹線'),
  );

  expect(fastHops.map(formatHop)).toEqual([]);
});

it.each([
  ['東急田園都市線 用賀', 'none'],
  ['東急田園都市線 鷺沼', 'metropolitan'],
  ['JR山手線 品川', 'intercity'],
])('classifies the interchange at %s as %s', (platformName, expectedInterchange) => {
  const platform = platforms.find((candidate) => formatPlatform(candidate) === platformName);

  expect(platform?.interchange).toBe(expectedInterchange);
});
