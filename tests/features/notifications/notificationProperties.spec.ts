import { TZDate } from '@date-fns/tz';
import { MINUTE_MS } from '~/domain/time/units';
import { assertAfterEachCommand, listNextRings, ringsOnDate } from './alarmModel';

function listPendingBackups(app) {
  return app.notifier
    .listPendingNotifications()
    .filter(({ options }) => options.kind === 'alarm')
    .map(({ id, at }) => ({ alarmId: id.split('/')[2], at: at.getTime() }));
}

/** A backup lies at most three minutes after the target of its ring. */
function belongsToRing({ alarmId, at }, alarms, timeZone) {
  const alarm = alarms.find(({ id }) => id === alarmId);
  return [0, 1, 2, 3].some((offsetMin) => {
    const [date, time] = new TZDate(at - offsetMin * MINUTE_MS, timeZone).toISOString().split('T');
    return alarm && time.startsWith(alarm.targetTime) && ringsOnDate(alarm, date);
  });
}

it('keeps a backup for the next occurrence of every enabled alarm', () =>
  assertAfterEachCommand(1, (app, alarms) => {
    const expected = listNextRings(alarms, app.clock).map(({ alarm, targetAt }) => ({
      alarmId: alarm.id,
      at: targetAt,
    }));

    expect(listPendingBackups(app)).toEqual(expect.arrayContaining(expected));
  }));

it('keeps no backup for a disabled, deleted, skipped, holiday or dismissed occurrence', () =>
  assertAfterEachCommand(2, (app, alarms) => {
    const backups = listPendingBackups(app);

    expect(backups.filter((backup) => !belongsToRing(backup, alarms, app.clock.timeZone))).toEqual(
      [],
    );
  }));

it('keeps at most 60 notifications pending', () =>
  assertAfterEachCommand(3, (app) => {
    expect(app.notifier.listPendingNotifications().length).toBeLessThanOrEqual(60);
  }));
