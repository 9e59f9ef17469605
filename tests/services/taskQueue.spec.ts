import { setImmediate } from 'node:timers/promises';
import { createTaskQueue } from '~/services/taskQueue';

it('starts a task only after the previous one has settled', async () => {
  const enqueueTask = createTaskQueue();
  const finishedTasks = [];

  void enqueueTask(() => setImmediate().then(() => finishedTasks.push('first')));
  await enqueueTask(async () => finishedTasks.push('second'));

  expect(finishedTasks).toEqual(['first', 'second']);
});

it('rejects only the result of a failed task', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('The task failed'))),
    enqueueTask(async () => 2),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
});
