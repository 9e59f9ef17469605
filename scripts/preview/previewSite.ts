import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { startDevServer } from '@dev/server/startDevServer';
import { runExpo } from '@scripts/runExpo';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

interface PreviewSite {
  url: string;
  close(): Promise<void>;
}

/** Exports the browser preview into dev/dist. */
export function exportPreview(): void {
  runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
}

/** Serves the exported preview and a dev server with an empty database, both on free loopback ports. */
export async function startPreviewSite(): Promise<PreviewSite> {
  const devServer = await startDevServer();
  const fileServer = createServer(sirv(path.join(DEV_DIRECTORY, 'dist')));
  await once(fileServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = fileServer.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}/?serverPort=${new URL(devServer.baseUrl).port}`,
    async close() {
      fileServer.close().closeAllConnections();
      await devServer.close();
    },
  };
}
