import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '~/App';
import { DEVICE_CONTROLS } from '~/components/controls/deviceControls';
import { createAppRuntime } from '~/runtime';
import { createApiClient } from '~/services/api/apiClient';
import { createBackendBilling } from '~/services/api/backendBilling';
import { createHttpClient } from '~/services/api/httpClient';
import { readApiUrl } from '~/services/platform/apiUrl';
import { registerBackgroundTask } from '~/services/platform/backgroundTask';
import { createDeviceServices } from '~/services/platform/createDeviceServices';

const deviceServices = createDeviceServices();
const api = createApiClient(createHttpClient(readApiUrl()), deviceServices.tokenStore);
const runtime = createAppRuntime({ ...deviceServices, api, billing: createBackendBilling(api) });

if (runtime) registerBackgroundTask(runtime.runBackgroundTask, deviceServices.logError);
registerRootComponent(() => createElement(App, { runtime, nativeControls: DEVICE_CONTROLS }));
