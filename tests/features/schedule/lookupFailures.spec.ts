import { buildErrorResponse, buildTravelResponse } from '@dev/backend.fake';
import {
  addHourlyEvents,
  createRuntimeWithMeeting,
  createSignedInRuntime,
  deferResponses,
  findPlan,
  getLeaveBy,
  getPlanStatus,
  listPlans,
  startRefresh,
} from '@tests/support/scheduleFixtures';
import { flushPromises } from '@tests/support/testRuntime';

const FAILURES = [
  ['a timeout', () => Promise.reject(new Error('timeout of 8000ms exceeded'))],
  ['a 500', () => buildErrorResponse('internal_error')],
  ['a 429', () => buildErrorResponse('rate_limited')],
  ['a 401', () => buildErrorResponse('unauthorized')],
  ['a malformed body', () => ({ status: 200, data: { minutes: 'forty' } })],
];

describe.each(FAILURES)('after %s from POST /travel', (_, sendFailure) => {
  it('keeps the cached departure as stale', async () => {
    const app = await createRuntimeWithMeeting();
    app.backend.handlers['POST /travel'] = sendFailure;

    await app.scheduleController.refreshSchedule();

    expect([getLeaveBy(app), getPlanStatus(app)]).toEqual(['08:10', 'stale']);
  });

  it("keeps the user's edit across a relaunch", async () => {
    const app = await createRuntimeWithMeeting();
    app.backend.handlers['POST /travel'] = sendFailure;

    app.planController.setBuffer(findPlan(app), 30);
    await flushPromises();

    expect(getLeaveBy(await app.relaunchApp())).toBe('07:50');
  });
});

describe('a failed lookup', () => {
  it('is repeated in the next hourly sync', async () => {
    const app = await createRuntimeWithMeeting();
    app.backend.handlers['POST /travel'] = () => buildErrorResponse('internal_error');
    await app.scheduleController.refreshSchedule();

    app.backend.handlers['POST /travel'] = () => buildTravelResponse(45);
    await app.advanceTo('2027-01-12T21:00');

    expect([getLeaveBy(app), getPlanStatus(app)]).toEqual(['08:05', 'planned']);
  });

  it('logs a server error once for all plans', async () => {
    const app = await createSignedInRuntime();
    await addHourlyEvents(app, 3);
    app.backend.handlers['POST /travel'] = () => buildErrorResponse('internal_error');

    await app.scheduleController.refreshSchedule();

    expect(app.loggedErrors.map(({ message }) => message)).toEqual(['Failed to look up a plan']);
  });

  it('of one place leaves the other plans current', async () => {
    const app = await createRuntimeWithMeeting();
    app.backend.handlers['GET /places'] = () => Promise.reject(new Error('timeout exceeded'));

    await app.addEvent('会食', '2027-01-13T19:00');

    expect([getPlanStatus(app), getPlanStatus(app, '会食')]).toEqual(['planned', 'unreachable']);
  });

  it('of the forecast combines the new travel time with the cached weather', async () => {
    const app = await createSignedInRuntime();
    app.backend.weatherCode = 'snow';
    await app.addEvent('会議', '2027-01-13T09:00');
    app.backend.handlers['GET /weather'] = () => buildErrorResponse('internal_error');

    app.backend.trafficDelayMin = 20;
    await app.scheduleController.refreshSchedule();

    expect([getLeaveBy(app), getPlanStatus(app)]).toEqual(['07:35', 'stale']);
  });
});

describe('offline', () => {
  it('a launch shows the cached plan as stale', async () => {
    const app = await createRuntimeWithMeeting();
    app.network.setOnline(false);

    const relaunchedApp = await app.relaunchApp();

    expect([getLeaveBy(relaunchedApp), getPlanStatus(relaunchedApp)]).toEqual(['08:10', 'stale']);
  });

  it('a return to the previous mode restores the cached departure', async () => {
    const app = await createRuntimeWithMeeting();
    app.network.setOnline(false);
    app.planController.setMode(findPlan(app), 'car');
    await flushPromises();

    app.planController.setMode(findPlan(app), 'transit');

    expect(getLeaveBy(app)).toBe('08:10');
  });

  it('an edit gets its estimate when the connection returns', async () => {
    const app = await createRuntimeWithMeeting();
    app.network.setOnline(false);
    app.planController.setMode(findPlan(app), 'car');
    await flushPromises();

    app.backend.travelMin = 25;
    app.network.setOnline(true);
    await flushPromises();

    expect([getLeaveBy(app), getPlanStatus(app)]).toEqual(['08:25', 'planned']);
  });
});

describe('a late response', () => {
  async function createRuntimeWithPendingRefresh() {
    const app = await createRuntimeWithMeeting();
    const responders = deferResponses(app, 'POST /travel');
    await startRefresh(app);
    return { app, responders };
  }

  it.each([
    ['estimate', buildTravelResponse(30)],
    ['failure', buildErrorResponse('internal_error')],
  ])('with an older %s does not replace a newer estimate', async (_, olderResponse) => {
    const { app, responders } = await createRuntimeWithPendingRefresh();
    await startRefresh(app);

    await responders[1](buildTravelResponse(60));
    await responders[0](olderResponse);

    expect([getLeaveBy(app), getPlanStatus(app)]).toEqual(['07:50', 'planned']);
  });

  it('is used while the newer request is still unanswered', async () => {
    const { app, responders } = await createRuntimeWithPendingRefresh();
    await startRefresh(app);

    await responders[0](buildTravelResponse(60));

    expect(getLeaveBy(app)).toBe('07:50');
  });

  it('keeps the edits that were made while it was in flight', async () => {
    const { app, responders } = await createRuntimeWithPendingRefresh();
    app.planController.setBuffer(findPlan(app), 30);
    app.monitorController.setMonitoring(findPlan(app).id, true);

    await responders[0](buildTravelResponse(60));

    expect(findPlan(app)).toMatchObject({ bufferMin: 30, monitor: true });
  });

  it('for a mode that the user has left again keeps the cached departure', async () => {
    const app = await createRuntimeWithMeeting();
    const responders = deferResponses(app, 'POST /travel');
    app.planController.setMode(findPlan(app), 'car');
    await flushPromises();
    app.planController.setMode(findPlan(app), 'transit');

    await responders[0](buildTravelResponse(25));

    expect([getLeaveBy(app), getPlanStatus(app)]).toEqual(['08:10', 'planned']);
  });

  it('does not restore the plan of a deleted event', async () => {
    const { app, responders } = await createRuntimeWithPendingRefresh();
    app.calendar.events = [];
    await app.scheduleController.refreshSchedule();

    await responders[0](buildTravelResponse(60));

    expect(listPlans(app)).toEqual([]);
  });
});
