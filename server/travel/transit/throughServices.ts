import { join } from 'node:path';
import { z } from 'zod';
import { readCsvTable } from '@server/text/readCsvTable';
import {
  calculateTrainsPerHour,
  headwaysSchema,
  reverseHops,
  type NamedService,
} from './serviceTables';
import type { Service } from './types';

const THROUGH_SERVICES_PATH = join(__dirname, '../../data/rail/throughServices.csv');

const throughServiceSchema = headwaysSchema.extend({ route: z.string() });

/** Reads the trains that continue from one of `services` onto another. */
export function readThroughServices(services: NamedService[]): Service[] {
  return readCsvTable(THROUGH_SERVICES_PATH, throughServiceSchema).map((row) => {
    const parts = resolveRoute(services, row.route);
    const hops = parts
      .flatMap((part) => part.hops)
      .map((hop) => ({
        ...hop,
        trainsPerHour: Math.min(hop.trainsPerHour, calculateTrainsPerHour(row.headwayMin)),
        peakTrainsPerHour: Math.min(
          hop.peakTrainsPerHour,
          calculateTrainsPerHour(row.peakHeadwayMin),
        ),
      }));
    return { hops, fare: parts[0].fare };
  });
}

/** `route` alternates station and service names, and starts and ends with a station. */
function resolveRoute(services: NamedService[], route: string): Service[] {
  const names = route.split(' ');
  const parts: Service[] = [];
  for (let index = 1; index < names.length; index += 2) {
    parts.push(sliceService(services, names[index], names[index - 1], names[index + 1]));
  }
  return parts;
}

function sliceService(
  services: NamedService[],
  serviceName: string,
  fromName: string,
  toName: string,
): Service {
  for (const service of services.filter(({ name }) => name === serviceName)) {
    for (const hops of [service.hops, reverseHops(service.hops)]) {
      const firstIndex = hops.findIndex((hop) => hop.from.name === fromName);
      const lastIndex = hops.findIndex((hop) => hop.to.name === toName);
      if (firstIndex >= 0 && lastIndex >= firstIndex) {
        return { hops: hops.slice(firstIndex, lastIndex + 1), fare: service.fare };
      }
    }
  }
  throw new Error(`No service named ${serviceName} runs from ${fromName} to ${toName}`);
}
