import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { z } from 'zod';
import { FakeBilling } from '@dev/billing.fake';
import { DEV_SERVER_PORT } from '@dev/devServerPort';
import { ControlPanel } from '@dev/panel/ControlPanel';
import { DevServerClient } from '@dev/panel/DevServerClient';
import { listServerSections } from '@dev/panel/serverSections';
import { App } from '~/App';
import type { NativeControls } from '~/components/controls/nativeControls';
import { createAppRuntime } from '~/runtime';
import { createApiClient } from '~/services/api/apiClient';
import { createKeyValueStorage } from '~/services/platform/keyValueStorage';
import { ThemeProvider } from '~/theme/ThemeProvider';
import { BrowserTimePicker } from './BrowserTimePicker';
import { ClockDriver } from './ClockDriver';
import { DialogHost } from './DialogHost';
import { PreviewDevices } from './PreviewDevices';
import { createPreviewHttpClient } from './previewHttpClient';
import { listPreviewSections } from './previewSections';

const BROWSER_CONTROLS: NativeControls = {
  TimePicker: BrowserTimePicker,
  SheetTextInput: TextInput,
};

/** The journeys set these query parameters to start at a fixed time, each with its own dev server. */
const querySchema = z.object({
  now: z.coerce.number().int().optional(),
  serverPort: z.coerce.number().int().default(DEV_SERVER_PORT),
});

export function startApp(): void {
  const { now, serverPort } = querySchema.parse(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  const serverUrl = `http://${location.hostname}:${serverPort}`;
  const server = new DevServerClient(serverUrl);
  const devices = new PreviewDevices(now);
  const billing = new FakeBilling(devices.clock);
  const { httpClient, waitForRequests } = createPreviewHttpClient(serverUrl, server, devices);
  const api = createApiClient(httpClient, devices.tokenStore);
  const runtime = createAppRuntime({ ...devices, storage: createKeyValueStorage(), api, billing });
  const driver = runtime && new ClockDriver(devices, runtime.store, waitForRequests);

  driver?.startRealTime();
  registerRootComponent(() => (
    <ThemeProvider>
      <App runtime={runtime} nativeControls={BROWSER_CONTROLS} />
      <DialogHost dialog={devices.dialog} />
      {driver && (
        <ControlPanel
          listSections={() => [
            ...listPreviewSections(runtime, devices, driver),
            ...listServerSections(runtime, server, billing),
          ]}
        />
      )}
    </ThemeProvider>
  ));
}
