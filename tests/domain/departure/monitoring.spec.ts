import { buildEstimatedPlan, buildPlan, buildRecord, UENO } from '@tests/domain/support/plans';
import { parseTokyoTime } from '@tests/domain/support/time';
import {
  isInRecheckWindow,
  isLookupOutdated,
  updateAnnouncement,
} from '~/domain/departure/monitoring';
import type { Announcement } from '~/domain/departure/planRecord';

const NOW = parseTokyoTime('06:00');
const record = { ...buildRecord('09:00'), monitor: true };

/** Returns the announcement after one recheck for each travel time. */
function applyRechecks(travelTimesMin: number[]): Announcement | null {
  return travelTimesMin.reduce<Announcement | null>(
    (announcement, minutes) =>
      updateAnnouncement(buildEstimatedPlan({ ...record, announcement }, { minutes }), NOW),
    null,
  );
}

describe('isInRecheckWindow for a departure at 08:00', () => {
  it.each([
    ['04:59', false],
    ['05:00', true],
    ['07:59', true],
    ['08:00', false],
  ])('at %s is %s', (time, expected) => {
    expect(isInRecheckWindow(parseTokyoTime('08:00'), parseTokyoTime(time))).toBe(expected);
  });
});

describe('isLookupOutdated', () => {
  const plan = buildPlan({ ...record, lastLookup: { at: NOW, hasFailed: false } });

  it.each([
    ['06:14', false],
    ['06:15', true],
  ])('at %s, after a lookup at 06:00, is %s', (time, expected) => {
    expect(isLookupOutdated(plan, parseTokyoTime(time))).toBe(expected);
  });

  it('is true before the first lookup', () => {
    expect(isLookupOutdated(buildPlan(record), NOW)).toBe(true);
  });

  it('is true after the clock is set back', () => {
    expect(isLookupOutdated(plan, parseTokyoTime('05:00'))).toBe(true);
  });
});

describe('updateAnnouncement', () => {
  it.each([
    ['the first estimate', [40]],
    ['a departure 4 minutes earlier', [40, 44]],
    ['a later departure', [40, 30]],
    ['congestion that has cleared', [40, 50, 40]],
  ])('has no alert after %s', (_description, travelTimesMin) => {
    expect(applyRechecks(travelTimesMin)?.alert).toBeNull();
  });

  it('alerts when the departure is 5 minutes earlier', () => {
    expect(applyRechecks([40, 45])?.alert).toEqual({ at: NOW, earlierMin: 5 });
  });

  it('adds up 4-minute shifts', () => {
    expect(applyRechecks([40, 44, 48])?.alert?.earlierMin).toBe(8);
  });

  it('measures a second alert from the first', () => {
    expect(applyRechecks([40, 50, 56])?.alert?.earlierMin).toBe(6);
  });

  it.each([
    ['buffer', { chosenBufferMin: 30 }],
    ['origin', { chosenOrigin: UENO }],
  ])('does not alert when the user changes the %s', (_field, changes) => {
    const plan = buildEstimatedPlan({ ...record, announcement: applyRechecks([20]), ...changes });

    expect(updateAnnouncement(plan, NOW)?.alert).toBeNull();
  });

  it('keeps the announced time while the plan has no estimate', () => {
    const plan = buildPlan({ ...record, announcement: applyRechecks([40]) });

    expect(updateAnnouncement(plan, NOW)?.leaveBy).toBe(parseTokyoTime('08:10'));
  });

  it('is null without monitoring', () => {
    expect(updateAnnouncement(buildEstimatedPlan({ ...record, monitor: false }), NOW)).toBeNull();
  });
});
