import type { Epoch } from '@scripts/nightReplay/parseNightCsv';
import { replayNight } from '@scripts/nightReplay/replayNight';
import { buildEpochs } from './syntheticNight';

const listRingMinutes = (epochs: Epoch[]) =>
  replayNight(epochs).trials.map((trial) => trial.ringEpoch.startSec / 60);

describe('replayNight', () => {
  it('rings at a target every 5 minutes from hour 4 in a night without movement', () => {
    expect(listRingMinutes(buildEpochs(252))).toEqual([240, 245, 250]);
  });

  it('rings at the second movement of a minute that follows a restless minute', () => {
    expect(listRingMinutes(buildEpochs(240, [220, 221]))).toEqual([221.5]);
  });

  it('ignores restlessness before the 30-minute window', () => {
    expect(listRingMinutes(buildEpochs(245, [213, 214]))).toEqual([214.5, 245]);
  });

  it('omits a target whose epoch is missing', () => {
    const epochs = buildEpochs(250).filter((epoch) => epoch.startSec !== 245 * 60);

    expect(listRingMinutes(epochs)).toEqual([240, 250]);
  });
});
