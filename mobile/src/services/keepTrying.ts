const RETRY_MS = 2000;

/** Runs `task` until it succeeds, for a script that a browser may fail to fetch. Returns how to stop. */
export function keepTrying(task: () => Promise<unknown>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const attempt = () => void task().catch(() => (timer = setTimeout(attempt, RETRY_MS)));
  attempt();
  return () => clearTimeout(timer);
}
