export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A failure does not block the queue. */
export function createTaskQueue(): TaskQueue {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
