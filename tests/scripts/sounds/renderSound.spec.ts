import { campfire } from '@scripts/sounds/ambient/campfire';
import { renderAmbientSound } from '@scripts/sounds/renderSound';

it('renders the same samples on every run', () => {
  const definition = { ...campfire, durationSec: 0.5 };

  const first = renderAmbientSound(definition).samples;
  const second = renderAmbientSound(definition).samples;

  expect(first.findIndex((sample, index) => sample !== second[index])).toBe(-1);
});
