import { buildErrorResponse } from '@dev/backend.fake';
import {
  createSignedInRuntime,
  deferResponses,
  listRequestInputs,
} from '@tests/support/scheduleFixtures';
import { flushPromises } from '@tests/support/testRuntime';
import { FREE_ENTITLEMENT } from '~/domain/entitlement/entitlement';

const GENERATE_ROUTE = 'POST /butler/generate';
const TICK_ROUTE = 'PATCH /butler/tasks/task-1';
const PLAN_RESPONSE = {
  status: 200,
  data: {
    date: '2027-01-13',
    summary: '明日は雨です。',
    bedtimeAt: '2027-01-12T23:00:00+09:00',
    wakeAt: '2027-01-13T07:00:00+09:00',
    leaveBy: null,
    shortfallMin: 0,
    tasks: [
      {
        id: 'task-1',
        forDate: '2027-01-13',
        period: 'tonight',
        text: '傘を玄関に出す',
        note: '雨の予報です。',
        dueAt: '2027-01-12T22:00:00+09:00',
        durationMin: 5,
        done: false,
        createdAt: '2027-01-12T20:00:00+09:00',
      },
    ],
  },
};

async function createPremiumRuntime(options = {}) {
  const app = await createSignedInRuntime(options);
  await app.entitlementController.purchaseProduct('trial');
  app.backend.handlers[GENERATE_ROUTE] = () => PLAN_RESPONSE;
  return app;
}

async function createRuntimeWithPlan() {
  const app = await createPremiumRuntime();
  await generatePlan(app);
  return app;
}

function generatePlan(app) {
  return app.butlerController.generatePlan({ isRegeneration: false });
}

function isTaskDone(app) {
  return app.store.getState().butlerPlan.tasks[0].done;
}

describe('the request', () => {
  it.each([
    ['2027-01-13T03:59', '2027-01-13'],
    ['2027-01-13T04:00', '2027-01-14'],
  ])('at %s plans the morning of %s', async (now, expectedDate) => {
    const app = await createPremiumRuntime({ now });

    await generatePlan(app);

    expect(listRequestInputs(app, GENERATE_ROUTE)[0].date).toBe(expectedDate);
  });

  it('describes an event without its place or notes', async () => {
    const app = await createPremiumRuntime();
    await app.addEvent('会議', '2027-01-13T09:00', { notes: '社外秘' });

    await generatePlan(app);

    expect(listRequestInputs(app, GENERATE_ROUTE)[0].events).toEqual([
      {
        title: '会議',
        startAt: '2027-01-13T00:00:00.000Z',
        endAt: '2027-01-13T01:00:00.000Z',
        isAllDay: false,
        isOnline: false,
        departure: { leaveBy: '2027-01-12T23:10:00.000Z', mode: 'transit' },
      },
    ]);
  });

  it("takes the forecast for tomorrow's earliest departure", async () => {
    const app = await createPremiumRuntime();
    await app.addEvent('会食', '2027-01-12T21:30');
    await app.addEvent('会議', '2027-01-13T09:00');
    app.planController.setBuffer(await app.addEvent('試験', '2027-01-13T09:30'), 90);
    await flushPromises();

    await generatePlan(app);

    expect(listRequestInputs(app, 'GET /weather').at(-1).at).toBe('2027-01-12T22:20:00.000Z');
  });
});

describe('generatePlan', () => {
  it.each([
    ['a lost connection', () => Promise.reject(new Error('Network Error'))],
    ['a 500', () => buildErrorResponse('internal_error')],
    ['a malformed body', () => ({ status: 200, data: { tasks: null } })],
  ])('reports %s and keeps the stored plan', async (_, sendFailure) => {
    const app = await createRuntimeWithPlan();
    app.backend.handlers[GENERATE_ROUTE] = sendFailure;

    await generatePlan(app);

    expect(app.store.getState()).toMatchObject({
      butlerStatus: 'failed',
      butlerPlan: PLAN_RESPONSE.data,
    });
  });

  it('stays loading until the last of two generations ends', async () => {
    const app = await createPremiumRuntime();
    const responders = deferResponses(app, GENERATE_ROUTE);
    void generatePlan(app);
    void generatePlan(app);
    await flushPromises();

    await responders[0](PLAN_RESPONSE);

    expect(app.store.getState().butlerStatus).toBe('loading');
  });

  it('ends premium after a 403 for an expired purchase', async () => {
    const app = await createRuntimeWithPlan();
    app.billing.expirePurchase();
    app.backend.handlers[GENERATE_ROUTE] = () => buildErrorResponse('premium_required');

    await generatePlan(app);

    expect(app.store.getState()).toMatchObject({
      entitlement: { premium: false },
      butlerPlan: null,
    });
  });

  it('succeeds after a 403 when the server only lacked the receipt', async () => {
    const app = await createPremiumRuntime();
    app.backend.entitlement = FREE_ENTITLEMENT;
    app.backend.handlers[GENERATE_ROUTE] = () =>
      app.backend.entitlement.premium ? PLAN_RESPONSE : buildErrorResponse('premium_required');

    await generatePlan(app);

    expect(app.store.getState().butlerPlan).toEqual(PLAN_RESPONSE.data);
  });

  it('discards a plan that arrives after sign-out', async () => {
    const app = await createPremiumRuntime();
    const responders = deferResponses(app, GENERATE_ROUTE);
    void generatePlan(app);
    await flushPromises();
    await app.accountController.signOut();

    await responders[0](PLAN_RESPONSE);

    expect(app.store.getState()).toMatchObject({ butlerPlan: null, butlerStatus: 'idle' });
  });
});

describe('setTaskDone', () => {
  it('shows the tick before the server answers', async () => {
    const app = await createRuntimeWithPlan();
    deferResponses(app, TICK_ROUTE);

    void app.butlerController.setTaskDone('task-1', true);

    expect(isTaskDone(app)).toBe(true);
  });

  it('reverts a tick that the server does not store', async () => {
    const app = await createRuntimeWithPlan();
    app.network.setOnline(false);

    await expect(app.butlerController.setTaskDone('task-1', true)).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(isTaskDone(app)).toBe(false);
  });

  it("returns to the server's value when a tick and its undo both fail", async () => {
    const app = await createRuntimeWithPlan();
    app.network.setOnline(false);

    await Promise.allSettled(
      [true, false].map((done) => app.butlerController.setTaskDone('task-1', done)),
    );

    expect(isTaskDone(app)).toBe(false);
  });

  it('keeps an undo while the earlier tick is confirmed', async () => {
    const app = await createRuntimeWithPlan();
    const responders = deferResponses(app, TICK_ROUTE);
    void app.butlerController.setTaskDone('task-1', true);
    void app.butlerController.setTaskDone('task-1', false);
    await flushPromises();

    await responders[0]({ status: 204 });

    expect(isTaskDone(app)).toBe(false);
  });

  it('keeps a tick that is made during a regeneration', async () => {
    const app = await createRuntimeWithPlan();
    const responders = deferResponses(app, GENERATE_ROUTE);
    deferResponses(app, TICK_ROUTE);
    void generatePlan(app);
    void app.butlerController.setTaskDone('task-1', true);
    await flushPromises();

    await responders[0](PLAN_RESPONSE);

    expect(isTaskDone(app)).toBe(true);
  });
});
