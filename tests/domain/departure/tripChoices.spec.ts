import { findChoice, recordChoice } from '~/domain/departure/tripChoices';

describe('recordChoice', () => {
  it('replaces the earlier choice for a key', () => {
    expect(recordChoice([{ key: 'a', value: 'car' }], ['a'], 'walk')).toEqual([
      { key: 'a', value: 'walk' },
    ]);
  });

  it('evicts the oldest of 300 choices', () => {
    const choices = [...Array(300).keys()].map((index) => ({ key: String(index), value: 'car' }));

    expect(findChoice(recordChoice(choices, ['new'], 'walk'), '0')).toBeUndefined();
  });
});
