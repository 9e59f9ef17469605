import type { Point } from '~/components/artwork/paths';

/** The shorter side of the sky at which `scale` is 1. */
const REFERENCE_SIZE = 340;
const MAX_SCALE = 1.7;
const HORIZON_HEIGHT = 66;

/** Keeps the sun and the moon to the right of the text and below the header button. */
const CELESTIAL_RIGHT_INSET = 56;
const CELESTIAL_TOP_INSET = 144;

export interface SkyLayout {
  width: number;
  height: number;
  /** Multiplies every size in the scene, on both axes, so that nothing stretches. */
  scale: number;
  /** Replaces `scale` for clouds, which grow with the height so that a tall sky is not empty. */
  cloudScale: number;
  horizonY: number;
  /** The centre of the midday sun and of the moon. */
  celestialCenter: Point;
}

export interface SkyLayerProps {
  layout: SkyLayout;
  isPlaying: boolean;
}

export function calculateSkyLayout(width: number, height: number): SkyLayout {
  const scale = Math.min(MAX_SCALE, Math.min(width, height) / REFERENCE_SIZE);
  return {
    width,
    height,
    scale,
    cloudScale: Math.min(MAX_SCALE, height / REFERENCE_SIZE),
    horizonY: height - HORIZON_HEIGHT * scale,
    celestialCenter: { x: width - CELESTIAL_RIGHT_INSET * scale, y: CELESTIAL_TOP_INSET * scale },
  };
}
