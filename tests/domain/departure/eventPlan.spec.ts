import {
  buildEstimatedPlan,
  buildGeocodedRecord,
  buildPlan,
  buildRecord,
  HOME,
  PLAN_CONTEXT,
  SHINAGAWA,
  UENO,
} from '@tests/domain/support/plans';
import { parseTokyoTime } from '@tests/domain/support/time';
import { getSeriesKey } from '~/domain/departure/calendarEvent';
import { type Commute, COMMUTE_SERIES } from '~/domain/departure/commute';
import {
  buildEventPlans,
  findConflictingEvent,
  findFirstDeparture,
} from '~/domain/departure/eventPlan';

describe('buildEventPlans', () => {
  const record = buildRecord('09:00');

  it('defaults to transit', () => {
    expect(buildPlan(record).mode).toBe('transit');
  });

  it('carries the mode over within a series', () => {
    const modes = [{ key: getSeriesKey(record.event), value: 'car' as const }];

    expect(
      buildPlan(buildRecord('01-14 09:00'), { tripChoices: { destinations: [], modes } }).mode,
    ).toBe('car');
  });

  it("uses the commute's mode for its events", () => {
    const commute: Commute = {
      savedPlaceId: 'office',
      arrivalTime: '09:00',
      repeatDays: [3],
      skipsHolidays: true,
      mode: 'walk',
    };

    expect(buildPlan(buildRecord('09:00', COMMUTE_SERIES), { commute }).mode).toBe('walk');
  });

  it('prefers a chosen buffer of 0 to the default', () => {
    expect(buildPlan({ ...record, chosenBufferMin: 0 }).bufferMin).toBe(0);
  });

  it("departs from the previous event's place in any input order", () => {
    const [, secondPlan] = buildEventPlans([buildRecord('12:00'), record], PLAN_CONTEXT);

    expect(secondPlan).toMatchObject({ id: 'plan-12:00', origin: { endpoint: SHINAGAWA } });
  });

  it.each(['allDay', 'online'] as const)('plans no trip for an %s event', (kind) => {
    expect(buildPlan(buildRecord('09:00', { kind }))).toMatchObject({
      route: null,
      departure: null,
      needsGeocode: false,
    });
  });

  it.each(['allDay', 'online'] as const)('never departs from an %s event', (kind) => {
    const [, secondPlan] = buildEventPlans(
      [buildRecord('09:00', { kind }), buildRecord('12:00')],
      PLAN_CONTEXT,
    );

    expect(secondPlan.origin?.endpoint).toBe(HOME);
  });

  it.each([
    ['上野', true],
    ['本社', false],
    ['', false],
  ])('sets needsGeocode for "%s" to %s', (locationText, expected) => {
    expect(buildPlan(buildRecord('09:00', { locationText })).needsGeocode).toBe(expected);
  });

  it('uses a stored geocode', () => {
    expect(buildPlan(buildGeocodedRecord())).toMatchObject({
      destination: { endpoint: UENO },
      needsGeocode: false,
    });
  });

  it('discards the geocode of an earlier location text', () => {
    expect(buildPlan(buildGeocodedRecord({ locationText: '浅草' })).destination).toBeNull();
  });

  it('geocodes again from another origin', () => {
    expect(buildPlan(buildGeocodedRecord(), { home: SHINAGAWA }).needsGeocode).toBe(true);
  });

  it('discards the estimate of an earlier route', () => {
    expect(buildPlan(buildEstimatedPlan(record), { home: UENO }).departure).toBeNull();
  });
});

describe('findFirstDeparture', () => {
  const nearPlan = buildEstimatedPlan(buildRecord('09:00'), { minutes: 10 });
  const farPlan = buildEstimatedPlan(buildRecord('10:00'), { minutes: 120 });

  it('orders by departure time', () => {
    expect(findFirstDeparture([nearPlan, farPlan], parseTokyoTime('06:00'))).toBe(farPlan);
  });

  it('omits an event that has started', () => {
    expect(findFirstDeparture([nearPlan], parseTokyoTime('09:00'))).toBeNull();
  });

  it('omits an unresolved plan', () => {
    expect(
      findFirstDeparture([buildPlan(buildRecord('08:00')), nearPlan], parseTokyoTime('06:00')),
    ).toBe(nearPlan);
  });

  it('omits an event at home', () => {
    const homePlan = buildEstimatedPlan(buildRecord('07:15', { locationText: '自宅' }), {
      minutes: 0,
    });

    expect(findFirstDeparture([homePlan, nearPlan], parseTokyoTime('06:00'))?.id).toBe(
      'plan-09:00',
    );
  });
});

describe('findConflictingEvent for a departure at 10:10', () => {
  const plan = buildEstimatedPlan(buildRecord('11:00'));
  const buildPreviousPlan = (endTime: string) =>
    buildPlan(buildRecord('09:00', { endAt: parseTokyoTime(endTime) }));

  it('returns an event that ends later', () => {
    const previousPlan = buildPreviousPlan('10:11');

    expect(findConflictingEvent(plan, [previousPlan, plan])).toBe(previousPlan.event);
  });

  it('ignores an event that spans several days', () => {
    expect(findConflictingEvent(plan, [buildPreviousPlan('01-15 18:00'), plan])).toBeNull();
  });

  it('accepts an event that ends in time', () => {
    expect(findConflictingEvent(plan, [buildPreviousPlan('10:10'), plan])).toBeNull();
  });

  it('ignores an all-day event', () => {
    const allDayPlan = buildPlan(
      buildRecord('00:00', { kind: 'allDay', endAt: parseTokyoTime('01-14 00:00') }),
    );

    expect(findConflictingEvent(plan, [allDayPlan, plan])).toBeNull();
  });

  it('accepts consecutive events without a trip between them', () => {
    const samePlacePlan = buildEstimatedPlan(buildRecord('10:20'), { minutes: 0 });

    expect(
      findConflictingEvent(samePlacePlan, [buildPreviousPlan('10:20'), samePlacePlan]),
    ).toBeNull();
  });
});
