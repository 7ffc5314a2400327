// Runs asynchronous tasks one at a time, in the order in which they were added.
import { ignoreFailure } from './errors';

/** Returns `enqueueTask(task)`, which settles as `task` does. A failure does not stop later tasks. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = ignoreFailure(result);
    return result;
  };
}
