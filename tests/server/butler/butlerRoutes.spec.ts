import { butlerPlanSchema, type ButlerPlan, type ButlerRequest } from '@contracts/butler';
import { startTestServer, type TestServer } from '@tests/support/testServer';
import {
  buildEvent,
  buildOuting,
  buildRequest,
  getDayTime,
  getPreviousDayTime,
} from './butlerFixtures';

const STRETCH_TEXT = '肩と首をゆっくり伸ばす';
const BATH_TEXT = 'ぬるめのお風呂にゆっくり浸かる';
const LIGHTS_OUT_TEXT = '明かりを消して布団に入る';
const events = [buildOuting('役員プレゼン', '10:00', '09:00')];

let server: TestServer;
let token: string;

beforeEach(async () => {
  server = await startTestServer({ now: getPreviousDayTime('20:00') });
  token = await signInWithTrial('premium@example.com');
});

afterEach(() => server.close());

async function signInWithTrial(email: string) {
  const sessionToken = await server.signIn(email);
  await server.sendRequest('POST', '/entitlement/trial', { token: sessionToken });
  return sessionToken;
}

function requestPlan(overrides: Partial<ButlerRequest> = {}) {
  return server.sendRequest('POST', '/butler/generate', { token, body: buildRequest(overrides) });
}

async function generatePlan(overrides: Partial<ButlerRequest> = {}) {
  return butlerPlanSchema.parse((await requestPlan(overrides)).body);
}

const listTexts = (plan: ButlerPlan) => plan.tasks.map((task) => task.text);
const findTask = (plan: ButlerPlan, text: string) => plan.tasks.find((task) => task.text === text);
const countTasks = () => server.database.prepare('SELECT COUNT(*) FROM butler_tasks').pluck().get();

function tickTask(plan: ButlerPlan, text: string, done = true) {
  return server.sendRequest('PATCH', `/butler/tasks/${findTask(plan, text)?.id}`, {
    token,
    body: { done },
  });
}

describe('POST /butler/generate', () => {
  it('returns the times of the plan', async () => {
    expect(await generatePlan({ events })).toMatchObject({
      bedtimeAt: '2027-01-12T14:00:00.000Z',
      wakeAt: '2027-01-12T22:00:00.000Z',
      leaveBy: '2027-01-13T00:00:00.000Z',
    });
  });

  it('refuses a free account', async () => {
    token = await server.signIn('free@example.com');

    expect(await requestPlan()).toMatchObject({ status: 403, body: { code: 'premium_required' } });
  });

  it('refuses an account whose trial has expired', async () => {
    server.setNow('2027-01-19T20:00:00+09:00');

    expect((await requestPlan({ date: '2027-01-20' })).status).toBe(403);
  });

  it.each<[string, Partial<ButlerRequest>]>([
    ['an unknown time zone', { timeZone: 'Asia/Edo' }],
    ['a past date', { date: '2027-01-11' }],
    ['201 events', { events: Array(201).fill(events[0]) }],
    ['a title of 201 characters', { events: [buildEvent('あ'.repeat(201), '10:00')] }],
    [
      'a departure years before its event',
      {
        events: [
          buildEvent('会議', '10:00', {
            departure: { leaveBy: '1970-01-01T00:00:00Z', mode: 'car' },
          }),
        ],
      },
    ],
  ])('rejects %s', async (_description, overrides) => {
    expect(await requestPlan(overrides)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  });

  it('accepts 200 events with titles of 200 characters', async () => {
    const largestEvents = Array(200).fill(buildOuting('会議'.repeat(100), '10:00', '09:00'));

    expect((await requestPlan({ events: largestEvents })).status).toBe(200);
  });

  it('returns the same plan for the same input', async () => {
    const firstPlan = await generatePlan({ events });
    server.setNow(getPreviousDayTime('20:30'));

    expect(await generatePlan({ events })).toEqual(firstPlan);
  });

  it('offers an alternative on regeneration', async () => {
    const firstTexts = listTexts(await generatePlan());
    const secondTexts = listTexts(await generatePlan({ isRegeneration: true }));

    expect(secondTexts.filter((text) => !firstTexts.includes(text))).toContain(BATH_TEXT);
  });

  it('keeps the regenerated tasks on a refresh', async () => {
    const regeneratedPlan = await generatePlan({ isRegeneration: true });

    expect(await generatePlan()).toEqual(regeneratedPlan);
  });
});

describe('PATCH /butler/tasks/:id', () => {
  it('answers 204', async () => {
    expect((await tickTask(await generatePlan(), STRETCH_TEXT)).status).toBe(204);
  });

  it("answers 404 for another account's task", async () => {
    const plan = await generatePlan();
    token = await signInWithTrial('other@example.com');

    expect((await tickTask(plan, STRETCH_TEXT)).status).toBe(404);
  });

  it('changes nothing but the tick', async () => {
    const plan = await generatePlan();
    await tickTask(plan, STRETCH_TEXT);

    expect((await generatePlan()).tasks).toEqual(
      plan.tasks.map((task) => ({ ...task, done: task.text === STRETCH_TEXT })),
    );
  });

  it('clears a tick', async () => {
    const plan = await generatePlan();
    await tickTask(plan, STRETCH_TEXT);
    await tickTask(plan, STRETCH_TEXT, false);

    expect(await generatePlan()).toEqual(plan);
  });

  it('keeps a ticked task through a regeneration', async () => {
    const plan = await generatePlan();
    await tickTask(plan, STRETCH_TEXT);

    const regeneratedPlan = await generatePlan({ isRegeneration: true });

    expect(regeneratedPlan.tasks).toContainEqual({ ...findTask(plan, STRETCH_TEXT), done: true });
  });

  it('clears the time of a ticked task that now falls in sleep', async () => {
    await tickTask(await generatePlan(), STRETCH_TEXT);

    const earlierPlan = await generatePlan({ wakeAt: getDayTime('05:00') });

    expect(findTask(earlierPlan, STRETCH_TEXT)).toMatchObject({ done: true, dueAt: null });
  });
});

describe('learning', () => {
  const PAST_DATES = ['2027-01-13', '2027-01-14', '2027-01-15'];

  async function tickDaily(text: string) {
    for (const date of PAST_DATES) await tickTask(await generatePlan({ date }), text);
  }

  async function listAlternativeTexts() {
    const texts: string[] = [];
    for (let count = 0; count < 4; count++) {
      texts.push(...listTexts(await generatePlan({ date: '2027-01-16', isRegeneration: true })));
    }
    return texts;
  }

  it('offers a ticked alternative first on the next day', async () => {
    await tickTask(await generatePlan({ isRegeneration: true }), BATH_TEXT);

    expect(listTexts(await generatePlan({ date: '2027-01-14' }))).toContain(BATH_TEXT);
  });

  it('drops a task that was skipped in three plans', async () => {
    await tickDaily(LIGHTS_OUT_TEXT);

    expect(await listAlternativeTexts()).not.toContain(STRETCH_TEXT);
  });

  it('keeps a required task that was skipped in three plans', async () => {
    await tickDaily(STRETCH_TEXT);

    expect(listTexts(await generatePlan({ date: '2027-01-16' }))).toContain(LIGHTS_OUT_TEXT);
  });

  it('moves on to other tasks for a user who never ticks', async () => {
    for (const date of PAST_DATES) await generatePlan({ date });

    expect(listTexts(await generatePlan({ date: '2027-01-16' }))).not.toContain(STRETCH_TEXT);
  });

  it('keeps every alternative for a user who never ticks', async () => {
    for (const date of PAST_DATES) await generatePlan({ date });

    expect(await listAlternativeTexts()).toContain(STRETCH_TEXT);
  });

  it("ignores another account's ticks", async () => {
    await tickDaily(LIGHTS_OUT_TEXT);
    token = await signInWithTrial('other@example.com');

    expect(listTexts(await generatePlan({ date: '2027-01-16' }))).toContain(STRETCH_TEXT);
  });
});

describe('stored data', () => {
  it('holds no event title', async () => {
    await generatePlan({ events });

    expect(server.database.serialize().includes('役員')).toBe(false);
  });

  it('is deleted with the account', async () => {
    await generatePlan();
    await server.sendRequest('DELETE', '/account', { token });

    expect(countTasks()).toBe(0);
  });

  it('is deleted 60 days after its date', async () => {
    await generatePlan();
    server.setNow('2027-03-15T20:00:00+09:00');
    token = await signInWithTrial('other@example.com');

    const newPlan = await generatePlan({ date: '2027-03-16' });

    expect(countTasks()).toBe(newPlan.tasks.length);
  });
});
