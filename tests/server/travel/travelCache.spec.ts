import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { TravelResponse } from '@contracts/travel';
import { openDatabase, type Database } from '@server/database/openDatabase';
import { createTravelCache, type TravelCache } from '@server/travel/travelCache';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { buildTrip } from './travelFixtures';

const MAX_ENTRY_COUNT = 2;
const TRIP = buildTrip('walk', '新宿駅', '東京駅');
const RESPONSE: TravelResponse = {
  minutes: 98,
  trafficDelayMin: 0,
  legs: [{ kind: 'walk', label: '目的地まで徒歩', minutes: 98 }],
};

const directory = createTemporaryDirectory();
let database: Database;
let cache: TravelCache;

beforeEach(() => {
  database = openDatabase(join(directory, `${randomUUID()}.sqlite`));
  cache = createTravelCache(database, MAX_ENTRY_COUNT);
  cache.saveResponse(TRIP, 1, RESPONSE);
});
afterEach(() => database.close());

it('returns the saved response', () => {
  expect(cache.getResponse(TRIP, 1)).toEqual(RESPONSE);
});

it.each([
  ['mode', buildTrip('car', '新宿駅', '東京駅')],
  ['direction', buildTrip('walk', '東京駅', '新宿駅')],
  ['arrival time', buildTrip('walk', '新宿駅', '東京駅', { time: '14:01' })],
])('misses for another %s', (_field, trip) => {
  expect(cache.getResponse(trip, 1)).toBeUndefined();
});

it('misses for another traffic revision', () => {
  expect(cache.getResponse(TRIP, 2)).toBeUndefined();
});

it('evicts the oldest entry when it is full', () => {
  cache.saveResponse(TRIP, 2, RESPONSE);
  cache.saveResponse(TRIP, 3, RESPONSE);

  expect([1, 2, 3].filter((revision) => cache.getResponse(TRIP, revision))).toEqual([2, 3]);
});

it('is empty after a restart', () => {
  expect(createTravelCache(database).getResponse(TRIP, 1)).toBeUndefined();
});

it('stores a hash in place of the coordinates', () => {
  expect(database.prepare('SELECT request_key FROM travel_cache').pluck().get()).toMatch(
    /^[0-9a-f]{64}$/,
  );
});

it('skips the write while an import holds the write lock', () => {
  const importConnection = openDatabase(database.name);
  importConnection.exec('BEGIN IMMEDIATE');

  cache.saveResponse(TRIP, 2, RESPONSE);

  importConnection.close();
  expect(cache.getResponse(TRIP, 2)).toBeUndefined();
});

it('skips the write when the disk is full', () => {
  const largeResponse = { ...RESPONSE, legs: Array(1000).fill(RESPONSE.legs[0]) };
  database.pragma('max_page_count = 1');

  cache.saveResponse(TRIP, 2, largeResponse);

  expect(cache.getResponse(TRIP, 2)).toBeUndefined();
});

it.each([
  ['synchronous', 2],
  ['busy_timeout', 5000],
])('restores the pragma %s after a write', (pragmaName, expectedValue) => {
  expect(database.pragma(pragmaName, { simple: true })).toBe(expectedValue);
});
