import type { Point } from '~/components/artwork/paths';

/** The shorter side of the sky at which `scale` is 1. */
const REFERENCE_SIZE = 340;
const MAX_SCALE = 1.7;
const HORIZON_HEIGHT = 66;

/** A full-screen sky has buttons at the bottom. A lake there keeps the landscape above them. */
const MIN_HEIGHT_WITH_LAKE = 500;
const LAKE_HEIGHT_RATIO = 0.27;

/** Keeps the sun and the moon to the right of the text and below the header button. */
const CELESTIAL_RIGHT_INSET = 56;
const CELESTIAL_TOP_INSET = 144;

/** A full-screen sky has no header button, and keeps the sun and the moon above its centred text. */
const CELESTIAL_TOP_RATIO = 0.13;

export interface SkyLayout {
  width: number;
  height: number;
  /** Multiplies every size in the scene, on both axes, so that nothing stretches. */
  scale: number;
  /** Replaces `scale` for clouds, which grow with the height so that a tall sky is not empty. */
  cloudScale: number;
  horizonY: number;
  hasLake: boolean;
  /** Equals `height` when there is no lake. */
  heightAboveLake: number;
  /** The centre of the midday sun and of the moon. */
  celestialCenter: Point;
}

export interface SkyLayerProps {
  layout: SkyLayout;
  isPlaying: boolean;
}

export function calculateSkyLayout(width: number, height: number): SkyLayout {
  const scale = Math.min(MAX_SCALE, Math.min(width, height) / REFERENCE_SIZE);
  const hasLake = height >= MIN_HEIGHT_WITH_LAKE;
  const heightAboveLake = hasLake ? height * (1 - LAKE_HEIGHT_RATIO) : height;
  return {
    width,
    height,
    scale,
    cloudScale: Math.min(MAX_SCALE, heightAboveLake / REFERENCE_SIZE),
    horizonY: heightAboveLake - HORIZON_HEIGHT * scale,
    hasLake,
    heightAboveLake,
    celestialCenter: {
      x: width - CELESTIAL_RIGHT_INSET * scale,
      y: hasLake ? CELESTIAL_TOP_RATIO * height : CELESTIAL_TOP_INSET * scale,
    },
  };
}
