import { CLOUD_TEXTURE_SIZE, type CloudMask } from '~/components/sky/cloudShapes';
import { calculateSliceDensities, type CloudVolume } from './cloudVolume';

const { width: WIDTH, height: HEIGHT } = CLOUD_TEXTURE_SIZE;
const MAX_Z = 110;
const SLICE_THICKNESS_PX = 2;

/** Direct light dies out within a few pixels of cloud; scattered light reaches much deeper. */
const DIRECT_LIGHT = { share: 0.5, rangePx: 14 };
const SCATTERED_LIGHT = { share: 0.5, rangePx: 60 };

export interface CloudDefinition extends CloudVolume {
  /** The share of light that one pixel of full density absorbs. */
  extinction: number;
  isLitFromBelow: boolean;
  /** The rows between which the cloud fades into haze. */
  hazeRows: [number, number];
}

/** Sweeps light diagonally through one slice; averaging three neighbours softens the shadows. */
function calculateSliceLight(densities: Float32Array, isLitFromBelow: boolean): Float32Array {
  const light = new Float32Array(densities.length);
  let pathLengths = new Float32Array(WIDTH);
  for (let step = 0; step < HEIGHT; step++) {
    const rowStart = (isLitFromBelow ? HEIGHT - 1 - step : step) * WIDTH;
    pathLengths = pathLengths.map(
      (length, x, row) =>
        (length + row[(x + 1) % WIDTH] + row[(x + 2) % WIDTH]) / 3 + densities[rowStart + x],
    );
    pathLengths.forEach((length, x) => {
      light[rowStart + x] =
        DIRECT_LIGHT.share * Math.exp(-length / DIRECT_LIGHT.rangePx) +
        SCATTERED_LIGHT.share * Math.exp(-length / SCATTERED_LIGHT.rangePx);
    });
  }
  return light;
}

function calculateSmoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/**
 * Composites the volume from front to back into two opacity masks. The app tints `shade` and draws
 * the tinted `highlight` over it; the two together have the opacity of the volume.
 */
export function renderCloud(definition: CloudDefinition): Record<CloudMask, Float32Array> {
  const opacities = new Float32Array(WIDTH * HEIGHT);
  const litOpacities = new Float32Array(WIDTH * HEIGHT);
  for (let z = -MAX_Z; z <= MAX_Z; z += SLICE_THICKNESS_PX) {
    const densities = calculateSliceDensities(definition, z);
    const light = calculateSliceLight(densities, definition.isLitFromBelow);
    densities.forEach((density, index) => {
      const sliceOpacity = 1 - Math.exp(-density * definition.extinction * SLICE_THICKNESS_PX);
      const visibleOpacity = (1 - opacities[index]) * sliceOpacity;
      opacities[index] += visibleOpacity;
      litOpacities[index] += visibleOpacity * light[index];
    });
  }
  const applyHaze = (opacity: number, index: number): number =>
    opacity * (1 - calculateSmoothstep(...definition.hazeRows, index / WIDTH));
  const highlight = litOpacities.map(applyHaze);
  const shade = opacities
    .map(applyHaze)
    .map((opacity, index) => (opacity - highlight[index]) / (1 - highlight[index]));
  return { shade, highlight };
}
