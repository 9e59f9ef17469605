import { randomUUID } from 'node:crypto';
import { findOrCreateAccount } from '@server/auth/accountStore';
import { createSession } from '@server/auth/sessionStore';
import { startTestServer, type TestServer } from '@tests/support/testServer';

// `inject` only labels a request with these documentation addresses; it opens no connection.
const PROXY_ADDRESS = '192.0.2.100';
const NOW = Date.parse('2027-01-12T07:00:00+09:00');

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ rateLimitPerMinute: 120, trustedProxies: [PROXY_ADDRESS] });
  server.setNow(NOW);
});
afterAll(() => server.close());

function getEntitlement(remoteAddress: string, headers = {}) {
  return server.app.inject({ url: '/entitlement', remoteAddress, headers });
}

/** Creates the session in the database, because the sign-in routes allow only two requests here. */
function createAccountHeaders() {
  const accountId = findOrCreateAccount(server.database, `${randomUUID()}@example.com`, NOW);
  return { authorization: `Bearer ${createSession(server.database, accountId, NOW)}` };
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

it('limits an account across addresses', async () => {
  const headers = createAccountHeaders();
  await exhaustLimit('192.0.2.5', headers);

  expect((await getEntitlement('192.0.2.6', headers)).statusCode).toBe(429);
});

it('counts accounts behind one address separately', async () => {
  const otherHeaders = createAccountHeaders();
  await exhaustLimit('192.0.2.2', createAccountHeaders());

  expect((await getEntitlement('192.0.2.2', otherHeaders)).statusCode).toBe(200);
});

it('limits a client of a trusted proxy', async () => {
  const headers = { 'x-forwarded-for': '198.51.100.4' };
  await exhaustLimit(PROXY_ADDRESS, headers);

  expect((await getEntitlement(PROXY_ADDRESS, headers)).statusCode).toBe(429);
});

it('counts the clients of a trusted proxy separately', async () => {
  await exhaustLimit(PROXY_ADDRESS, { 'x-forwarded-for': '198.51.100.1' });

  const response = await getEntitlement(PROXY_ADDRESS, { 'x-forwarded-for': '198.51.100.2' });

  expect(response.statusCode).toBe(401);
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
