import { calculateMean } from '~/domain/statistics';
import type { Epoch } from './parseNightCsv';
import type { NightReplay } from './replayNight';

/** A figure about alarms is null when no night is long enough for a target. */
interface ReplaySummary {
  alarmCount: number;
  smartWakeOrN1Rate: number | null;
  fixedWakeOrN1Rate: number | null;
  meanEarlyMin: number | null;
  smartN3Rate: number | null;
  fixedN3Rate: number | null;
  estimatedDeepShare: number | null;
  n3Share: number | null;
}

/** Pools the alarms, minutes and epochs of all `replays`. */
export function summarizeReplays(replays: NightReplay[]): ReplaySummary {
  const trials = replays.flatMap((replay) => replay.trials);
  const ringEpochs = trials.map((trial) => trial.ringEpoch);
  const targetEpochs = trials.map((trial) => trial.targetEpoch);
  const estimatedStages = replays.flatMap((replay) => replay.estimatedStages);
  const epochs = replays.flatMap((replay) => replay.epochs);
  return {
    alarmCount: trials.length,
    smartWakeOrN1Rate: calculateRate(ringEpochs, isWakeOrN1),
    fixedWakeOrN1Rate: calculateRate(targetEpochs, isWakeOrN1),
    meanEarlyMin: calculateRoundedMean(
      trials.map(({ targetEpoch, ringEpoch }) => (targetEpoch.startSec - ringEpoch.startSec) / 60),
    ),
    smartN3Rate: calculateRate(ringEpochs, isN3),
    fixedN3Rate: calculateRate(targetEpochs, isN3),
    estimatedDeepShare: calculateRate(estimatedStages, (stage) => stage === 'deep'),
    n3Share: calculateRate(epochs, isN3),
  };
}

function isWakeOrN1({ stage }: Epoch): boolean {
  return stage === 'wake' || stage === 'n1';
}

function isN3({ stage }: Epoch): boolean {
  return stage === 'n3';
}

function calculateRate<Item>(items: Item[], predicate: (item: Item) => boolean): number | null {
  return calculateRoundedMean(items.map((item) => Number(predicate(item))));
}

function calculateRoundedMean(values: number[]): number | null {
  const mean = calculateMean(values);
  return mean === null ? null : Number(mean.toFixed(4));
}
