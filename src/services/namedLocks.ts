import type { TabCoordinator } from './syncServices.types';

/** Returns a function that runs the tasks of each lock name one at a time, within this process. */
export function createNamedLocks(): TabCoordinator['runExclusive'] {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (lockName, task) => {
    const result = (lastTasks.get(lockName) ?? Promise.resolve()).then(task, task);
    lastTasks.set(lockName, result);
    return result;
  };
}
