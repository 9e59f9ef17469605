import {
  createRuntimeWithMeeting,
  createSignedInRuntime,
  findPlan,
  getLeaveBy,
  listRequestInputs,
  YOKOHAMA,
} from '@tests/support/scheduleFixtures';
import { createTestRuntime, flushPromises, parseTime } from '@tests/support/testRuntime';
import { StorageError } from '~/state/recordStore';

describe('an edit of a plan', () => {
  it.each([
    ['setMode', 'car', { mode: 'car' }],
    ['setOrigin', YOKOHAMA, { origin: { lat: 35.4658 } }],
    ['setDestination', { endpoint: YOKOHAMA }, { destination: { lat: 35.4658 } }],
    ['setBuffer', 90, { arrivalTime: '2027-01-12T22:30:00.000Z' }],
  ])('with %s requests a new estimate', async (methodName, value, expectedInput) => {
    const app = await createRuntimeWithMeeting();

    app.planController[methodName](findPlan(app), value);
    await flushPromises();

    expect(listRequestInputs(app, 'POST /travel').at(-1)).toMatchObject(expectedInput);
  });

  it('with a new default buffer requests a new estimate', async () => {
    const app = await createRuntimeWithMeeting();
    app.backend.travelMin = 30;

    app.settingsController.updateSettings({ defaultBufferMin: 60 });
    await flushPromises();

    expect(getLeaveBy(app)).toBe('07:30');
  });

  it('adds the minutes on foot from a chosen station', async () => {
    const app = await createRuntimeWithMeeting();

    app.planController.setDestination(findPlan(app), { endpoint: { ...YOKOHAMA, walkMin: 7 } });
    await flushPromises();

    expect(getLeaveBy(app)).toBe('08:03');
  });

  it.each([-5, 7.5, 121, NaN])('refuses a buffer of %s minutes', async (bufferMin) => {
    const app = await createRuntimeWithMeeting();

    expect(() => app.planController.setBuffer(findPlan(app), bufferMin)).toThrow();
    expect(findPlan(app).bufferMin).toBe(10);
  });

  it('changes nothing when the storage is full', async () => {
    const app = await createRuntimeWithMeeting();
    app.storage.isFull = true;

    expect(() => app.planController.setMode(findPlan(app), 'car')).toThrow(StorageError);
    expect(findPlan(app).mode).toBe('transit');
  });
});

describe('the next occurrence of a series', () => {
  async function createNextWeekPlan() {
    const app = await createRuntimeWithMeeting();
    app.planController.setDestination(findPlan(app), { endpoint: YOKOHAMA });
    app.planController.setMode(findPlan(app), 'car');
    app.planController.setBuffer(findPlan(app), 30);
    app.monitorController.setMonitoring(findPlan(app).id, true);
    app.clock.setNow(parseTime('2027-01-19T20:00'));
    return app.addEvent('会議', '2027-01-20T09:00');
  }

  it('inherits the place and the mode', async () => {
    expect(await createNextWeekPlan()).toMatchObject({
      destination: { name: '横浜駅' },
      mode: 'car',
    });
  });

  it('inherits neither the buffer nor monitoring', async () => {
    expect(await createNextWeekPlan()).toMatchObject({ bufferMin: 10, monitor: false });
  });
});

describe('another event with the same location text', () => {
  async function addEventAfterChoice(app, locationText) {
    const plan = await app.addEvent('会議', '2027-01-13T09:00', { locationText });
    app.planController.setDestination(plan, { endpoint: YOKOHAMA });
    return app.addEvent('面談', '2027-01-13T16:00', { locationText });
  }

  it('takes the choice for a text that the server does not know', async () => {
    const app = await createSignedInRuntime();
    app.backend.places = { places: [], isConfident: false };

    expect((await addEventAfterChoice(app, 'A社')).destination.name).toBe('横浜駅');
  });

  it('takes a choice that was made while signed out', async () => {
    const app = await createTestRuntime();

    expect((await addEventAfterChoice(app, 'A社')).destination?.name).toBe('横浜駅');
  });

  it('keeps its own place when the text is precise', async () => {
    const app = await createSignedInRuntime();

    expect((await addEventAfterChoice(app, '渋谷駅')).destination.name).toBe('渋谷駅');
  });

  it('stays without a place when the text is empty', async () => {
    const app = await createSignedInRuntime();

    expect((await addEventAfterChoice(app, '')).destination).toBeNull();
  });
});
