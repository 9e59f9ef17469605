import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from '~/services/platform/backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const error = new Error('unavailable');

function dispatchTask() {
  return jest.mocked(defineTask).mock.calls[0][1]();
}

beforeEach(() => jest.clearAllMocks());

it('defines the task synchronously', () => {
  registerBackgroundTask(jest.fn(), jest.fn());

  expect(defineTask).toHaveBeenCalledWith('refresh-every-15-min', expect.any(Function));
});

it('registers the task at an interval of 15 minutes', () => {
  registerBackgroundTask(jest.fn(), jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith('refresh-every-15-min', { minimumInterval: 15 });
});

it('reports success when runTask resolves', async () => {
  registerBackgroundTask(async () => undefined, jest.fn());

  expect(await dispatchTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when runTask rejects', async () => {
  registerBackgroundTask(() => Promise.reject(error), jest.fn());

  expect(await dispatchTask()).toBe(BackgroundTaskResult.Failed);
});

it('logs a failed registration', async () => {
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(error);

  const message = await new Promise((resolve) => registerBackgroundTask(jest.fn(), resolve));

  expect(message).toBe('Failed to register background task refresh-every-15-min');
});
