import { join } from 'node:path';
import { z } from 'zod';
import { listenSettingsSchema, readSettings } from '@server/config';
import { runServerProcess } from '@server/runServerProcess';
import { startDevServer } from './server/startDevServer';

const devSettingsSchema = listenSettingsSchema.extend({
  DATABASE_PATH: z.string().default(join(__dirname, 'data', 'server.sqlite')),
});

void runServerProcess(async () => {
  const settings = readSettings(devSettingsSchema, process.env);
  const server = await startDevServer({
    host: settings.HOST,
    port: settings.PORT,
    databasePath: settings.DATABASE_PATH,
    onMail: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
  });
  console.log(`Dev server listening at ${server.baseUrl}`);
  return server;
});
