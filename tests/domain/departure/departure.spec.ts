import {
  buildEstimatedPlan,
  buildPlan,
  buildRecord,
  HOME,
  OFFICE,
  UENO,
} from '@tests/domain/support/plans';
import { parseTokyoTime } from '@tests/domain/support/time';
import { buildRoute, getDepartureDelay } from '~/domain/departure/departure';

const record = buildRecord('09:00');
const officeWithOwnMinutes = { ...OFFICE, ownTravelMin: 25 };

describe('buildRoute to a place with own minutes', () => {
  it('asks for an estimate from anywhere but home', () => {
    expect(
      buildRoute({ source: 'previousEvent', endpoint: UENO }, officeWithOwnMinutes, 'car')
        ?.ownTravelMin,
    ).toBeNull();
  });

  it('needs no home', () => {
    expect(buildRoute(null, officeWithOwnMinutes, 'car')?.ownTravelMin).toBe(25);
  });

  it('changes its key when the same endpoints come to need an estimate', () => {
    const ownRoute = buildRoute({ source: 'home', endpoint: HOME }, officeWithOwnMinutes, 'car');
    const estimatedRoute = buildRoute(
      { source: 'chosen', endpoint: HOME },
      officeWithOwnMinutes,
      'car',
    );

    expect(estimatedRoute?.key).not.toBe(ownRoute?.key);
  });
});

describe('the departure', () => {
  it("follows from the user's own minutes without the server", () => {
    expect(buildPlan(record, { savedPlaces: [officeWithOwnMinutes] }).departure?.leaveBy).toBe(
      parseTokyoTime('08:25'),
    );
  });

  it('keeps the weather delay out of the travel minutes', () => {
    expect(
      buildEstimatedPlan(record, { minutes: 40, weatherCode: 'snow' }).departure,
    ).toMatchObject({ travelMin: 40, weatherDelayMin: 15, leaveBy: parseTokyoTime('07:55') });
  });

  it('adds the minutes on foot to the nearest station', () => {
    expect(
      buildEstimatedPlan(record, { minutes: 40 }, { home: { ...HOME, walkMin: 8 } }).departure
        .travelMin,
    ).toBe(48);
  });

  it('adds no walk when the origin is the destination', () => {
    const plan = buildEstimatedPlan(
      buildRecord('09:00', { locationText: '自宅' }),
      { minutes: 0 },
      { home: { ...HOME, walkMin: 8 } },
    );

    expect(plan.departure.travelMin).toBe(0);
  });

  it.each([
    ['town', 40],
    ['municipality', 50],
  ] as const)('from a home known to its %s takes %d minutes', (precision, expectedMin) => {
    expect(
      buildEstimatedPlan(record, { minutes: 40 }, { home: { ...HOME, precision } }).departure
        .travelMin,
    ).toBe(expectedMin);
  });
});

describe('getDepartureDelay', () => {
  it.each([
    ['snow', 5, 20, 'snow'],
    ['rain', 20, 25, 'traffic'],
    [null, 8, 8, 'traffic'],
  ] as const)(
    'for weather %s and %d minutes of congestion is %d minutes due to %s',
    (weatherCode, trafficDelayMin, delayMin, reason) => {
      const { departure } = buildEstimatedPlan(record, { weatherCode, trafficDelayMin });

      expect(getDepartureDelay(departure)).toEqual({ delayMin, reason });
    },
  );
});
