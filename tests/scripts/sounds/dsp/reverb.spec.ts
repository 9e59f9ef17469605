import { convolveLoop } from '@scripts/sounds/dsp/reverb';
import { createSignal } from '@tests/scripts/sounds/signals';

it('continues the response to the last sample at the start of the loop', () => {
  const { samples } = convolveLoop(createSignal([0, 0, 0, 2]), createSignal([3, 2, 1]));

  expect([...samples]).toEqual([4, 2, 0, 6].map((expected) => expect.closeTo(expected)));
});
