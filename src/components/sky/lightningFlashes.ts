export const LIGHTNING_LOOP_MS = 13_000;

/** WCAG 2.3.1 allows at most three flashes in any one second. */
const FLASH_PEAKS_MS = [2400, 3300, 9000];

const FLASH_RISE_MS = 140;
const FLASH_DECAY_MS = 700;

function formatSelector(elapsedMs: number): string {
  return `${((100 * elapsedMs) / LIGHTNING_LOOP_MS).toFixed(2)}%`;
}

export const FLASH_KEYFRAMES: Record<string, { opacity: number }> = Object.fromEntries([
  [formatSelector(0), { opacity: 0 }],
  ...FLASH_PEAKS_MS.flatMap((peakMs) => [
    [formatSelector(peakMs - FLASH_RISE_MS), { opacity: 0 }],
    [formatSelector(peakMs), { opacity: 1 }],
    [formatSelector(peakMs + FLASH_DECAY_MS), { opacity: 0 }],
  ]),
  [formatSelector(LIGHTNING_LOOP_MS), { opacity: 0 }],
]);
