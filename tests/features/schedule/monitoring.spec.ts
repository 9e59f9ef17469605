import { buildErrorResponse, buildTravelResponse } from '@dev/backend.fake';
import {
  createRuntimeWithMeeting,
  deferResponses,
  editEvent,
  findPlan,
  getLeaveBy,
  getPlanStatus,
  listAlerts,
  moveEvent,
  YOKOHAMA,
} from '@tests/support/scheduleFixtures';
import { flushPromises, formatTime } from '@tests/support/testRuntime';

async function createMonitoringRuntime(now = '2027-01-13T06:00') {
  const app = await createRuntimeWithMeeting({ now });
  app.monitorController.setMonitoring(findPlan(app).id, true);
  await flushPromises();
  return app;
}

function recordRecheckTimes(app, response = buildTravelResponse(40)) {
  const times = [];
  app.backend.handlers['POST /travel'] = () => {
    times.push(formatTime(app.clock.getNow()).slice(11));
    return response;
  };
  return times;
}

describe('rechecks', () => {
  it('run every 15 minutes from 3 hours before the departure', async () => {
    const app = await createMonitoringRuntime('2027-01-13T04:30');
    const times = recordRecheckTimes(app);

    await app.advanceTo('2027-01-13T06:15');

    expect(times).toEqual(['05:10', '05:25', '05:40', '05:55', '06:10']);
  });

  it('end at the departure', async () => {
    const app = await createMonitoringRuntime('2027-01-13T07:45');
    const times = recordRecheckTimes(app);

    await app.advanceTo('2027-01-13T08:45');

    expect(times).toEqual(['08:00']);
  });

  it('keep their interval while the server fails', async () => {
    const app = await createMonitoringRuntime();
    const times = recordRecheckTimes(app, buildErrorResponse('internal_error'));

    await app.advanceTo('2027-01-13T06:50');

    expect(times).toEqual(['06:15', '06:30', '06:45']);
  });

  it('stop when monitoring is switched off', async () => {
    const app = await createMonitoringRuntime();
    const times = recordRecheckTimes(app);

    app.monitorController.setMonitoring(findPlan(app).id, false);
    await app.advanceTo('2027-01-13T07:05');

    expect(times).toEqual([]);
  });

  it('continue during a sleep session on a phone whose timers have stopped', async () => {
    const app = await createMonitoringRuntime();
    const times = recordRecheckTimes(app);
    app.sessionController.startSession();
    await flushPromises();

    app.lifecycle.setState('background');
    app.clock.areTimersRunning = false;
    await app.advanceTo('2027-01-13T06:35');

    expect(times).toEqual(['06:15', '06:30']);
  });

  it.each([
    ['the user is signed out', (app) => app.accountController.signOut()],
    ['the event has no location', (app) => editEvent(app, '会議', { locationText: '' })],
  ])('do not poll the calendar when %s', async (_, preventLookup) => {
    const app = await createMonitoringRuntime();
    await preventLookup(app);
    await app.scheduleController.refreshSchedule();
    const listEvents = jest.spyOn(app.calendar, 'listEvents');

    await app.advanceTo('2027-01-13T06:30');

    expect(listEvents).not.toHaveBeenCalled();
  });
});

describe('an alert', () => {
  it('is sent once for lasting congestion', async () => {
    const app = await createMonitoringRuntime();

    app.backend.trafficDelayMin = 20;
    await app.advanceTo('2027-01-13T07:10');

    expect(listAlerts(app)).toEqual([
      {
        at: '2027-01-13T06:15',
        title: '出発が20分早まりました',
        body: '「会議」には 07:50 までに出発してください。',
      },
    ]);
  });

  it.each([
    [4, 'planned'],
    [5, 'alerted'],
  ])('after a shift of %s minutes leaves the plan %s', async (delayMin, expectedState) => {
    const app = await createMonitoringRuntime();

    app.backend.trafficDelayMin = delayMin;
    await app.advanceTo('2027-01-13T06:15');

    expect(getPlanStatus(app)).toBe(expectedState);
  });

  it('is sent when three 4-minute shifts add up', async () => {
    const app = await createMonitoringRuntime();

    for (const time of ['06:15', '06:30', '06:45']) {
      app.backend.trafficDelayMin += 4;
      await app.advanceTo(`2027-01-13T${time}`);
    }

    expect(listAlerts(app)).toMatchObject([
      { at: '2027-01-13T06:30', title: '出発が8分早まりました' },
    ]);
  });

  it('is not repeated after a relaunch', async () => {
    const app = await createMonitoringRuntime();
    app.backend.trafficDelayMin = 20;
    await app.advanceTo('2027-01-13T06:20');

    await app.relaunchApp();

    expect(listAlerts(app)).toHaveLength(1);
  });

  it('is not repeated after the user tries another mode and returns', async () => {
    const app = await createMonitoringRuntime();
    app.backend.trafficDelayMin = 20;
    await app.advanceTo('2027-01-13T06:20');
    deferResponses(app, 'POST /travel');

    for (const mode of ['car', 'transit']) {
      app.planController.setMode(findPlan(app), mode);
      await flushPromises();
    }

    expect(listAlerts(app)).toHaveLength(1);
  });

  it.each([
    ['mode', (app) => app.planController.setMode(findPlan(app), 'walk')],
    ['buffer', (app) => app.planController.setBuffer(findPlan(app), 40)],
    ['origin', (app) => app.planController.setOrigin(findPlan(app), YOKOHAMA)],
    ['home', (app) => app.settingsController.updateSettings({ home: YOKOHAMA })],
  ])("is not sent for the user's own change of %s", async (_, applyEdit) => {
    const app = await createMonitoringRuntime();
    app.backend.handlers['POST /travel'] = ({ mode, origin }) =>
      buildTravelResponse(mode === 'walk' || origin.lat === YOKOHAMA.lat ? 70 : 40);

    applyEdit(app);
    await app.advanceTo('2027-01-13T06:20');

    expect([getLeaveBy(app), listAlerts(app)]).toEqual(['07:40', []]);
  });

  it('is sent when the organiser moves the event earlier', async () => {
    const app = await createMonitoringRuntime();

    moveEvent(app, '会議', '2027-01-13T08:30');
    await app.advanceTo('2027-01-13T06:15');

    expect(listAlerts(app)).toMatchObject([{ title: '出発が30分早まりました' }]);
  });

  it('is sent when the organiser moves the event to a more distant place', async () => {
    const app = await createMonitoringRuntime();
    app.backend.places = { places: [YOKOHAMA], isConfident: true };
    app.backend.travelMin = 65;

    editEvent(app, '会議', { locationText: '横浜駅' });
    await app.advanceTo('2027-01-13T06:45');

    expect(listAlerts(app)).toMatchObject([{ title: '出発が25分早まりました' }]);
  });
});
