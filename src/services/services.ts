import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing';
import type { DeviceServices } from './deviceServices';

/** What an entry point hands to the runtime. */
export interface Services extends DeviceServices {
  api: ApiClient;
  billing: Billing;
}
