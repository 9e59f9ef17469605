import { readSettings, serverSettingsSchema } from './config';
import { createServer } from './createServer';
import { openDatabase } from './database/openDatabase';
import { rejectingReceiptVerifier } from './entitlement/receiptVerifier';
import { getErrorMessage } from './getErrorMessage';
import { createSmtpMailer } from './mail/smtpMailer';

async function startServer(): Promise<void> {
  const settings = readSettings(serverSettingsSchema, process.env);
  const database = openDatabase(settings.DATABASE_PATH);
  const app = await createServer({
    database,
    getNow: Date.now,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    receiptVerifier: rejectingReceiptVerifier,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustedProxies: settings.TRUSTED_PROXIES,
    logStream: process.stdout,
  });
  app.addHook('onClose', async () => database.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void app.close());
  }
}

startServer().catch((error: unknown) => {
  console.error(`The server cannot start:\n${getErrorMessage(error)}`);
  process.exitCode = 1;
});
