import { placesResponseSchema, stationsResponseSchema } from '@contracts/places';
import { startTestServer, type TestServer } from '@tests/support/testServer';

let server: TestServer;
let token: string;

beforeAll(async () => {
  server = await startTestServer();
  token = await server.signIn('user@example.com');
});
afterAll(() => server.close());

it('ranks the places of GET /places by lat and lon', async () => {
  const { body } = await server.sendRequest('GET', '/places?q=府中駅&lat=34.489&lon=133.362', {
    token,
  });

  expect(placesResponseSchema.parse(body).places[0]).toEqual({
    name: '府中駅',
    address: '広島県府中市付近（JR福塩線）',
    lat: expect.closeTo(34.57, 2),
    lon: expect.closeTo(133.235, 2),
    precision: 'station',
  });
});

it('responds with an empty list for an unknown place', async () => {
  const response = await server.sendRequest('GET', '/places?q=会議室A', { token });

  expect(response).toMatchObject({ status: 200, body: { places: [], isConfident: false } });
});

it('lists the stations of GET /stations nearest first', async () => {
  const { body } = await server.sendRequest('GET', '/stations?lat=26.206&lon=127.651', { token });

  const names = stationsResponseSchema.parse(body).places.map(({ name }) => name);
  expect(names.slice(0, 3)).toEqual(['那覇空港駅', '赤嶺駅', '小禄駅']);
});

it.each([
  ['a missing q', '/places', 'q'],
  ['a blank q', '/places?q=%20', 'q'],
  ['a q of 301 characters', `/places?q=${'駅'.repeat(301)}`, 'q'],
  ['a latitude of 91', '/places?q=渋谷&lat=91&lon=139', 'lat'],
  ['a missing longitude', '/stations?lat=35', 'lon'],
])('responds with 400 and the field name to %s', async (_description, path, fieldName) => {
  const response = await server.sendRequest('GET', path, { token });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(`\\b${fieldName}\\b`) },
  });
});
