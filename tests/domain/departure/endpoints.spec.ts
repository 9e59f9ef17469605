import { buildRecord, HOME, PLAN_CONTEXT, SHINAGAWA, UENO } from '@tests/domain/support/plans';
import { parseTokyoTime } from '@tests/domain/support/time';
import { findKnownDestination, findOrigin, type Visit } from '~/domain/departure/endpoints';
import type { PlannedEvent } from '~/domain/departure/planRecord';
import { getLocationTextKey, getSeriesLocationKey } from '~/domain/departure/tripChoices';

describe('findOrigin for an event at 13:00', () => {
  const record = buildRecord('13:00');
  const buildVisit = (endTime: string, endpoint = UENO): Visit => ({
    startAt: parseTokyoTime('09:00'),
    endAt: parseTokyoTime(endTime),
    endpoint,
  });

  it.each([
    ['09:59', 'home'],
    ['10:00', 'previousEvent'],
    ['13:00', 'previousEvent'],
    ['13:01', 'home'],
  ])('after a visit that ends at %s is %s', (endTime, expectedSource) => {
    expect(findOrigin(record, [buildVisit(endTime)], HOME)?.source).toBe(expectedSource);
  });

  it('is the visit that ends last', () => {
    expect(
      findOrigin(record, [buildVisit('12:00'), buildVisit('11:00', SHINAGAWA)], HOME)?.endpoint,
    ).toBe(UENO);
  });

  it("is the user's choice when there is one", () => {
    expect(
      findOrigin({ ...record, chosenOrigin: SHINAGAWA }, [buildVisit('12:00')], HOME)?.endpoint,
    ).toBe(SHINAGAWA);
  });

  it('is null without a visit or a home', () => {
    expect(findOrigin(record, [], null)).toBeNull();
  });
});

describe('findKnownDestination', () => {
  const { event } = buildRecord('09:00', { locationText: '支店' });

  /** Returns the endpoint of the changed event after the user has chosen Ueno under `key`. */
  function findEndpoint(key: string, changes: Partial<PlannedEvent>) {
    const tripChoices = { modes: [], destinations: [{ key, value: { endpoint: UENO } }] };
    return findKnownDestination({ ...event, ...changes }, { ...PLAN_CONTEXT, tripChoices })
      ?.endpoint;
  }

  it('carries a choice over within a series', () => {
    expect(
      findEndpoint(getSeriesLocationKey(event), { startAt: parseTokyoTime('01-20 09:00') }),
    ).toBe(UENO);
  });

  it("drops a series' choice when its location changes", () => {
    expect(findEndpoint(getSeriesLocationKey(event), { locationText: '本社' })).toBe(SHINAGAWA);
  });

  it('remembers a choice for the same text in another event', () => {
    expect(findEndpoint(getLocationTextKey(event), { eventId: 'other' })).toBe(UENO);
  });

  it.each([
    ['office', '本社'],
    ['deleted', undefined],
  ])('resolves the chosen saved place "%s" to %s', (savedPlaceId, expectedName) => {
    const tripChoices = {
      modes: [],
      destinations: [{ key: getLocationTextKey(event), value: { savedPlaceId } }],
    };

    expect(findKnownDestination(event, { ...PLAN_CONTEXT, tripChoices })?.name).toBe(expectedName);
  });

  it('reads 自宅 as home', () => {
    expect(findKnownDestination({ ...event, locationText: '自宅' }, PLAN_CONTEXT)?.endpoint).toBe(
      HOME,
    );
  });
});
