import { type ReactElement, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { buildCirclePath, buildSparklePath } from '~/components/artwork/paths';
import { createRandom } from '~/components/artwork/random';
import { SKY_DETAIL_COLORS } from '~/theme/skyColors';
import { LoopingLayer } from './LoopingLayer';
import type { SkyLayerProps, SkyLayout } from './skyLayout';

/** One layer per period. Unequal periods keep the layers from pulsing together. */
const TWINKLE_PERIODS_MS = [3100, 4700, 7300];
const TWINKLE_KEYFRAMES = { from: { opacity: 1 }, '50%': { opacity: 0.3 }, to: { opacity: 1 } };
const AREA_PER_STAR = 1500;
const FIELD_HEIGHT_RATIO = 0.85;
const SPARKLE_INTERVAL = 10;
const MOON_CLEARANCE = 30;

/** Large stars stay to the right of the text, where they cannot be read as punctuation. */
const TEXT_WIDTH_RATIO = 0.7;

function buildStarLayerPath(layout: SkyLayout, density: number, seed: number): string {
  const { width, horizonY, scale, celestialCenter } = layout;
  const random = createRandom(seed);
  const starCount = Math.round((density * width * horizonY) / (AREA_PER_STAR * layout.cloudScale));

  return Array.from({ length: starCount }, (_, index) => {
    const x = random(0, width);
    // The exponent thins the stars out towards the horizon.
    const y = FIELD_HEIGHT_RATIO * horizonY * random(0, 1) ** 1.3;
    if (Math.hypot(x - celestialCenter.x, y - celestialCenter.y) < MOON_CLEARANCE * scale)
      return '';
    return index % SPARKLE_INTERVAL === 0 && x > TEXT_WIDTH_RATIO * width
      ? buildSparklePath(x, y, random(3, 4.5) * scale)
      : buildCirclePath(x, y, (0.42 + 0.5 * random(0, 1) ** 3) * scale);
  }).join('');
}

export function Stars({
  density,
  layout,
  isPlaying,
}: SkyLayerProps & { density: number }): ReactElement[] {
  const paths = useMemo(
    () => TWINKLE_PERIODS_MS.map((seed) => buildStarLayerPath(layout, density, seed)),
    [layout, density],
  );

  return TWINKLE_PERIODS_MS.map((periodMs, index) => (
    <LoopingLayer
      key={periodMs}
      keyframes={TWINKLE_KEYFRAMES}
      durationMs={periodMs}
      easing="ease-in-out"
      isPlaying={isPlaying}
    >
      <Svg width={layout.width} height={layout.horizonY}>
        <Path d={paths[index]} fill={SKY_DETAIL_COLORS.star} fillOpacity={0.8} />
      </Svg>
    </LoopingLayer>
  ));
}
