import { createApiClient } from '@dev/server/apiClient';
import { fakeReceiptVerifier } from '@dev/server/receiptVerifier.fake';
import { startSmtpSink } from '@dev/server/smtpSink';
import { createServer, type ServerOptions } from '@server/createServer';
import { openDatabase } from '@server/database/openDatabase';
import { createSmtpMailer } from '@server/mail/smtpMailer';

interface TestServerOptions extends Partial<ServerOptions> {
  /** ISO 8601 time at which the clock stands until `setNow` is called. */
  now?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the API on a loopback port, with an in-memory SQLite database and a real SMTP server. */
export async function startTestServer({
  now = '2027-01-12T07:00:00+09:00',
  database = openDatabase(':memory:'),
  ...overrides
}: TestServerOptions = {}) {
  let currentTime = Date.parse(now);
  const logLines: string[] = [];
  const smtpSink = await startSmtpSink();
  const app = await createServer({
    database,
    getNow: () => currentTime,
    mailer: createSmtpMailer(smtpSink.url, 'no-reply@example.com'),
    receiptVerifier: fakeReceiptVerifier,
    rateLimitPerMinute: 1_000_000,
    trustedProxies: [],
    logger: { stream: { write: (line) => logLines.push(line) } },
    ...overrides,
  });
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...createApiClient(baseUrl, smtpSink),
    app,
    baseUrl,
    database,
    logLines,
    mails: smtpSink.mails,
    setSmtpAvailable: smtpSink.setAvailable,
    /** `time` is ISO 8601 text or epoch milliseconds. */
    setNow(time: string | number) {
      currentTime = new Date(time).getTime();
    },
    async close() {
      await app.close();
      await smtpSink.close();
      database.close();
    },
  };
}
