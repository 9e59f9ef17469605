import cors from '@fastify/cors';
import { millisecondsInHour } from 'date-fns/constants';
import { createServer } from '@server/createServer';
import { openDatabase } from '@server/database/openDatabase';
import { createSmtpMailer } from '@server/mail/smtpMailer';
import { registerDevRoutes } from './devRoutes';
import { fakeReceiptVerifier } from './receiptVerifier.fake';
import { SimulatedConditions } from './SimulatedConditions';
import { startSmtpSink, type ReceivedMail } from './smtpSink';

/** The control panel compresses hours of the app's requests into seconds. */
const RATE_LIMIT_PER_MINUTE = 1_000_000;
/** The browser preview is served from a loopback or private network address. */
const PREVIEW_ORIGIN_PATTERN =
  /^http:\/\/(localhost|\[::1\]|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?$/;
const PREVIEW_METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

interface DevServerOptions {
  /** Defaults to 127.0.0.1. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to an in-memory database. */
  databasePath?: string;
  onMail?: (mail: ReceivedMail) => void;
}

export interface DevServer {
  baseUrl: string;
  close(): Promise<void>;
}

/** Starts the API with an SMTP sink, the fake receipt verifier, sample data and the /dev routes. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { host = '127.0.0.1', port = 0, databasePath = ':memory:', onMail } = options;
  const database = openDatabase(databasePath);
  const conditions = new SimulatedConditions(database);
  conditions.writeSamples();
  const smtpSink = await startSmtpSink(onMail);
  const app = await createServer({
    database,
    getNow: () => conditions.getNow(),
    mailer: createSmtpMailer(smtpSink.url, 'no-reply@example.com'),
    receiptVerifier: fakeReceiptVerifier,
    rateLimitPerMinute: RATE_LIMIT_PER_MINUTE,
    trustedProxies: [],
    logger: { level: 'error' },
    async registerExtensions(rootApp) {
      await rootApp.register(cors, { origin: PREVIEW_ORIGIN_PATTERN, methods: PREVIEW_METHODS });
      registerDevRoutes(rootApp, conditions, smtpSink);
    },
  });
  const refreshTimer = setInterval(() => conditions.writeSamples(), millisecondsInHour);

  async function close(): Promise<void> {
    clearInterval(refreshTimer);
    await app.close();
    await smtpSink.close();
    database.close();
  }

  try {
    return { baseUrl: await app.listen({ host, port }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
