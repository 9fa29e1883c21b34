/**
 * Returns a function that runs `task` without overlapping runs. Calls made during a run share one
 * further run. A failure goes to `onError`, so the returned promise always resolves.
 */
export function createSerialTask(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return () => {
    if (isRunQueued) return lastRun;
    isRunQueued = true;
    lastRun = lastRun.then(() => {
      isRunQueued = false;
      return task().catch(onError);
    });
    return lastRun;
  };
}
