import { FLASH_KEYFRAMES, LIGHTNING_LOOP_MS } from '~/components/sky/lightningFlashes';

it('lightning flashes at most twice in any second, also across the end of the loop', () => {
  const peaksMs = Object.entries(FLASH_KEYFRAMES)
    .filter(([, { opacity }]) => opacity > 0)
    .map(([selector]) => (parseFloat(selector) / 100) * LIGHTNING_LOOP_MS)
    .flatMap((peakMs) => [peakMs, peakMs + LIGHTNING_LOOP_MS]);

  const flashCounts = peaksMs.map(
    (startMs) => peaksMs.filter((peakMs) => peakMs >= startMs && peakMs <= startMs + 1000).length,
  );

  expect(Math.max(...flashCounts)).toBe(2);
});
