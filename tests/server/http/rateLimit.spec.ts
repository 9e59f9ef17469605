import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer } from '@tests/support/testServer';

// `inject` only labels a request with these documentation addresses; it opens no connection.
const PROXY_ADDRESS = '192.0.2.100';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ rateLimitPerMinute: 120, trustedProxies: [PROXY_ADDRESS] });
});
afterAll(() => server.close());

function getEntitlement(remoteAddress: string, headers = {}) {
  return server.app.inject({ url: '/entitlement', remoteAddress, headers });
}

async function exhaustLimit(remoteAddress: string, headers = {}) {
  for (let index = 0; index < 120; index++) await getEntitlement(remoteAddress, headers);
}

it('refuses the request after the limit', async () => {
  await exhaustLimit('192.0.2.1');

  expect(await getEntitlement('192.0.2.1')).toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

it('counts accounts behind one address separately', async () => {
  const firstHeaders = { authorization: `Bearer ${await server.signIn('first@example.com')}` };
  const secondHeaders = { authorization: `Bearer ${await server.signIn('second@example.com')}` };

  await exhaustLimit('192.0.2.2', firstHeaders);

  expect((await getEntitlement('192.0.2.2', firstHeaders)).statusCode).toBe(429);
  expect((await getEntitlement('192.0.2.2', secondHeaders)).statusCode).toBe(200);
});

it('counts the clients of a trusted proxy separately', async () => {
  const firstHeaders = { 'x-forwarded-for': '198.51.100.1' };
  const secondHeaders = { 'x-forwarded-for': '198.51.100.2' };

  await exhaustLimit(PROXY_ADDRESS, firstHeaders);

  expect((await getEntitlement(PROXY_ADDRESS, firstHeaders)).statusCode).toBe(429);
  expect((await getEntitlement(PROXY_ADDRESS, secondHeaders)).statusCode).toBe(401);
});

it('ignores X-Forwarded-For from an untrusted address', async () => {
  await exhaustLimit('192.0.2.3');

  const response = await getEntitlement('192.0.2.3', { 'x-forwarded-for': '198.51.100.3' });

  expect(response.statusCode).toBe(429);
});

it.each([
  ['/auth/code', [204, 204, 429]],
  ['/auth/verify', [401, 401, 429]],
])('allows one client a sixtieth of the limit on %s', async (url, expectedStatuses) => {
  const statuses = [];
  for (let index = 0; index < 3; index++) {
    const body = { email: `${randomUUID()}@example.com`, code: '123456' };
    const response = await server.app.inject({
      method: 'POST',
      url,
      body,
      remoteAddress: '192.0.2.4',
    });
    statuses.push(response.statusCode);
  }

  expect(statuses).toEqual(expectedStatuses);
});
