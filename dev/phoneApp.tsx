import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '~/App';
import { DEVICE_CONTROLS } from '~/components/controls/deviceControls';
import { createAppRuntime } from '~/runtime';
import { createApiClient } from '~/services/api/apiClient';
import { createHttpClient } from '~/services/api/httpClient';
import { registerBackgroundTask } from '~/services/platform/backgroundTask';
import { createDeviceServices } from '~/services/platform/createDeviceServices';
import { ThemeProvider } from '~/theme/ThemeProvider';
import { FakeBilling } from './billing.fake';
import { DEV_SERVER_PORT } from './devServerPort';
import { ControlPanel } from './panel/ControlPanel';
import { DevServerClient } from './panel/DevServerClient';
import { listServerSections } from './panel/serverSections';

/** A phone's development build keeps every device adapter and replaces only `Billing`. */
export function startApp(): void {
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];
  const serverUrl = `http://${metroHost}:${DEV_SERVER_PORT}`;
  const deviceServices = createDeviceServices();
  const api = createApiClient(createHttpClient(serverUrl), deviceServices.tokenStore);
  const billing = new FakeBilling(deviceServices.clock);
  const runtime = createAppRuntime({ ...deviceServices, api, billing });
  const server = new DevServerClient(serverUrl);

  if (runtime) registerBackgroundTask(runtime.runBackgroundTask, deviceServices.logError);
  registerRootComponent(() => (
    <ThemeProvider>
      <App runtime={runtime} nativeControls={DEVICE_CONTROLS} />
      {runtime && (
        <ControlPanel listSections={() => listServerSections(runtime, server, billing)} />
      )}
    </ThemeProvider>
  ));
}
