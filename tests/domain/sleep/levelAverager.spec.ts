import { createLevelAverager } from '~/domain/sleep/levelAverager';

describe('createLevelAverager', () => {
  it('averages sound power by duration', () => {
    const averager = createLevelAverager([]);

    averager.addLevel(0, 60, 6);
    averager.addLevel(0, 20, 54);

    expect(averager.listSamples()).toEqual([{ minuteIndex: 0, avgDb: 50 }]);
  });

  it('lists the running minute from its first second', () => {
    const averager = createLevelAverager([]);

    averager.addLevel(0, 30, 60);
    averager.addLevel(1, 45, 1);

    expect(averager.listSamples().map((sample) => sample.avgDb)).toEqual([30, 45]);
  });

  it('leaves a gap for a completed minute with little input', () => {
    const averager = createLevelAverager([]);

    averager.addLevel(0, 30, 5);
    averager.addLevel(1, 30, 60);

    expect(averager.listSamples()).toEqual([{ minuteIndex: 1, avgDb: 30 }]);
  });

  it('continues stored samples after a gap', () => {
    const averager = createLevelAverager([{ minuteIndex: 4, avgDb: 30 }]);

    averager.addLevel(9, 35, 1);

    expect(averager.listSamples().map((sample) => sample.minuteIndex)).toEqual([4, 9]);
  });

  it('keeps one sample for a minute in which the session resumes', () => {
    const averager = createLevelAverager([{ minuteIndex: 4, avgDb: 30 }]);

    averager.addLevel(4, 35, 30);
    averager.addLevel(5, 35, 1);

    expect(averager.listSamples().map((sample) => sample.minuteIndex)).toEqual([4, 5]);
  });
});
