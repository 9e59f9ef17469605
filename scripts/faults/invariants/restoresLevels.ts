import type { Invariant, InvariantContext } from './invariant';

/** Whenever the app runs and has no reason to override them, brightness and volume are the user's. */
export function createRestoresLevels({ system, reportFailure }: InvariantContext): Invariant {
  const { brightness, systemVolume } = system.devices;
  const expectedBrightness = brightness.level;
  const expectedVolume = systemVolume.volume;

  function checkLevel(name: string, level: number, expectedLevel: number): void {
    if (level === expectedLevel) return;
    const exemption = system.hasLostWrites ? 'levelsLostOnFullDisk' : null;
    reportFailure(`${name} is ${level}, expected ${expectedLevel}`, exemption);
  }

  return {
    checkStep() {
      if (!system.hasBeenInForeground) return;
      const state = system.getRunningSession()?.state;
      const controlsScreen =
        system.isForeground() && (state === 'recording' || state === 'ringing');
      if (!controlsScreen) checkLevel('brightness', brightness.level, expectedBrightness);
      if (state !== 'ringing' && !systemVolume.ignoresWrites)
        checkLevel('volume', systemVolume.volume, expectedVolume);
    },
  };
}
