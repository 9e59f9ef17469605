import { FakeClock } from '@dev/clock.fake';
import { FakeDevices } from '@dev/devices.fake';
import { createAppRuntime } from '~/runtime';
import { createApiClient } from '~/services/api/apiClient';
import { createBackendBilling } from '~/services/api/backendBilling';
import { createHttpClient } from '~/services/api/httpClient';
import type { TestServer } from './testServer';

export const SERVER_RUNTIME_NOW = '2027-01-12T20:00:00+09:00';

/** Launches the real runtime against the real server with the production billing. */
export function createServerRuntime(server: TestServer) {
  const clock = new FakeClock(Date.parse(SERVER_RUNTIME_NOW), 'Asia/Tokyo');
  const devices = new FakeDevices(clock, 'granted');
  const api = createApiClient(createHttpClient(server.baseUrl), devices.tokenStore);
  const billing = createBackendBilling(api);
  const runtime = createAppRuntime({ ...devices, api, billing });
  runtime.settingsController.updateSettings({ isOnboardingComplete: true });

  return {
    ...devices,
    ...runtime,
    billing,
    async signIn(email = 'user@example.com') {
      await runtime.accountController.requestCode(email);
      await runtime.accountController.signIn(email, server.mails.at(-1).code);
      await runtime.entitlementController.refreshEntitlement();
    },
    /** Sets the clocks of both the server and the phone. */
    setNow(time) {
      server.setNow(time);
      clock.setNow(Date.parse(time));
    },
  };
}
