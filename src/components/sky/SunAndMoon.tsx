import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Glow } from '~/components/artwork/Glow';
import { buildCrescentPath } from '~/components/artwork/paths';
import type { TimeOfDay } from '~/domain/time/timeOfDay';
import { SKY_DETAIL_COLORS } from '~/theme/skyColors';
import type { SkyLayout } from './skyLayout';
import type { CelestialVisibility } from './weatherScenes';

const DISC_RADIUS = 20;
const HALO_RADIUS = 62;
const MOONLIGHT_RADIUS = 96;
const LOW_SUN_ALTITUDE = 8;
const LOW_SUN_RIGHT_INSET = 46;

/** Sunlight shows through any cloud. At dusk it stays narrow, because the text there is white. */
const SUNLIGHT_RADIUS = { morning: 230, day: 200, dusk: 86 };

interface SunAndMoonProps {
  timeOfDay: TimeOfDay;
  visibility: CelestialVisibility;
  glowColor: string;
  layout: SkyLayout;
}

function Sun({ timeOfDay, visibility, glowColor, layout }: SunAndMoonProps): ReactElement | null {
  if (timeOfDay === 'night') return null;
  const { scale, horizonY, celestialCenter } = layout;
  const center =
    timeOfDay === 'day'
      ? celestialCenter
      : { x: layout.width - LOW_SUN_RIGHT_INSET * scale, y: horizonY - LOW_SUN_ALTITUDE * scale };
  const color = timeOfDay === 'dusk' ? SKY_DETAIL_COLORS.settingSun : SKY_DETAIL_COLORS.sun;

  return (
    <>
      <Glow
        {...center}
        radius={SUNLIGHT_RADIUS[timeOfDay] * scale}
        color={glowColor}
        opacity={0.1 + 0.85 * visibility.sun}
      />
      <Glow {...center} radius={HALO_RADIUS * scale} color={color} opacity={visibility.sun} />
      <Circle
        cx={center.x}
        cy={center.y}
        r={DISC_RADIUS * scale}
        fill={color}
        fillOpacity={visibility.sun}
      />
    </>
  );
}

function Moon({ timeOfDay, visibility, glowColor, layout }: SunAndMoonProps): ReactElement | null {
  if (timeOfDay === 'day' || timeOfDay === 'dusk') return null;
  const { x, y } = layout.celestialCenter;
  const radius = DISC_RADIUS * layout.scale;
  const color = SKY_DETAIL_COLORS.moon;
  const opacity = timeOfDay === 'night' ? visibility.nightMoon : visibility.morningMoon;

  return (
    <>
      <Glow
        x={x}
        y={y}
        radius={MOONLIGHT_RADIUS * layout.scale}
        color={glowColor}
        opacity={0.3 * opacity}
      />
      <Circle cx={x} cy={y} r={radius} fill={color} fillOpacity={0.07 * opacity} />
      <Path testID="moon" d={buildCrescentPath(x, y, radius)} fill={color} fillOpacity={opacity} />
    </>
  );
}

export function SunAndMoon(props: SunAndMoonProps): ReactElement {
  return (
    <Svg
      width={props.layout.width}
      height={props.layout.heightAboveLake}
      style={StyleSheet.absoluteFill}
    >
      <Sun {...props} />
      <Moon {...props} />
    </Svg>
  );
}
