import type { ReactNode } from 'react';
import { AppText } from '~/components/AppText';
import { IconLabel } from '~/components/IconLabel';
import { useAppState } from '~/hooks/useRuntime';
import { COMMON_TEXT, WEATHER_NAMES } from '~/locale/common';
import { joinDetails } from '~/locale/format';
import { HOME_TEXT } from '~/locale/home';
import { selectHomeForecast } from '~/state/selectors';

/** Shows nothing until a forecast for the home has been requested. */
export function HomeWeather(): ReactNode {
  const forecast = useAppState(selectHomeForecast);
  const isRequested = useAppState((state) => state.homeForecast !== null);
  if (!forecast) return isRequested && <AppText variant="label">{COMMON_TEXT.noForecast}</AppText>;

  const { weatherCode, temperatureC, precipitationPercent } = forecast;
  const label = joinDetails(
    WEATHER_NAMES[weatherCode],
    temperatureC !== null && HOME_TEXT.temperature(temperatureC),
    precipitationPercent !== null && HOME_TEXT.precipitation(precipitationPercent),
  );
  return <IconLabel icon={weatherCode} label={label} variant="label" />;
}
