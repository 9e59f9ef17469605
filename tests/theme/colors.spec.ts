import { BEDSIDE_COLORS, DARK_COLORS, LIGHT_COLORS } from '~/theme/colors';
import { calculateContrastRatio } from './contrastRatio';

const TEXT_COLORS_BY_BACKGROUND = {
  screen: ['text', 'secondaryText', 'accent', 'error', 'success'],
  card: ['text', 'secondaryText', 'accent', 'sleep', 'snore', 'warning', 'error'],
  mutedFill: ['text', 'secondaryText', 'accent'],
  accentFill: ['text', 'accent'],
  sleepFill: ['sleep'],
  successFill: ['text', 'success'],
  warningFill: ['text', 'warning', 'accent'],
  errorFill: ['text', 'error', 'accent'],
  accent: ['onAccent'],
};
const GRAPHIC_COLORS = [
  'fieldBorder',
  'star',
  'snore',
  'talk',
  'noise',
  'movement',
  'awake',
  'light',
  'deep',
];

function listWeakPairs(colors, namesByBackground, minRatio) {
  return Object.entries(namesByBackground).flatMap(([background, names]) =>
    names
      .filter((name) => calculateContrastRatio(colors[name], colors[background]) < minRatio)
      .map((name) => `${name} on ${background}`),
  );
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
  ['bedside', BEDSIDE_COLORS],
])('%s colours', (_name, colors) => {
  it('give text a contrast of at least 4.5', () => {
    expect(listWeakPairs(colors, TEXT_COLORS_BY_BACKGROUND, 4.5)).toEqual([]);
  });

  it('give chart marks and field borders a contrast of at least 3', () => {
    expect(listWeakPairs(colors, { card: GRAPHIC_COLORS }, 3)).toEqual([]);
  });
});
