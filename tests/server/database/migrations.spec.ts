// The fixture is a database that schema version 5 wrote at NOW. Never regenerate it.
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase, type Database } from '@server/database/openDatabase';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { startTestServer, type TestServer } from '@tests/support/testServer';

const FIXTURE_PATH = join(__dirname, '../../fixtures/server-v5.sqlite');
const NOW = '2027-01-12T07:00:00+09:00';
const SUBSCRIBER_TOKEN = 'TSZcIIkHSSAELF3Y3v3kb26uGGBxfScTKRQygySeK0U';

const directory = createTemporaryDirectory();

function openFixtureCopy(fileName: string) {
  const databasePath = join(directory, fileName);
  copyFileSync(FIXTURE_PATH, databasePath);
  return openDatabase(databasePath);
}

describe('a migrated database of schema version 5', () => {
  let database: Database;
  beforeAll(() => {
    database = openFixtureCopy('migrated.sqlite');
  });
  afterAll(() => database.close());

  it('has the schema of a new database', () => {
    const schemaSql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const newDatabase = openDatabase(':memory:');
    const expectedSchema = newDatabase.prepare(schemaSql).all();
    newDatabase.close();

    expect(database.prepare(schemaSql).all()).toEqual(expectedSchema);
  });

  it('keeps the rows of every table', () => {
    const rowCounts = database
      .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .pluck()
      .all()
      .map((name) => [name, database.prepare(`SELECT count(*) FROM ${name}`).pluck().get()]);

    expect(Object.fromEntries(rowCounts)).toMatchObject({
      accounts: 2,
      butler_plans: 1,
      butler_tasks: 8,
      entitlements: 2,
      forecast_cancellations: 1,
      forecast_periods: 4,
      purchases: 1,
      sessions: 2,
      sign_in_codes: 3,
      towns: 1,
      traffic_reports: 1,
      travel_cache: 1,
      used_trials: 1,
    });
  });
});

describe('a server on a database of schema version 5', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ now: NOW, database: openFixtureCopy('served.sqlite') });
  });
  afterAll(() => server.close());

  async function requestAsSubscriber(method: string, path: string, body?: object) {
    return (await server.sendRequest(method, path, { token: SUBSCRIBER_TOKEN, body })).body;
  }

  it('returns the subscription for a stored session', async () => {
    expect(await requestAsSubscriber('GET', '/entitlement')).toMatchObject({
      source: 'yearly',
      expiresAt: '2028-01-01T00:00:00.000Z',
    });
  });

  it('signs in to the stored trial account with a pending code', async () => {
    const body = { email: 'trial@example.com', code: '358052' };
    const { token } = (await server.sendRequest('POST', '/auth/verify', { body })).body;

    const response = await server.sendRequest('GET', '/entitlement', { token });

    expect(response.body).toMatchObject({ source: 'trial', trialUsed: true });
  });

  it('serves the stored forecast', async () => {
    expect(await requestAsSubscriber('GET', '/weather?lat=35.658&lon=139.702')).toMatchObject({
      weatherCode: 'clear',
      temperatureC: 3,
    });
  });

  it('finds an imported town', async () => {
    const { places } = await requestAsSubscriber('GET', '/places?q=東京都渋谷区試験町1-2');

    expect(places[0]).toMatchObject({ lat: 35.67, lon: 139.69 });
  });

  it('applies the stored congestion', async () => {
    const { trafficDelayMin } = await requestAsSubscriber('POST', '/travel', {
      origin: { lat: 35.658, lon: 139.702 },
      destination: { lat: 35.681, lon: 139.767 },
      mode: 'car',
      arrivalTime: '2027-01-12T09:00:00+09:00',
    });

    expect(trafficDelayMin).toBeGreaterThan(10);
  });

  it('keeps a ticked butler task', async () => {
    const { tasks } = await requestAsSubscriber('POST', '/butler/generate', {
      date: '2027-01-13',
      timeZone: 'Asia/Tokyo',
      wakeAt: null,
      sleepGoalMin: 480,
      preparationMin: 45,
      events: [],
      forecast: null,
      recentNights: [],
      isRegeneration: false,
    });

    expect(tasks.filter(({ done }) => done)).toMatchObject([
      { id: '4cca0148-9789-43f7-ae3b-429cd767629d' },
    ]);
  });
});
