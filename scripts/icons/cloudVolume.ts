import { createNoise4D, type NoiseFunction4D } from 'simplex-noise';
import { CLOUD_TEXTURE_SIZE } from '~/components/sky/cloudShapes';
import { createRandom } from '~/components/artwork/random';

const { width: WIDTH, height: HEIGHT } = CLOUD_TEXTURE_SIZE;
const NOISE_OCTAVE_COUNT = 5;
const NOISE_PERSISTENCE = 0.56;

/** An ellipsoid in texture pixels; `z` grows away from the viewer. */
export interface Puff {
  x: number;
  y: number;
  z: number;
  radius: number;
}

export interface CloudVolume {
  puffs: Puff[];
  /** The ratio of width to height of the puffs and of the noise. */
  stretch: number;
  /** How far the noise displaces the surface. */
  roughnessPx: number;
  noiseWavelengthPx: number;
  /** The depth below the surface at which the density reaches 1. */
  softnessPx: number;
}

/** Returns each pixel's depth below the nearest puff surface, which is negative outside. */
function calculateSurfaceDepths(
  { puffs, stretch, roughnessPx }: CloudVolume,
  z: number,
): Float32Array {
  const depths = new Float32Array(WIDTH * HEIGHT).fill(-Infinity);
  for (const puff of puffs) {
    const reach = puff.radius + 2 * roughnessPx;
    if (Math.abs(z - puff.z) > reach) continue;
    for (
      let y = Math.max(0, Math.ceil(puff.y - reach));
      y < Math.min(HEIGHT, puff.y + reach);
      y++
    ) {
      for (let x = Math.ceil(puff.x - reach * stretch); x < puff.x + reach * stretch; x++) {
        const distance = Math.sqrt(
          ((x - puff.x) / stretch) ** 2 + (y - puff.y) ** 2 + (z - puff.z) ** 2,
        );
        const index = y * WIDTH + ((x + WIDTH) % WIDTH);
        depths[index] = Math.max(depths[index], puff.radius - distance);
      }
    }
  }
  return depths;
}

/** Maps `x` onto a circle, so that the left and right edges of the texture match. */
function sampleFractalNoise(
  noise: NoiseFunction4D,
  volume: CloudVolume,
  index: number,
  z: number,
): number {
  const angle = (2 * Math.PI * index) / WIDTH;
  const circleRadius = WIDTH / (2 * Math.PI * volume.stretch);
  const [u, v, y] = [
    circleRadius * Math.cos(angle),
    circleRadius * Math.sin(angle),
    Math.floor(index / WIDTH),
  ];
  let sum = 0;
  for (let octave = 0; octave < NOISE_OCTAVE_COUNT; octave++) {
    const frequency = 2 ** octave / volume.noiseWavelengthPx;
    sum +=
      NOISE_PERSISTENCE ** octave *
      noise(u * frequency, v * frequency, y * frequency, z * frequency);
  }
  return sum;
}

/** Returns the density, from 0 to 1, of every pixel in the slice at `z`, row by row. */
export function calculateSliceDensities(volume: CloudVolume, z: number): Float32Array {
  const random = createRandom(volume.puffs.length);
  const noise = createNoise4D(() => random(0, 1));
  const maxDisplacement = 1.5 * volume.roughnessPx;
  return calculateSurfaceDepths(volume, z).map((depth, index) => {
    if (depth < -maxDisplacement) return 0;
    if (depth > maxDisplacement + volume.softnessPx) return 1;
    const displacedDepth = depth + volume.roughnessPx * sampleFractalNoise(noise, volume, index, z);
    return Math.min(1, Math.max(0, displacedDepth / volume.softnessPx));
  });
}
