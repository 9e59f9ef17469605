import {
  createRuntimeWithMeeting,
  createSignedInRuntime,
  editEvent,
  findPlan,
  getLeaveBy,
  listPlans,
  moveEvent,
  YOKOHAMA,
} from '@tests/support/scheduleFixtures';
import { createTestRuntime, flushPromises } from '@tests/support/testRuntime';

describe('calendar refresh', () => {
  it('lists only the events of today and tomorrow', async () => {
    const app = await createSignedInRuntime();

    await app.addEvent('昨日', '2027-01-11T22:00');
    await app.addEvent('今日', '2027-01-12T09:00');
    await app.addEvent('明日', '2027-01-13T23:30');
    await app.addEvent('明後日', '2027-01-14T00:00');

    expect(listPlans(app).map(({ event }) => event.title)).toEqual(['今日', '明日']);
  });

  it("keeps the user's edits", async () => {
    const app = await createRuntimeWithMeeting();
    app.planController.setDestination(findPlan(app), { endpoint: YOKOHAMA });
    app.planController.setMode(findPlan(app), 'car');
    app.planController.setBuffer(findPlan(app), 25);
    app.monitorController.setMonitoring(findPlan(app).id, true);

    editEvent(app, '会議', { title: '定例会議' });
    await app.scheduleController.refreshSchedule();

    expect(findPlan(app, '定例会議')).toMatchObject({
      destination: { name: '横浜駅' },
      mode: 'car',
      bufferMin: 25,
      monitor: true,
    });
  });

  it('follows a moved event with its buffer', async () => {
    const app = await createRuntimeWithMeeting();
    app.planController.setBuffer(findPlan(app), 20);

    moveEvent(app, '会議', '2027-01-13T14:00');
    await app.scheduleController.refreshSchedule();

    expect(getLeaveBy(app)).toBe('13:00');
  });

  it('estimates a moved event for its new time in the hourly sync', async () => {
    const app = await createRuntimeWithMeeting();
    app.backend.travelMin = 30;

    moveEvent(app, '会議', '2027-01-13T14:00');
    await app.advanceTo('2027-01-12T21:00');

    expect(getLeaveBy(app)).toBe('13:20');
  });

  it('drops the chosen destination when the organiser changes the location', async () => {
    const app = await createRuntimeWithMeeting();
    app.planController.setDestination(findPlan(app), { endpoint: YOKOHAMA });

    editEvent(app, '会議', { locationText: '渋谷駅 南口' });
    await app.scheduleController.refreshSchedule();

    expect(findPlan(app).destination.name).toBe('渋谷駅');
  });

  it('removes the stored plan of a deleted event', async () => {
    const app = await createRuntimeWithMeeting();

    app.calendar.events = [];
    await app.scheduleController.refreshSchedule();

    expect(app.storage.listKeys().filter((key) => key.startsWith('plan/'))).toEqual([]);
  });

  it.each(['isCancelled', 'isDeclined'])('removes an event that turns %s', async (flag) => {
    const app = await createRuntimeWithMeeting();

    editEvent(app, '会議', { [flag]: true });
    await app.scheduleController.refreshSchedule();

    expect(listPlans(app)).toEqual([]);
  });

  it('writes no plan record for an unchanged calendar', async () => {
    const app = await createRuntimeWithMeeting();
    const setString = jest.spyOn(app.storage, 'setString');

    await app.scheduleController.recheckPlans([]);

    expect(setString.mock.calls.filter(([key]) => key.startsWith('plan/'))).toEqual([]);
  });
});

describe('calendar access', () => {
  it('reads the events as soon as the permission is granted', async () => {
    const app = await createTestRuntime({ isFreshInstall: true });
    app.settingsController.updateSettings({ isOnboardingComplete: true });
    await app.addEvent('会議', '2027-01-13T09:00');

    await app.permissionController.requestPermission('calendar');
    await flushPromises();

    expect(listPlans(app)).toHaveLength(1);
  });

  it('reads the events when onboarding ends with the permission granted', async () => {
    const app = await createTestRuntime({ isFreshInstall: true });
    await app.permissionController.requestPermission('calendar');
    await app.addEvent('会議', '2027-01-13T09:00');

    app.settingsController.updateSettings({ isOnboardingComplete: true });
    await flushPromises();

    expect(listPlans(app)).toHaveLength(1);
  });

  it('removes the events after the permission is revoked', async () => {
    const app = await createRuntimeWithMeeting();

    app.permissions.statuses.calendar = 'blocked';

    expect(listPlans(await app.relaunchApp())).toEqual([]);
  });

  it('hides the events of a deselected calendar', async () => {
    const app = await createRuntimeWithMeeting();
    await app.addEvent('歯医者', '2027-01-13T18:00', { calendarId: 'personal' });

    app.scheduleController.setCalendarSelected('work', false);
    await flushPromises();

    expect(listPlans(app).map(({ event }) => event.title)).toEqual(['歯医者']);
  });

  it('selects a new calendar without reselecting the others', async () => {
    const app = await createSignedInRuntime();
    app.scheduleController.setCalendarSelected('work', false);

    app.calendar.calendars.push({ calendarId: 'family', title: '家族', accountName: 'iCloud' });
    await app.scheduleController.refreshSchedule();

    expect(app.store.getState().calendarLinks.map((link) => link.selected)).toEqual([
      false,
      true,
      true,
    ]);
  });
});

describe('a calendar that cannot be read', () => {
  async function createRuntimeWithCalendarFailure() {
    const app = await createRuntimeWithMeeting();
    jest.spyOn(app.calendar, 'listEvents').mockRejectedValue(new Error('The provider is busy'));
    await app.scheduleController.refreshSchedule();
    return app;
  }

  it('keeps the cached plans', async () => {
    expect(getLeaveBy(await createRuntimeWithCalendarFailure())).toBe('08:10');
  });

  it('is reported until a read succeeds', async () => {
    const app = await createRuntimeWithCalendarFailure();
    expect(app.store.getState().hasCalendarFailure).toBe(true);

    app.calendar.listEvents.mockRestore();
    await app.scheduleController.refreshSchedule();

    expect(app.store.getState().hasCalendarFailure).toBe(false);
  });
});
