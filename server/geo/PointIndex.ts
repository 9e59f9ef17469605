import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Coordinate } from '@contracts/common';

/** A static spatial index for nearest-neighbour queries. */
export class PointIndex<Point extends Coordinate> {
  private readonly points: Point[];
  private readonly tree: KDBush;

  constructor(points: Point[]) {
    this.points = points;
    this.tree = new KDBush(points.length);
    for (const { lat, lon } of points) this.tree.add(lon, lat);
    this.tree.finish();
  }

  /** Returns the matching points, nearest first. */
  findNearest(
    { lat, lon }: Coordinate,
    options: { maxCount?: number; radiusKm?: number; filter?: (point: Point) => boolean },
  ): Point[] {
    const { maxCount, radiusKm, filter } = options;
    const predicate = filter && ((index: number): boolean => filter(this.points[index]));
    return around(this.tree, lon, lat, maxCount, radiusKm, predicate).map(
      (index) => this.points[index],
    );
  }
}
