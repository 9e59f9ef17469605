import { type ReactElement, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { buildCirclePath, buildRaindropPath } from '~/components/artwork/paths';
import { SKY_DETAIL_COLORS } from '~/theme/skyColors';
import { LoopingLayer } from './LoopingLayer';
import { type ParticleSheet, PATTERN_HEIGHT, scatterParticles } from './particleSheets';
import type { SkyLayerProps } from './skyLayout';

const SWAY_DISTANCE = 14;
const SWAYS_PER_LOOP = 1.7;
const SWAY_KEYFRAMES = {
  from: { transform: [{ translateX: 0 }] },
  '50%': { transform: [{ translateX: -SWAY_DISTANCE }] },
  to: { transform: [{ translateX: 0 }] },
};
const FLAKE_HALO_OPACITY = 0.2;

/** Bright particles would merge with the strokes of white text. */
const DARK_SKY_OPACITY = 0.48;

interface ParticleLayerProps extends SkyLayerProps {
  sheet: ParticleSheet;
  isDarkSky: boolean;
}

function buildSheetPath(sheet: ParticleSheet, width: number, height: number): string {
  const { kind, size, slant } = sheet;
  return scatterParticles(sheet, width, height)
    .map(({ x, y }) =>
      kind === 'drop' ? buildRaindropPath(x, y, size, slant) : buildCirclePath(x, y, size),
    )
    .join('');
}

/** Draws a whole sheet of rain or snow as one path, and moves that. */
export function ParticleLayer({
  sheet,
  isDarkSky,
  layout,
  isPlaying,
}: ParticleLayerProps): ReactElement {
  const opacity = sheet.opacity * (isDarkSky ? DARK_SKY_OPACITY : 1);
  const driftDistance = sheet.slant * PATTERN_HEIGHT;
  const width = layout.width + driftDistance + SWAY_DISTANCE;
  const height = layout.height + PATTERN_HEIGHT;
  const path = useMemo(() => buildSheetPath(sheet, width, height), [sheet, width, height]);

  return (
    <LoopingLayer
      keyframes={{
        from: { transform: [{ translateX: 0 }, { translateY: 0 }] },
        to: { transform: [{ translateX: -driftDistance }, { translateY: PATTERN_HEIGHT }] },
      }}
      durationMs={sheet.loopMs}
      isPlaying={isPlaying}
      style={{ top: -PATTERN_HEIGHT, width, height }}
    >
      {sheet.kind === 'drop' ? (
        <Svg width={width} height={height}>
          <Path d={path} fill={SKY_DETAIL_COLORS.rain} fillOpacity={opacity} />
        </Svg>
      ) : (
        <LoopingLayer
          keyframes={SWAY_KEYFRAMES}
          durationMs={sheet.loopMs / SWAYS_PER_LOOP}
          easing="ease-in-out"
          isPlaying={isPlaying}
        >
          <Svg width={width} height={height}>
            <Path
              d={path}
              fill={SKY_DETAIL_COLORS.snow}
              fillOpacity={opacity}
              stroke={SKY_DETAIL_COLORS.snow}
              strokeOpacity={FLAKE_HALO_OPACITY * opacity}
              strokeWidth={0.7 * sheet.size}
            />
          </Svg>
        </LoopingLayer>
      )}
    </LoopingLayer>
  );
}
