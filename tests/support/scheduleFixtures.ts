import { getPlanState, getUnresolvedReason } from '~/domain/departure/planState';
import { selectEventPlans, selectServerAccess } from '~/state/selectors';
import { createTestRuntime, flushPromises, formatTime, parseTime } from './testRuntime';

export const YOKOHAMA = {
  name: '横浜駅',
  address: '神奈川県横浜市',
  lat: 35.4658,
  lon: 139.6223,
  precision: 'station',
  walkMin: 0,
};

export async function createSignedInRuntime(options = {}) {
  const app = await createTestRuntime(options);
  app.billing.hasResponseDelay = false;
  await app.signInWithHome();
  return app;
}

/** The event 会議 is on Wednesday at 09:00. Its 40 minutes of travel and 10 of buffer give 08:10. */
export async function createRuntimeWithMeeting(options = {}) {
  const app = await createSignedInRuntime(options);
  await app.addEvent('会議', '2027-01-13T09:00');
  return app;
}

export function listPlans(app) {
  return selectEventPlans(app.store.getState());
}

export function findPlan(app, title = '会議') {
  return listPlans(app).find(({ event }) => event.title === title);
}

/** Returns HH:MM in Japan time, or null without a departure. */
export function getLeaveBy(app, title = '会議') {
  const { departure } = findPlan(app, title);
  return departure && formatTime(departure.leaveBy).slice(11);
}

/** Returns the plan's state or, for an unresolved plan, the reason. */
export function getPlanStatus(app, title = '会議') {
  const plan = findPlan(app, title);
  const serverAccess = selectServerAccess(app.store.getState());
  const state = getPlanState(plan, serverAccess);
  return state === 'unresolved' ? getUnresolvedReason(plan, serverAccess) : state;
}

export function editEvent(app, title, changes) {
  app.calendar.events = app.calendar.events.map((event) =>
    event.title === title ? { ...event, ...changes } : event,
  );
}

export function moveEvent(app, title, startTime) {
  const { startAt, endAt } = app.calendar.events.find((event) => event.title === title);
  const shiftMs = parseTime(startTime) - startAt;
  editEvent(app, title, { startAt: startAt + shiftMs, endAt: endAt + shiftMs });
}

/** Adds the events 予定1, 予定2 and so on, hourly from 10:00, and returns their plan IDs. */
export async function addHourlyEvents(app, eventCount, date = '2027-01-13') {
  const planIds = [];
  for (let index = 0; index < eventCount; index++)
    planIds.push((await app.addEvent(`予定${index + 1}`, `${date}T${10 + index}:00`)).id);
  return planIds;
}

export function listMonitoredTitles(app) {
  return listPlans(app)
    .filter((plan) => plan.monitor)
    .map(({ event }) => event.title);
}

/** Returns the body or query of each request to `route`. */
export function listRequestInputs(app, route) {
  return app.backend.requests
    .filter((request) => request.route === route)
    .map(({ input }) => input);
}

/** Leaves requests to `route` unanswered. The returned array gains one function per request that answers it. */
export function deferResponses(app, route) {
  const responders = [];
  app.backend.handlers[route] = () =>
    new Promise((resolve) =>
      responders.push((response) => {
        resolve(response);
        return flushPromises();
      }),
    );
  return responders;
}

/** Starts a refresh without waiting for its responses. */
export function startRefresh(app) {
  void app.scheduleController.refreshSchedule();
  return flushPromises();
}

export function listDeliveries(app, titlePattern) {
  return app.notifier.deliveries
    .filter(({ title }) => titlePattern.test(title))
    .map(({ at, title, body }) => ({ at: formatTime(at), title, body }));
}

export function listAlerts(app) {
  return listDeliveries(app, /早まりました/);
}
