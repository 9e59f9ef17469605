import concurrently from 'concurrently';
import { DEV_SERVER_PORT } from './devServerPort';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx dev/server.ts', env: { PORT: DEV_SERVER_PORT } },
    { name: 'metro', command: 'expo start dev --dev-client', env: EXPO_ENVIRONMENT },
  ],
  { killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
