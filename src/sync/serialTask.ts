/**
 * Returns a function that schedules `task`. Runs never overlap, and the calls made during one run
 * share the next. A call resolves with the result of a run that started after it.
 */
export function createSerialTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  const startRun = (): Promise<Result> => {
    queuedRun = null;
    return task();
  };

  return () => {
    queuedRun ??= lastRun.then(startRun, startRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
