import {
  createRuntimeWithMeeting,
  findPlan,
  listDeliveries,
} from '@tests/support/scheduleFixtures';

const NOW = '2027-01-13T07:30';

function listReminders(app) {
  return listDeliveries(app, /出発の時間です/);
}

describe('the departure reminder', () => {
  it('reaches a free user 10 minutes before the departure, with the app killed', async () => {
    const app = await createRuntimeWithMeeting({ now: NOW });

    app.killApp();
    await app.advanceTo('2027-01-13T08:15');

    expect(listReminders(app)).toEqual([
      {
        at: '2027-01-13T08:00',
        title: 'あと10分で出発の時間です',
        body: '「会議」には 08:10 までに出発してください。',
      },
    ]);
  });

  it('follows a new departure time', async () => {
    const app = await createRuntimeWithMeeting({ now: NOW });

    app.backend.weatherCode = 'snow';
    await app.scheduleController.refreshSchedule();
    await app.advanceTo('2027-01-13T08:15');

    expect(listReminders(app)).toMatchObject([{ at: '2027-01-13T07:45' }]);
  });

  it('is replaced by an alert when a 4-minute shift moves it into the past', async () => {
    const app = await createRuntimeWithMeeting({ now: '2027-01-13T07:43' });
    app.monitorController.setMonitoring(findPlan(app).id, true);

    app.backend.trafficDelayMin = 4;
    await app.advanceTo('2027-01-13T08:15');

    expect(app.notifier.deliveries).toMatchObject([{ title: '出発が4分早まりました' }]);
  });

  it('is cancelled by the switch in Settings', async () => {
    const app = await createRuntimeWithMeeting({ now: NOW });

    app.settingsController.updateSettings({ departureReminder: false });
    await app.advanceTo('2027-01-13T08:15');

    expect(listReminders(app)).toEqual([]);
  });

  it('is cancelled when the event is deleted', async () => {
    const app = await createRuntimeWithMeeting({ now: NOW });

    app.calendar.events = [];
    await app.scheduleController.refreshSchedule();
    await app.advanceTo('2027-01-13T08:15');

    expect(listReminders(app)).toEqual([]);
  });
});
