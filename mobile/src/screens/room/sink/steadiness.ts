import { timing } from '@/theme/timing';

/** Remembers what has moved or changed too lately for a tap to have been aimed at it. */
export function createSteadiness() {
  let doubts: { until: number; covers: (id: string, index: number) => boolean }[] = [];

  const current = () => (doubts = doubts.filter(({ until }) => until > performance.now()));
  const doubt = (ms: number, covers: (id: string, index: number) => boolean) =>
    void current().push({ until: performance.now() + ms + timing.aim, covers });

  return {
    /** The rows from `from` on will be moving for `ms`. */
    noteShift: (from: number, ms: number) => doubt(ms, (_id, index) => index >= from),
    /** Someone else has changed these chores, so a tap would no longer do what it was meant to. */
    noteSurprise(ids: readonly string[]) {
      const surprising = new Set(ids);
      doubt(0, (id) => surprising.has(id));
    },
    isSteady: (id: string, index: number) => !current().some(({ covers }) => covers(id, index)),
  };
}
