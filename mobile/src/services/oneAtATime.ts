/** Calls made while the task runs share one further run, which starts when the current one ends. */
export function oneAtATime<T>(task: () => Promise<T>): () => Promise<T> {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<T> | null = null;

  const start = () => {
    waiting = null;
    return task();
  };

  return () => {
    waiting ??= latest.then(start, start);
    latest = waiting;
    return waiting;
  };
}
