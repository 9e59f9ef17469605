import { encodeReceipt } from '@dev/receipt';
import { createApiClient, type ApiClient } from '@dev/server/apiClient';
import { startDevServer, type DevServer } from '@dev/server/startDevServer';

const WEATHER_PATH = '/weather?lat=26.212&lon=127.679';

let server: DevServer;
let client: ApiClient;
let token: string;

const putSetting = (name: string, body: object) =>
  client.sendRequest('PUT', `/dev/${name}`, { body });
const setClock = (time: string) => putSetting('clock', { now: Date.parse(time) });
const getWeather = (query = '') => client.sendRequest('GET', WEATHER_PATH + query, { token });

beforeAll(async () => {
  const mails = [];
  server = await startDevServer({ onMail: (mail) => mails.push(mail) });
  client = createApiClient(server.baseUrl, { mails });
  await setClock('2030-06-04T07:00:00+09:00');
  token = await client.signIn('user@example.com');
});
afterAll(() => server.close());
beforeEach(() => setClock('2030-06-04T07:00:00+09:00'));

async function getTravelMin(mode: string) {
  const body = {
    origin: { lat: 35.703, lon: 139.58 },
    destination: { lat: 35.681, lon: 139.767 },
    arrivalTime: '2030-06-25T09:00:00+09:00',
    mode,
  };
  return (await client.sendRequest('POST', '/travel', { token, body })).body.minutes;
}

it('returns the latest sign-in code', async () => {
  const code = await client.requestCode('latest@example.com');

  const response = await client.sendRequest('GET', '/dev/mail');

  expect(response.body).toEqual({ to: 'latest@example.com', code });
});

it('accepts a receipt of the Billing fake', async () => {
  const receipt = encodeReceipt({
    purchaseId: '1',
    source: 'monthly',
    expiresAt: Date.UTC(2030, 6),
  });

  const response = await client.sendRequest('POST', '/entitlement/receipt', {
    token,
    body: { receipt },
  });

  expect(response.body.premium).toBe(true);
});

it('serves the selected weather until the end of tomorrow', async () => {
  await putSetting('weather', { weatherCode: 'snow' });

  expect((await getWeather('&at=2030-06-05T14:59:00Z')).body.weatherCode).toBe('snow');
});

it('serves no forecast for the weather null', async () => {
  await putSetting('weather', { weatherCode: null });

  expect((await getWeather()).status).toBe(404);
});

it.each(['2030-06-25T07:00:00+09:00', '2027-01-12T07:00:00+09:00'])(
  'keeps the selected weather when the clock moves to %s',
  async (time) => {
    await putSetting('weather', { weatherCode: 'storm' });

    await setClock(time);

    expect((await getWeather()).body.weatherCode).toBe('storm');
  },
);

it.each(['car', 'transit'])(
  'delays a %s trip after the clock moves in congestion',
  async (mode) => {
    await putSetting('congestion', { isCongested: false });
    const usualMin = await getTravelMin(mode);

    await putSetting('congestion', { isCongested: true });
    await setClock('2030-06-25T07:00:00+09:00');

    expect(await getTravelMin(mode)).toBeGreaterThanOrEqual(usualMin + 10);
  },
);

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://192.168.1.20:8081', 'http://192.168.1.20:8081'],
  ['http://localhost.example.com', null],
])('allows the origin %s to read a 401 response: %s', async (origin, expectedHeader) => {
  const response = await client.sendRequest('GET', '/entitlement', { headers: { origin } });

  expect(response.headers.get('access-control-allow-origin')).toBe(expectedHeader);
});
