import { z } from 'zod';
import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import { interpolateCurve, type Curve } from '@server/geo/interpolation';
import type { RoadSpeeds } from '@server/travel/road/roadNetwork';
import { estimateDensity, type Town } from './population';
import { circleSchema, readSourceTable } from './readSourceTable';
import { roadClassSchema, type RoadClass } from './roads';

const speedSchema = z.object({
  class: roadClassSchema,
  density: z.coerce.number(),
  peakKmh: z.coerce.number(),
  offPeakKmh: z.coerce.number(),
});
const regionSchema = circleSchema.extend({ speedFactor: z.coerce.number() });

export type SpeedModel = (point: Coordinate, roadClass: RoadClass) => RoadSpeeds;

export function createSpeedModel(towns: Town[]): SpeedModel {
  const speeds = readSourceTable('roadSpeeds.csv', speedSchema);
  const regions = readSourceTable('regionalSpeeds.csv', regionSchema);

  return (point, roadClass) => {
    const density = estimateDensity(towns, point);
    const region = regions.find((circle) => calculateDistanceKm(circle, point) < circle.radiusKm);
    const speedFactor = roadClass === 'ordinary' && region ? region.speedFactor : 1;
    const rows = speeds.filter((row) => row.class === roadClass);

    function getSpeedKmh(period: keyof RoadSpeeds): number {
      const curve: Curve = rows.map((row) => [row.density, row[period]]);
      return Number((interpolateCurve(curve, density) * speedFactor).toFixed(1));
    }

    return { peakKmh: getSpeedKmh('peakKmh'), offPeakKmh: getSpeedKmh('offPeakKmh') };
  };
}
