import { weatherCodeSchema } from '@contracts/weather';
import { TIMES_OF_DAY } from '~/domain/time/timeOfDay';
import { getSkyForeground, SKY_COLORS } from '~/theme/skyColors';
import { calculateContrastRatio } from './contrastRatio';

const SKIES = weatherCodeSchema.options.flatMap((weatherCode) =>
  TIMES_OF_DAY.map((timeOfDay) => [weatherCode, timeOfDay]),
);

it('the contrast helper matches the WCAG ratio of #767676 on white', () => {
  expect(calculateContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it.each(SKIES)('text keeps 4.5:1 on every colour of the %s %s sky', (weatherCode, timeOfDay) => {
  const { gradient, cloud, ridges, town = ridges[2] } = SKY_COLORS[weatherCode][timeOfDay];
  const { textColor } = getSkyForeground(weatherCode, timeOfDay);

  const lowContrastColors = [...gradient, cloud.highlight, cloud.shade, ...ridges, town].filter(
    (color) => calculateContrastRatio(textColor, color) < 4.5,
  );

  expect(lowContrastColors).toEqual([]);
});

it('each of the 20 skies has its own gradient', () => {
  const gradients = SKIES.map(([weatherCode, timeOfDay]) =>
    SKY_COLORS[weatherCode][timeOfDay].gradient.join(),
  );

  expect(new Set(gradients).size).toBe(20);
});

it('a storm is a dark sky even in the daytime', () => {
  expect(getSkyForeground('storm', 'day')).toEqual({ textColor: '#FFFFFF', isDark: true });
});
