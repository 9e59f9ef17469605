import { spawnSync } from 'node:child_process';
import { EXPO_ENVIRONMENT } from '@dev/expoEnvironment';

export function runExpo(projectDirectory: string, expoArguments: string[]): void {
  const { status, signal } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: 'inherit',
    },
  );
  if (status !== 0)
    throw new Error(`expo ${expoArguments[0]} ended with ${signal ?? `status ${status}`}`);
}
