import { getErrorMessage } from './getErrorMessage';

interface RunningServer {
  /** Stops accepting connections, answers the requests in flight and releases all resources. */
  close(): Promise<void>;
}

/** Starts a server and closes it on SIGINT or SIGTERM. A failure sets the exit code to 1. */
export async function runServerProcess(startServer: () => Promise<RunningServer>): Promise<void> {
  // The listeners stay registered, because npm forwards a signal that the process also got directly.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  try {
    const server = await startServer();
    await stopSignal;
    await server.close();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}
