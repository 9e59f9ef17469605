import type { Epoch } from '@scripts/nightReplay/parseNightCsv';

/** Returns N2 sleep through minute `lastMin`, awake and moving during `restlessMinutes`. */
export function buildEpochs(lastMin: number, restlessMinutes: number[] = []): Epoch[] {
  return Array.from({ length: (lastMin + 1) * 2 }, (_, index) => {
    const hasMovement = restlessMinutes.includes(Math.floor(index / 2));
    return { startSec: index * 30, stage: hasMovement ? 'wake' : 'n2', hasMovement };
  });
}

export function formatCsv(epochs: Epoch[]): string {
  const rows = epochs.map((epoch) => [epoch.startSec, epoch.stage, Number(epoch.hasMovement)]);
  return ['time_sec,stage,moved', ...rows.map((row) => row.join(','))].join('\n');
}
