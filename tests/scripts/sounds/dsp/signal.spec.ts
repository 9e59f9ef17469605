import { addToLoop } from '@scripts/sounds/dsp/signal';
import { createSignal } from '@tests/scripts/sounds/signals';

it('wraps an event that passes the end of the loop', () => {
  const loop = createSignal([0, 0, 0, 0]);

  addToLoop(loop, createSignal([1, 2, 3]), { startSec: 3 });

  expect([...loop.samples]).toEqual([2, 3, 0, 1]);
});
