import { createTestRuntime, formatTime } from '@tests/support/testRuntime';

it('rings in the first restless minute of the wake window', async () => {
  const app = await createTestRuntime({ now: '2027-01-12T23:00' });
  await app.addAlarm();
  app.sessionController.startSession();
  await app.advanceTo('2027-01-13T06:40');
  await app.playScene('quiet');

  await app.playScene('restless');

  expect(formatTime(app.store.getState().session.wokeAt)).toBe('2027-01-13T06:41');
});
