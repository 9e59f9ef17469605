import {
  canMonitorForFree,
  countRemainingFreeUses,
  exceedsFreeLimit,
  recordMonitorUse,
  UNUSED_MONITOR_QUOTA,
} from '~/domain/entitlement/monitorQuota';

const MONDAY = '2027-01-11';
const SUNDAY = '2027-01-17';
const NEXT_MONDAY = '2027-01-18';

function buildQuota(planIds: string[]) {
  return planIds.reduce(
    (quota, planId) => recordMonitorUse(quota, planId, MONDAY),
    UNUSED_MONITOR_QUOTA,
  );
}

describe('the free monitoring quota', () => {
  it('allows a third plan in a week', () => {
    expect(canMonitorForFree(buildQuota(['a', 'b']), 'c', SUNDAY)).toBe(true);
  });

  it('refuses a fourth plan in a week', () => {
    expect(canMonitorForFree(buildQuota(['a', 'b', 'c']), 'd', SUNDAY)).toBe(false);
  });

  it('allows a counted plan again', () => {
    expect(canMonitorForFree(buildQuota(['a', 'b', 'c']), 'a', SUNDAY)).toBe(true);
  });

  it('counts a plan once', () => {
    expect(countRemainingFreeUses(buildQuota(['a', 'a']), SUNDAY)).toBe(2);
  });

  it('resets on Monday', () => {
    expect(countRemainingFreeUses(buildQuota(['a', 'b', 'c']), NEXT_MONDAY)).toBe(3);
  });

  it('has no negative remainder after premium use', () => {
    expect(countRemainingFreeUses(buildQuota(['a', 'b', 'c', 'd']), SUNDAY)).toBe(0);
  });

  it('identifies the plans above the limit', () => {
    const planIds = ['a', 'b', 'c', 'd', 'e'];

    expect(planIds.filter((planId) => exceedsFreeLimit(buildQuota(planIds), planId))).toEqual([
      'd',
      'e',
    ]);
  });
});
