import { buildBulletinXml, type BulletinOptions } from '@dev/server/bulletinBuilder';
import { importForecast } from '@server/weather/importForecast';
import { startTestServer, type TestServer } from '@tests/support/testServer';

const NOW = Date.parse('2027-01-12T07:00:00+09:00');
const SHIBUYA = { lat: '35.658', lon: '139.702' };

let server: TestServer;
let token: string;

beforeAll(async () => {
  server = await startTestServer();
  token = await server.signIn('user@example.com');
});
afterAll(() => server.close());
beforeEach(() => {
  server.setNow(NOW);
  server.database.exec('DELETE FROM forecast_periods');
});

function importBulletin(options?: BulletinOptions) {
  importForecast(server.database, Buffer.from(buildBulletinXml(options)), NOW);
}

function getWeather(query = {}) {
  const searchParams = new URLSearchParams({ ...SHIBUYA, ...query });
  return server.sendRequest('GET', `/weather?${searchParams}`, { token });
}

describe('GET /weather', () => {
  beforeEach(() => importBulletin());

  it('returns the current forecast of the area', async () => {
    expect((await getWeather()).body).toEqual({
      weatherCode: 'clear',
      precipitationPercent: 10,
      temperatureC: 3,
      minTemperatureC: 2,
      maxTemperatureC: 11,
      areaName: '東京地方',
      issuedAt: '2027-01-11T20:00:00.000Z',
    });
  });

  it.each([
    ['2027-01-12T11:59:59+09:00', 'cloud'],
    ['2027-01-12T12:00:00+09:00', 'rain'],
    ['2027-01-12T06:00:00Z', 'snow'],
  ])('returns the period that contains %s', async (at, expectedCode) => {
    expect((await getWeather({ at })).body.weatherCode).toBe(expectedCode);
  });

  it('accepts an offset whose plus sign is not percent-encoded', async () => {
    const path = '/weather?lat=35.658&lon=139.702&at=2027-01-12T12:00:00+09:00';

    expect((await server.sendRequest('GET', path, { token })).body.weatherCode).toBe('rain');
  });

  it('reflects an import at once', async () => {
    await getWeather();

    importBulletin({ sentTime: '2027-01-12T06:50:00+09:00', areas: [{ weather: ['雪'] }] });

    expect((await getWeather()).body.weatherCode).toBe('snow');
  });

  it('never serves a period that has ended', async () => {
    server.setNow('2027-01-12T09:00:00+09:00');

    expect((await getWeather({ at: '2027-01-12T08:00:00+09:00' })).status).toBe(404);
  });

  it.each([
    ['after the last period', { at: '2027-01-12T18:00:00+09:00' }],
    ['in an area without a bulletin', { lat: '34.702', lon: '135.496' }],
    ['outside Japan', { lat: '37.566', lon: '126.978' }],
  ])('has no forecast %s', async (_description, query) => {
    expect(await getWeather(query)).toMatchObject({ status: 404, body: { code: 'no_forecast' } });
  });
});

describe('GET /health', () => {
  const getHealth = async () => (await server.sendRequest('GET', '/health')).body;

  it('is ready without a forecast', async () => {
    expect(await getHealth()).toEqual({ status: 'ok', forecastAgeMin: null, forecastAreaCount: 0 });
  });

  it('reports the age of the newest forecast', async () => {
    importBulletin();

    expect(await getHealth()).toEqual({ status: 'ok', forecastAgeMin: 120, forecastAreaCount: 1 });
  });

  it('reports the age 0 for a bulletin that arrived before its issue time', async () => {
    importBulletin({ issueTime: '2027-01-12T07:20:00+09:00' });

    expect((await getHealth()).forecastAgeMin).toBe(0);
  });
});
