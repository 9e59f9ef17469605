import { createTestRuntime, formatTime } from '@tests/support/testRuntime';
import { StorageError } from '~/state/recordStore';

it('keeps a setting across a relaunch', async () => {
  const app = await createTestRuntime();

  app.settingsController.updateSettings({ sleepGoalMin: 420 });
  const { store } = await app.relaunchApp();

  expect(store.getState().settings.sleepGoalMin).toBe(420);
});

it('rejects a value outside its range', async () => {
  const { settingsController, store } = await createTestRuntime();

  expect(() => settingsController.updateSettings({ sleepGoalMin: 0 })).toThrow('sleepGoalMin');
  expect(store.getState().settings.sleepGoalMin).toBe(480);
});

it('rejects a setting that cannot be stored', async () => {
  const { settingsController, storage, store } = await createTestRuntime();
  storage.isFull = true;

  expect(() => settingsController.updateSettings({ keepClips: true })).toThrow(StorageError);
  expect(store.getState().settings.keepClips).toBe(false);
});

it('stores when the disclaimer was accepted', async () => {
  const { settingsController, store } = await createTestRuntime({ isFreshInstall: true });

  settingsController.acceptDisclaimer();

  expect(formatTime(store.getState().settings.disclaimerAcceptedAt)).toBe('2027-01-12T20:00');
});

it('stores how many quarantined records the user has acknowledged', async () => {
  const app = await createTestRuntime();
  app.storage.setString('commute', '{');
  const { settingsController, store } = await app.relaunchApp();

  settingsController.acknowledgeQuarantinedRecords();

  expect(store.getState().acknowledgedQuarantineCount).toBe(1);
});
