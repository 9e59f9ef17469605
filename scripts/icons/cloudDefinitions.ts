import { createRandom } from '~/components/artwork/random';
import { CLOUD_TEXTURE_SIZE, type CloudShape } from '~/components/sky/cloudShapes';
import type { Puff } from './cloudVolume';
import type { CloudDefinition } from './renderCloud';

type Heap = [centerX: number, baseY: number, width: number, height: number];
type Streak = [startX: number, startY: number, length: number, rise: number];

/** Piles puffs under a bell curve on a flat base. */
function createHeapPuffs([centerX, baseY, width, height]: Heap): Puff[] {
  const random = createRandom(centerX);
  return Array.from({ length: 90 }, () => {
    const offset = random(-1, 1);
    const columnHeight = height * (0.15 + 0.85 * Math.exp(-3.5 * offset ** 2));
    const radius = 3 + columnHeight * random(0.08, 0.24);
    const level = random(0, 1) ** 1.5;
    return {
      x: centerX + (offset * width) / 2,
      y: baseY - 0.7 * radius - level * (columnHeight - 1.7 * radius),
      z: columnHeight * (1 - 0.7 * level) * random(-0.3, 0.3),
      radius,
    };
  });
}

/** Lines puffs up along a rising curve that thins towards both ends. */
function createStreakPuffs([startX, startY, length, rise]: Streak): Puff[] {
  const random = createRandom(startX);
  return Array.from({ length: 30 }, () => {
    const position = random(0, 1);
    return {
      x: startX + position * length,
      y: startY - rise * position ** 1.6 + random(-6, 6),
      z: random(-8, 8),
      radius: 15 * Math.sin(Math.PI * position) - 2,
    };
  });
}

/** Rows of puffs get lower, smaller and farther, like a ceiling seen in perspective. */
function createCeilingPuffs(): Puff[] {
  const random = createRandom(5);
  return Array.from({ length: 150 }, () => {
    const distance = random(0, 1) ** 1.3;
    return {
      x: random(0, CLOUD_TEXTURE_SIZE.width),
      y: -10 + 270 * distance,
      z: -45 + 130 * distance + random(-14, 14),
      radius: (50 - 46 * distance) * random(0.6, 1),
    };
  });
}

const CUMULUS_HEAPS: Heap[] = [
  [150, 190, 230, 112],
  [270, 196, 260, 62],
  [510, 270, 190, 36],
  [720, 160, 220, 48],
  [830, 156, 200, 84],
  [1060, 258, 170, 60],
  [1150, 262, 180, 34],
];
const BANK_HEAPS: Heap[] = [
  [40, 320, 420, 150],
  [200, 320, 360, 110],
  [400, 320, 380, 130],
  [540, 320, 320, 190],
  [660, 320, 340, 262],
  [820, 320, 420, 150],
  [1010, 320, 340, 135],
  [1160, 320, 340, 205],
];
const CIRRUS_STREAKS: Streak[] = [
  [20, 150, 480, 70],
  [300, 230, 420, 50],
  [700, 130, 420, 70],
  [860, 250, 380, 40],
];

export const CLOUD_DEFINITIONS: Record<CloudShape, CloudDefinition> = {
  cirrus: {
    puffs: CIRRUS_STREAKS.flatMap(createStreakPuffs),
    stretch: 5,
    roughnessPx: 24,
    noiseWavelengthPx: 30,
    softnessPx: 28,
    extinction: 0.05,
    isLitFromBelow: true,
    hazeRows: [290, 320],
  },
  cumulus: {
    puffs: CUMULUS_HEAPS.flatMap(createHeapPuffs),
    stretch: 1.6,
    roughnessPx: 10,
    noiseWavelengthPx: 36,
    softnessPx: 12,
    extinction: 0.11,
    isLitFromBelow: false,
    hazeRows: [290, 320],
  },
  bank: {
    puffs: BANK_HEAPS.flatMap(createHeapPuffs),
    stretch: 1.35,
    roughnessPx: 10,
    noiseWavelengthPx: 44,
    softnessPx: 5,
    extinction: 0.2,
    isLitFromBelow: false,
    hazeRows: [215, 320],
  },
  overcast: {
    puffs: createCeilingPuffs(),
    stretch: 2.6,
    roughnessPx: 15,
    noiseWavelengthPx: 52,
    softnessPx: 16,
    extinction: 0.08,
    isLitFromBelow: true,
    hazeRows: [200, 320],
  },
};
