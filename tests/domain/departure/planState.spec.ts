import {
  applyEstimate,
  buildEstimatedPlan,
  buildGeocodedRecord,
  buildPlan,
  buildRecord,
  OFFICE,
} from '@tests/domain/support/plans';
import { getPlanState, getUnresolvedReason } from '~/domain/departure/planState';

const record = buildRecord('09:00');
const failedRecord = { ...record, lastLookup: { at: 0, hasFailed: true } };

describe('getPlanState', () => {
  it('is unresolved without a departure', () => {
    expect(getPlanState(buildPlan(record), 'available')).toBe('unresolved');
  });

  it.each([
    ['available', 'planned'],
    ['offline', 'stale'],
    ['signedOut', 'stale'],
  ] as const)('of an estimated plan with server access %s is %s', (serverAccess, expectedState) => {
    expect(getPlanState(buildEstimatedPlan(record), serverAccess)).toBe(expectedState);
  });

  it('is stale after a failed lookup', () => {
    expect(getPlanState(buildEstimatedPlan(failedRecord), 'available')).toBe('stale');
  });

  it("stays planned offline with the user's own minutes", () => {
    expect(
      getPlanState(
        buildPlan(record, { savedPlaces: [{ ...OFFICE, ownTravelMin: 25 }] }),
        'offline',
      ),
    ).toBe('planned');
  });

  it('is alerted after an alert', () => {
    const announcement = {
      routeKey: '',
      bufferMin: 10,
      leaveBy: 0,
      alert: { at: 0, earlierMin: 5 },
    };

    expect(getPlanState(buildEstimatedPlan({ ...record, announcement }), 'available')).toBe(
      'alerted',
    );
  });
});

describe('getUnresolvedReason', () => {
  it.each([
    ['noLocation', buildPlan(buildRecord('09:00', { locationText: '' }))],
    ['ambiguous', buildPlan(buildGeocodedRecord({ endpoint: null }))],
    ['notFound', buildPlan(buildGeocodedRecord({ endpoint: null, hasCandidates: false }))],
    ['noHome', buildPlan(record, { home: null })],
    ['no_service', applyEstimate(buildPlan(record), { travel: 'no_service', weatherCode: null })],
    ['unreachable', buildPlan(failedRecord)],
    ['pending', buildPlan(record)],
  ])('reports %s', (expectedReason, plan) => {
    expect(getUnresolvedReason(plan, 'available')).toBe(expectedReason);
  });

  it.each([
    ['signedOut', 'signedOut'],
    ['offline', 'unreachable'],
  ] as const)('with server access %s is %s', (serverAccess, expectedReason) => {
    expect(getUnresolvedReason(buildPlan(record), serverAccess)).toBe(expectedReason);
  });
});
