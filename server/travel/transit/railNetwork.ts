import { PointIndex } from '@server/geo/PointIndex';
import { loadLines, type Line } from '@server/rail/lines';
import { readConnections } from './connections';
import { linkPlatforms } from './platformGraph';
import { buildHops, readServices, reverseHops } from './serviceTables';
import { readThroughServices } from './throughServices';
import type { Hop, Platform, RailNetwork, Service } from './types';

export function loadRailNetwork(): RailNetwork {
  const platforms: Platform[] = [];
  const trains = readServices(
    loadLines().map((line) => ({
      ...line,
      stops: addPlatforms(platforms, line, { isRail: true }),
    })),
  );
  const connections = readConnections().map((connection): Service => ({
    hops: buildHops(connection, addPlatforms(platforms, connection, { isRail: false }), 'ordinary'),
    fare: 'ordinary',
  }));
  for (const { hops, fare } of [...trains, ...readThroughServices(trains), ...connections]) {
    addArrivals({ hops, fare });
    addArrivals({ hops: reverseHops(hops), fare });
  }
  const servedPlatforms = platforms.filter((platform) => platform.arrivals.length > 0);
  const platformIndex = new PointIndex(servedPlatforms);
  linkPlatforms(servedPlatforms, platformIndex);
  return { platforms, platformIndex };
}

/** Appends a platform to `platforms` for each stop of `line`, and returns the new ones. */
function addPlatforms(
  platforms: Platform[],
  line: Line,
  { isRail }: Pick<Platform, 'isRail'>,
): Platform[] {
  const linePlatforms = line.stops.map(({ name, lat, lon }, stopIndex): Platform => ({
    name,
    lat,
    lon,
    index: platforms.length + stopIndex,
    lineName: line.name,
    isRail,
    interchange: 'none',
    component: 0,
    arrivals: [],
    transfers: [],
  }));
  platforms.push(...linePlatforms);
  return linePlatforms;
}

/** A loop is unrolled to two laps, so that a ride can pass the stop at which its table starts. */
function addArrivals({ hops, fare }: Service): void {
  const previousLap = hops[0].from === hops.at(-1)?.to ? hops : [];
  const service = { hops: [...previousLap, ...hops].map(copyHop), fare };
  hops.forEach((hop, index) => {
    hop.to.arrivals.push({ service, hopIndex: previousLap.length + index });
  });
}

/** Spread syntax gives hops many hidden classes in V8, which slows the search; a literal gives one. */
function copyHop(hop: Hop): Hop {
  return {
    from: hop.from,
    to: hop.to,
    trainType: hop.trainType,
    minutes: hop.minutes,
    peakMinutes: hop.peakMinutes,
    reversePeakMinutes: hop.reversePeakMinutes,
    trainsPerHour: hop.trainsPerHour,
    peakTrainsPerHour: hop.peakTrainsPerHour,
  };
}
