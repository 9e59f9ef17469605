import { selectStops } from '@server/rail/lines';

const LINE = {
  name: '本線',
  stops: ['A', 'B', 'C', 'D'].map((name) => ({ name, lat: 35, lon: 135 })),
};

it.each([
  ['A C', ['A', 'C']],
  ['A~C', ['A', 'B', 'C']],
  ['D~C A', ['D', 'C', 'A']],
])('resolves the stop list "%s"', (stopList, expectedNames) => {
  expect(selectStops(LINE, stopList).map((stop) => stop.name)).toEqual(expectedNames);
});

it('names an unknown stop', () => {
  expect(() => selectStops(LINE, 'A~E')).toThrow('本線 has no stop named E');
});
