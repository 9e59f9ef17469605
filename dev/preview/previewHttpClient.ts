import { type AxiosInstance, getAdapter } from 'axios';
import type { DevServerClient } from '@dev/panel/DevServerClient';
import { createHttpClient } from '~/services/api/httpClient';
import type { PreviewDevices } from './PreviewDevices';

interface PreviewHttpClient {
  httpClient: AxiosInstance;
  /** Resolves once no request is in flight or about to follow from a response. */
  waitForRequests: () => Promise<void>;
}

/** Unlike a nested timer, a message is not delayed by 4 ms. */
function waitForNextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => (port1.onmessage = resolve));
}

/** The app's HTTP client, subject to the fake network, with the server's clock set to the fake one. */
export function createPreviewHttpClient(
  serverUrl: string,
  server: DevServerClient,
  { network, clock }: PreviewDevices,
): PreviewHttpClient {
  const httpClient = createHttpClient(serverUrl);
  const sendOverNetwork = getAdapter(httpClient.defaults.adapter);
  let pendingCount = 0;

  httpClient.defaults.adapter = async (config) => {
    network.assertOnline();
    pendingCount += 1;
    try {
      await server.synchronizeClock(clock.getNow());
      return await sendOverNetwork(config);
    } finally {
      pendingCount -= 1;
    }
  };

  async function waitForRequests(): Promise<void> {
    do await waitForNextTask();
    while (pendingCount > 0);
  }

  return { httpClient, waitForRequests };
}
