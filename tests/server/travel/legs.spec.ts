import type { TravelLeg } from '@contracts/travel';
import { roundLegs } from '@server/travel/legs';

function roundMinutes(kind: TravelLeg['kind'], durationsMin: number[]): number[] {
  const legs = durationsMin.map((minutes) => ({ kind, label: '', minutes }));
  return roundLegs(legs).map((leg) => leg.minutes);
}

it('keeps the rounded total', () => {
  expect(roundMinutes('walk', [1.4, 1.4, 1.4])).toEqual([1, 2, 1]);
});

it('drops a leg of 0 minutes', () => {
  expect(roundMinutes('drive', [0.2, 30])).toEqual([30]);
});

it('keeps a ride of 0 minutes', () => {
  expect(roundMinutes('ride', [0.4, 30])).toEqual([0, 30]);
});

it('keeps the only leg', () => {
  expect(roundMinutes('walk', [0])).toEqual([0]);
});
