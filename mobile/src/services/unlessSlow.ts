/** Someone is waiting for a question to appear, so the network gets only this long. */
const PATIENCE_MS = 3000;

/** The result, or undefined if it is slow in coming. */
export function unlessSlow<T>(work: Promise<T>): Promise<T | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<undefined>((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
  return Promise.race([work, deadline]).finally(() => clearTimeout(timer));
}
