import concurrently from 'concurrently';
import { DEV_SERVER_PORT } from './devServerPort';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

/** Like Metro, the server listens on every interface, so that a phone on the network reaches it. */
const SERVER_ENVIRONMENT = { HOST: process.env.HOST ?? '0.0.0.0', PORT: DEV_SERVER_PORT };

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx dev/server.ts', env: SERVER_ENVIRONMENT },
    { name: 'metro', command: 'expo start dev --dev-client', env: EXPO_ENVIRONMENT },
  ],
  { killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
