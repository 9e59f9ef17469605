import { setLifecycleState } from '@tests/support/nightFixtures';
import { createTestRuntime } from '@tests/support/testRuntime';

it.each([
  ['granted', true],
  ['blocked', false],
])('stores the answer %s and resolves with %s', async (promptAnswer, expectedResult) => {
  const app = await createTestRuntime({ isFreshInstall: true });
  app.permissions.promptAnswer = promptAnswer;

  expect(await app.permissionController.requestPermission('microphone')).toBe(expectedResult);
  expect(app.store.getState().permissions.microphone).toBe(promptAnswer);
});

it('opens the system settings for a blocked permission', async () => {
  const app = await createTestRuntime();
  app.permissions.statuses.microphone = 'blocked';
  await app.permissionController.refreshPermissions();

  await app.permissionController.requestPermission('microphone');

  expect(app.permissions.systemSettingsOpenCount).toBe(1);
});

it('notices a revoked permission on the return to the foreground', async () => {
  const app = await createTestRuntime();
  await setLifecycleState(app, 'background');
  app.permissions.statuses.notifications = 'blocked';

  await setLifecycleState(app, 'active');

  expect(app.store.getState().permissions.notifications).toBe('blocked');
});
