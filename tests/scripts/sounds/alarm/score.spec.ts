import { parseNoteHz } from '@scripts/sounds/alarm/score';

it.each([
  ['A4', 440],
  ['C4', 261.63],
  ['F#5', 739.99],
])('parses %s as %d Hz', (note, expectedHz) => {
  expect(parseNoteHz(note)).toBeCloseTo(expectedHz);
});

it('names an invalid note in its error', () => {
  expect(() => parseNoteHz('H4')).toThrow('note "H4"');
});
