import { buildCalendarEvent } from '@dev/calendar.fake';
import { createServerRuntime, SERVER_RUNTIME_NOW } from '@tests/support/serverRuntime';
import { formatTime, parseTime } from '@tests/support/testRuntime';
import { startTestServer } from '@tests/support/testServer';
import { DEFAULT_ALARM_SETTINGS } from '~/domain/alarm/alarm';

let server;
let app;

beforeEach(async () => {
  server = await startTestServer({ now: SERVER_RUNTIME_NOW });
  app = createServerRuntime(server);
  await app.signIn();
  await app.entitlementController.purchaseProduct('trial');
});

afterEach(() => server.close());

async function generatePlan({ isRegeneration = false } = {}) {
  await app.scheduleController.refreshSchedule();
  await app.butlerController.generatePlan({ isRegeneration });
  return app.store.getState().butlerPlan;
}

describe('the butler on the real server', () => {
  const startAt = parseTime('2027-01-13T09:00');

  it("plans between the app's alarm and departure", async () => {
    app.alarmController.addAlarm(DEFAULT_ALARM_SETTINGS);
    app.placeController.savePlace(null, { name: '本社', endpoint: null, ownTravelMin: 35 });
    app.calendar.events = [
      buildCalendarEvent({ title: 'プレゼン', startAt, locationText: '本社' }),
    ];

    const { wakeAt, leaveBy } = await generatePlan();

    expect([wakeAt, leaveBy].map((time) => formatTime(parseTime(time)))).toEqual([
      '2027-01-13T07:00',
      '2027-01-13T08:15',
    ]);
  });

  it('keeps a ticked task through a regeneration', async () => {
    const [task] = (await generatePlan()).tasks;
    await app.butlerController.setTaskDone(task.id, true);

    const { tasks } = await generatePlan({ isRegeneration: true });

    expect(tasks.filter(({ done }) => done).map(({ text }) => text)).toEqual([task.text]);
  });

  it('accepts a calendar above the limits for event count and title length', async () => {
    app.calendar.events = Array.from({ length: 250 }, (_, index) =>
      buildCalendarEvent({ title: `${index}${'会議🍻'.repeat(100)}`, startAt }),
    );

    expect((await generatePlan())?.date).toBe('2027-01-13');
  });
});
