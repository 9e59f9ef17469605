import { calculateWaitMin, deductSharedSlack } from '@server/travel/transit/waiting';

it('allows half the headway of a frequent line', () => {
  expect(calculateWaitMin(8, false)).toBe(4);
});

it('allows all but the buffer of an hourly line', () => {
  expect(calculateWaitMin(60, false)).toBe(50);
});

it('allows half the headway of an hourly Shinkansen service', () => {
  expect(calculateWaitMin(60, true)).toBe(30);
});

it('deducts the slack of the other waits from a long wait', () => {
  expect(deductSharedSlack(50, 15)).toBe(35);
});

it('leaves at least the time of a timed connection', () => {
  expect(deductSharedSlack(50, 100)).toBe(10);
});

it('deducts nothing from a short wait', () => {
  expect(deductSharedSlack(4, 100)).toBe(4);
});
