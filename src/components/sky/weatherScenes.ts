import type { WeatherCode } from '@contracts/weather';
import type { CloudShape } from './cloudShapes';

export interface CloudBand {
  shape: CloudShape;
  height: number;
  /** 0 rests the band on the horizon, and 1 aligns it with the top of the sky. */
  altitude: number;
  /** The share of the texture that has passed the left edge at the start. */
  phase: number;
  opacity: number;
  loopMs: number;
}

interface WeatherScene {
  /** Drawn behind the sun and the moon. */
  farClouds: CloudBand[];
  /** Drawn in front of them, and thin enough never to hide the moon. */
  nearClouds: CloudBand[];
  /** How clearly the sun, the moon and the stars show, from 0 to 1. */
  visibility: { sun: number; morningMoon: number; nightMoon: number; stars: number };
  isMountainVisible: boolean;
}

export type CelestialVisibility = WeatherScene['visibility'];

export const WEATHER_SCENES: Record<WeatherCode, WeatherScene> = {
  clear: {
    farClouds: [
      { shape: 'cirrus', height: 190, altitude: 1, phase: 0.02, opacity: 0.8, loopMs: 260_000 },
      { shape: 'bank', height: 100, altitude: -0.03, phase: 0.36, opacity: 0.7, loopMs: 320_000 },
    ],
    nearClouds: [],
    visibility: { sun: 1, morningMoon: 1, nightMoon: 1, stars: 1 },
    isMountainVisible: true,
  },
  cloud: {
    farClouds: [
      { shape: 'overcast', height: 170, altitude: 1, phase: 0.5, opacity: 0.45, loopMs: 260_000 },
      { shape: 'bank', height: 140, altitude: -0.08, phase: 0.4, opacity: 0.8, loopMs: 340_000 },
      { shape: 'cumulus', height: 200, altitude: 0.7, phase: 0.96, opacity: 0.9, loopMs: 170_000 },
    ],
    nearClouds: [
      { shape: 'cirrus', height: 190, altitude: 0.9, phase: 0.45, opacity: 0.6, loopMs: 120_000 },
    ],
    visibility: { sun: 0.55, morningMoon: 1, nightMoon: 0.85, stars: 0.35 },
    isMountainVisible: true,
  },
  rain: {
    farClouds: [
      { shape: 'bank', height: 160, altitude: -0.05, phase: 0.6, opacity: 0.4, loopMs: 300_000 },
      { shape: 'overcast', height: 240, altitude: 1, phase: 0.1, opacity: 0.5, loopMs: 220_000 },
      { shape: 'overcast', height: 160, altitude: 1, phase: 0.55, opacity: 0.8, loopMs: 100_000 },
    ],
    nearClouds: [],
    visibility: { sun: 0, morningMoon: 0.7, nightMoon: 0, stars: 0 },
    isMountainVisible: false,
  },
  snow: {
    farClouds: [
      { shape: 'bank', height: 130, altitude: -0.05, phase: 0.7, opacity: 0.35, loopMs: 400_000 },
    ],
    nearClouds: [
      { shape: 'overcast', height: 200, altitude: 1, phase: 0.25, opacity: 0.45, loopMs: 260_000 },
    ],
    visibility: { sun: 0.4, morningMoon: 0.9, nightMoon: 0.9, stars: 0 },
    isMountainVisible: true,
  },
  storm: {
    farClouds: [
      { shape: 'bank', height: 240, altitude: -0.05, phase: 0.25, opacity: 0.9, loopMs: 240_000 },
      { shape: 'overcast', height: 190, altitude: 1, phase: 0.8, opacity: 1, loopMs: 70_000 },
    ],
    nearClouds: [
      { shape: 'cirrus', height: 190, altitude: 0.9, phase: 0.45, opacity: 0.7, loopMs: 40_000 },
    ],
    visibility: { sun: 0, morningMoon: 0.7, nightMoon: 0, stars: 0 },
    isMountainVisible: false,
  },
};
