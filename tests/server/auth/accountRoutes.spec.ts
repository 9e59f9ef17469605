import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '@server/database/openDatabase';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { startTestServer, type TestServer } from '@tests/support/testServer';

const directory = createTemporaryDirectory();
let server: TestServer;
let email: string;
let token: string;

beforeAll(async () => {
  server = await startTestServer({ database: openDatabase(join(directory, 'server.sqlite')) });
});
afterAll(() => server.close());
beforeEach(async () => {
  server.setNow('2027-01-01T00:00:00Z');
  email = `${randomUUID()}@example.com`;
  token = await server.signIn(email);
});

async function getProtectedRouteStatus(bearerToken: string) {
  return (await server.sendRequest('GET', '/entitlement', { token: bearerToken })).status;
}

describe('session', () => {
  it('rejects an unknown token', async () => {
    expect(await getProtectedRouteStatus('unknown')).toBe(401);
  });

  it('expires after 90 days without use', async () => {
    server.setNow('2027-04-01T00:00:00Z');

    expect(await getProtectedRouteStatus(token)).toBe(401);
  });

  it('is extended by use', async () => {
    server.setNow('2027-03-31T23:59:59Z');
    await getProtectedRouteStatus(token);
    server.setNow('2027-06-01T00:00:00Z');

    expect(await getProtectedRouteStatus(token)).toBe(200);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the token', async () => {
    await server.sendRequest('DELETE', '/auth/session', { token });

    expect(await getProtectedRouteStatus(token)).toBe(401);
  });

  it('keeps the session of another device', async () => {
    const otherDeviceToken = await server.signIn(email);

    await server.sendRequest('DELETE', '/auth/session', { token });

    expect(await getProtectedRouteStatus(otherDeviceToken)).toBe(200);
  });
});

describe('DELETE /account', () => {
  it('revokes the sessions of all devices', async () => {
    const otherDeviceToken = await server.signIn(email);

    await server.sendRequest('DELETE', '/account', { token });

    expect(await getProtectedRouteStatus(otherDeviceToken)).toBe(401);
  });

  it('keeps other accounts', async () => {
    const otherAccountToken = await server.signIn('other@example.com');

    await server.sendRequest('DELETE', '/account', { token });

    expect(await getProtectedRouteStatus(otherAccountToken)).toBe(200);
  });

  it('leaves the address in no database file', async () => {
    await server.sendRequest('DELETE', '/account', { token });

    const fileNames = readdirSync(directory).filter((fileName) =>
      readFileSync(join(directory, fileName)).includes(email),
    );
    expect(fileNames).toEqual([]);
  });
});
