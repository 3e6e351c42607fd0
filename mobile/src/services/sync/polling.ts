const POLL_MS = 5000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Jitter keeps phones that lost the server together from all coming back together. */
export function delayAfter(failures: number, chance: number, isUrgent = false): number {
  if (failures === 0) return POLL_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** failures, isUrgent ? POLL_MS : LONGEST_RETRY_MS) * (0.5 + chance / 2);
}

/** Runs `sync` on demand, and again and again while the app is in front: sooner while it `isUrgent`. */
export function createPolling(
  sync: () => Promise<boolean>,
  isInFront: () => boolean,
  isUrgent: () => boolean,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function syncNow() {
    clearTimeout(timer);
    const startedAt = performance.now();
    failures = (await sync()) ? 0 : failures + 1;
    clearTimeout(timer);
    // A try that hung has done its waiting.
    const waited = failures > 0 ? performance.now() - startedAt : 0;
    if (isInFront())
      timer = setTimeout(() => void syncNow(), delayAfter(failures, Math.random(), isUrgent()) - waited);
  }

  return { syncNow, pause: () => clearTimeout(timer) };
}
