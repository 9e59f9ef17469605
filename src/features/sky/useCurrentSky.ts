import { useMemo } from 'react';
import type { WeatherCode } from '@contracts/weather';
import { getTimeOfDay, type TimeOfDay } from '~/domain/time/timeOfDay';
import { getMinuteOfDay } from '~/domain/time/zonedTime';
import { useAppState } from '~/hooks/useRuntime';
import { selectHomeForecast } from '~/state/selectors';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '~/theme/colors';
import { getSkyForeground } from '~/theme/skyColors';

interface CurrentSky {
  scene: { weatherCode: WeatherCode; timeOfDay: TimeOfDay };
  /** The colours for text and icons that stand directly on this sky. */
  contentColors: Colors;
  statusBarStyle: 'light' | 'dark';
}

/** Follows the forecast at home, and the clock unless `fixedTimeOfDay` is given. */
export function useCurrentSky(fixedTimeOfDay?: TimeOfDay): CurrentSky {
  const weatherCode = useAppState((state) => selectHomeForecast(state)?.weatherCode ?? 'clear');
  const timeOfDay = useAppState(
    ({ displayedAt, timeZone }) =>
      fixedTimeOfDay ?? getTimeOfDay(getMinuteOfDay(displayedAt, timeZone)),
  );

  return useMemo(() => {
    const { textColor, isDark } = getSkyForeground(weatherCode, timeOfDay);
    return {
      scene: { weatherCode, timeOfDay },
      contentColors: {
        ...(isDark ? DARK_COLORS : LIGHT_COLORS),
        text: textColor,
        secondaryText: textColor,
        accent: textColor,
      },
      statusBarStyle: isDark ? 'light' : 'dark',
    };
  }, [weatherCode, timeOfDay]);
}
