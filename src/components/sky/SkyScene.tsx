import type { WeatherCode } from '@contracts/weather';
import type { ReactElement } from 'react';
import type { TimeOfDay } from '~/domain/time/timeOfDay';
import { SKY_COLORS } from '~/theme/skyColors';
import { CloudLayer } from './CloudLayer';
import { Horizon } from './Horizon';
import { Lightning } from './Lightning';
import { ParticleLayer } from './ParticleLayer';
import { PARTICLE_SHEETS } from './particleSheets';
import type { SkyLayerProps } from './skyLayout';
import { Stars } from './Stars';
import { SunAndMoon } from './SunAndMoon';
import { type CloudBand, WEATHER_SCENES } from './weatherScenes';

const STAR_DENSITY: Record<TimeOfDay, number> = { morning: 0, day: 0, dusk: 0.15, night: 1 };

interface SkySceneProps extends SkyLayerProps {
  weatherCode: WeatherCode;
  timeOfDay: TimeOfDay;
}

/** Stacks the layers of one sky from far to near. */
export function SkyScene({ weatherCode, timeOfDay, ...layerProps }: SkySceneProps): ReactElement {
  const { layout } = layerProps;
  const colors = SKY_COLORS[weatherCode][timeOfDay];
  const { farClouds, nearClouds, visibility, isMountainVisible } = WEATHER_SCENES[weatherCode];
  const starDensity = STAR_DENSITY[timeOfDay] * visibility.stars;

  function renderClouds(bands: CloudBand[]): ReactElement[] {
    return bands.map((band, index) => (
      <CloudLayer key={index} band={band} colors={colors.cloud} {...layerProps} />
    ));
  }

  return (
    <>
      {starDensity > 0 && <Stars density={starDensity} {...layerProps} />}
      {renderClouds(farClouds)}
      <SunAndMoon
        timeOfDay={timeOfDay}
        visibility={visibility}
        glowColor={colors.glow}
        layout={layout}
      />
      {weatherCode === 'storm' && <Lightning {...layerProps} />}
      {renderClouds(nearClouds)}
      <Horizon
        colors={colors}
        isMountainVisible={isMountainVisible}
        glintOpacity={timeOfDay === 'night' ? visibility.nightMoon : visibility.sun}
        layout={layout}
      />
      {PARTICLE_SHEETS[weatherCode].map((sheet) => (
        <ParticleLayer key={sheet.size} sheet={sheet} isDarkSky={colors.isDark} {...layerProps} />
      ))}
    </>
  );
}
