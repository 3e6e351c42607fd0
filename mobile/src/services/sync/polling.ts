const POLL_MS = 5000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Jitter keeps phones that lost the server together from all coming back together. */
export const delayAfter = (failures: number, chance: number): number =>
  failures === 0 ? POLL_MS : Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + chance / 2);

/** Runs `sync` on demand, and again and again while the app is in front. */
export function createPolling(sync: () => Promise<boolean>, isInFront: () => boolean) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function syncNow() {
    clearTimeout(timer);
    failures = (await sync()) ? 0 : failures + 1;
    clearTimeout(timer);
    if (isInFront()) timer = setTimeout(() => void syncNow(), delayAfter(failures, Math.random()));
  }

  return { syncNow, pause: () => clearTimeout(timer) };
}
