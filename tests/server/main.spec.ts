import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { encodeReceipt } from '@dev/receipt';
import { startServerProcess, type ServerProcess } from '@scripts/benchmarks/serverProcess';
import { resumeSession } from '@server/auth/sessionStore';
import { openDatabase } from '@server/database/openDatabase';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

const directory = createTemporaryDirectory();

it('exits with the name of a missing setting', () => {
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { DATABASE_PATH: join(directory, 'unused.sqlite'), MAIL_FROM: 'no-reply@example.com' },
    encoding: 'utf8',
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: 'SMTP_URL must be an smtp:// or smtps:// URL\n',
  });
});

describe('the production server', () => {
  let server: ServerProcess;
  beforeAll(async () => {
    server = await startServerProcess();
  });
  afterAll(() => server.stop());

  it('rejects the receipts of the Billing fake', async () => {
    const receipt = encodeReceipt({
      purchaseId: '1',
      source: 'yearly',
      expiresAt: Date.UTC(2100, 0),
    });

    const response = await server.sendRequest('POST', '/entitlement/receipt', {
      token: server.token,
      body: { receipt },
    });

    expect(response.status).toBe(422);
  });

  it('has no dev route', async () => {
    expect((await server.sendRequest('GET', '/dev/mail')).status).toBe(404);
  });

  it('allows no cross-origin request', async () => {
    const headers = { origin: 'http://localhost:8081' };

    const response = await server.sendRequest('GET', '/health', { headers });

    expect(response.headers.get('access-control-allow-origin')).toBeNull();
  });
});

describe('termination', () => {
  const databasePath = join(directory, 'server.sqlite');
  let server: ServerProcess;
  beforeEach(async () => {
    server = await startServerProcess({ databasePath });
  });
  afterEach(() => server.stop());

  async function waitUntilClosing() {
    const isHealthy = () =>
      server.sendRequest('GET', '/health').then(
        ({ status }) => status === 200,
        () => false,
      );
    while (await isHealthy()) continue;
  }

  it('answers a request in flight before it exits on SIGTERM', async () => {
    const request = createRequest(`${server.baseUrl}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');

    const exitCode = server.stop('SIGTERM');
    await waitUntilClosing();
    const [response] = await once(request.end('{"email":"user@example.com"}'), 'response');

    expect(response.statusCode).toBe(204);
    expect(await exitCode).toBe(0);
  });

  it('loses no acknowledged session when it is killed during writes', async () => {
    const tokens: string[] = [];
    // Each client signs in until its request fails, so writes are in flight at the kill.
    const signIns = Array.from({ length: 8 }, async () => {
      for (;;) {
        tokens.push(await server.signIn(`${randomUUID()}@example.com`));
        if (tokens.length === 20) await server.stop('SIGKILL');
      }
    });
    await Promise.allSettled(signIns);

    const database = openDatabase(databasePath);
    const lostTokens = tokens.filter(
      (token) => resumeSession(database, token, Date.now()) === null,
    );
    database.close();

    expect(tokens.length).toBeGreaterThanOrEqual(20);
    expect(lostTokens).toEqual([]);
  });
});
