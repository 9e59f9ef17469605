import { z } from 'zod';
import { NightSimulation } from './faults/NightSimulation';
import { generateScenario } from './faults/scenario';

const USAGE = 'Usage: npm run simulate:faults -- NIGHT_COUNT [FIRST_SEED]';

const positiveIntegerSchema = z.coerce.number().pipe(z.int32().positive());
const argumentsSchema = z.tuple([positiveIntegerSchema, positiveIntegerSchema.optional()]);

/** Returns the labels that the night counts towards. */
async function simulateNight(seed: number): Promise<string[]> {
  const scenario = generateScenario(seed);
  const { violation, exemptions, situations } = await new NightSimulation(scenario)
    .runNight()
    .catch((error: Error) => ({ violation: error.stack, exemptions: [], situations: [] }));
  if (violation) {
    console.error(`Seed ${seed} failed: ${violation}\n${JSON.stringify(scenario)}`);
    process.exitCode = 1;
  }
  return [
    ...new Set(scenario.faults.map(({ kind }) => `fault ${kind}`)),
    ...[...situations].map((situation) => `situation ${situation}`),
    ...[...exemptions].map((exemption) => `exemption ${exemption}`),
    ...(violation ? ['violation'] : []),
  ];
}

async function simulateNights(nightCount: number, firstSeed = 1): Promise<void> {
  const nightCounts = new Map([['violation', 0]]);
  for (let seed = firstSeed; seed < firstSeed + nightCount; seed++) {
    for (const label of await simulateNight(seed))
      nightCounts.set(label, (nightCounts.get(label) ?? 0) + 1);
  }
  console.log(
    `Nights of ${nightCount} (seeds ${firstSeed} to ${firstSeed + nightCount - 1}) with:`,
  );
  for (const label of [...nightCounts.keys()].sort())
    console.log(`${String(nightCounts.get(label)).padStart(7)}  ${label}`);
}

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (parsedArguments.success) {
  void simulateNights(...parsedArguments.data);
} else {
  console.error(
    `Expected positive integers, received "${process.argv.slice(2).join(' ')}"\n${USAGE}`,
  );
  process.exitCode = 1;
}
