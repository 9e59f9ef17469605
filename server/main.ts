import { readSettings, serverSettingsSchema } from './config';
import { createServer } from './createServer';
import { openDatabase } from './database/openDatabase';
import { rejectingReceiptVerifier } from './entitlement/receiptVerifier';
import { createSmtpMailer } from './mail/smtpMailer';
import { runServerProcess } from './runServerProcess';

void runServerProcess(async () => {
  const settings = readSettings(serverSettingsSchema, process.env);
  const database = openDatabase(settings.DATABASE_PATH);
  const app = await createServer({
    database,
    getNow: Date.now,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    receiptVerifier: rejectingReceiptVerifier,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustedProxies: settings.TRUSTED_PROXIES,
    logger: { level: 'info' },
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  return {
    async close() {
      await app.close();
      database.close();
    },
  };
});
