import { timing } from '@/theme/timing';
import type { Place } from './slidePlan';

const STEP_MS = 10;
/** Longer than a finger stays down, with the time that it took to aim. */
const MEMORY_MS = 2000;

/** The places of the lines that can be tapped, by id. */
export type Places = ReadonlyMap<string, Place>;

/** Which line a tap was for, or the lines that it may have been for. */
export type Verdict = { meant: string; refused?: never } | { refused: string[]; meant?: never };

interface Movement {
  at: number;
  ms: number;
  from: Places;
  /** Known once it is over. */
  to?: Places;
  justTicked: ReadonlySet<string>;
}

/** Within a few pixels of the `ease-in-out` that the lines move by. */
const eased = (part: number) => part * part * (3 - 2 * part);

/** Remembers where the lines have been, since people tap where a thing was a moment ago. */
export function createAim(placesNow: () => Places) {
  let movements: Movement[] = [];
  let flips: { at: number; ids: ReadonlySet<string> }[] = [];
  let blurredUntil = -Infinity;
  let refusedAt = -Infinity;

  const recent = <T extends { at: number }>(events: T[]) =>
    events.filter(({ at }) => at > performance.now() - MEMORY_MS);
  const movementsSince = (time: number) => movements.filter(({ at, ms }) => at + ms > time);

  function linesUnder(y: number, time: number, present: Places): string[] {
    const [movement] = movementsSince(time);
    const isOver = (place: Place, top = place.y) => top <= y && y < top + place.height;
    if (!movement || time < movement.at)
      return [...(movement?.from ?? present)].flatMap(([id, place]) => (isOver(place) ? id : []));

    const { at, ms, from, to = present } = movement;
    const part = eased((time - at) / ms);
    return [...new Map([...from, ...to])].flatMap(([id, place]) => {
      const start = from.get(id)?.y ?? place.y;
      return isOver(place, start + (place.y - start) * part) ? id : [];
    });
  }

  return {
    noteMovement(ms: number, from: Places, justTicked: ReadonlySet<string>) {
      movements = [...recent(movements), { at: performance.now(), ms, from, justTicked }];
    },
    noteRest() {
      const movement = movements.at(-1);
      if (movement) movement.to = placesNow();
    },
    noteFlips(ids: string[]) {
      if (ids.length > 0) flips = [...recent(flips), { at: performance.now(), ids: new Set(ids) }];
    },
    /** The whole page is moving for `ms`, by a way that can't be traced. */
    blur(ms: number) {
      blurredUntil = Math.max(blurredUntil, performance.now() + ms);
    },
    /** People aim afresh when they see a refusal, so what came before it no longer counts. */
    noteRefusal() {
      refusedAt = performance.now();
    },
    hasJustMoved: () => movementsSince(performance.now() - timing.aimFrom).length > 0,

    /** For a finger that landed `y` down the paper. Null if all is as it was aimed at. */
    judge(y: number, landedAt: number): Verdict | null {
      const first = Math.max(landedAt - timing.aimFrom, refusedAt);
      const last = Math.max(landedAt - timing.aimUntil, first);
      const [moves, changes] = [movementsSince(first), flips.filter(({ at }) => at > first)];
      const isBlurred = blurredUntil > first;
      if (moves.length + changes.length === 0 && !isBlurred) return null;

      const present = placesNow();
      const seen = new Set(linesUnder(y, last, present));
      for (let time = first; time < last; time += STEP_MS)
        for (const id of linesUnder(y, time, present)) seen.add(id);
      const landedOn = linesUnder(y, landedAt, present);

      const isJustTicked = (id: string) => moves.some(({ justTicked }) => justTicked.has(id));
      const others = [...seen].filter((id) => !isJustTicked(id));
      // A ticked chore that has been seen to leave is meant only if no other has taken its place.
      const successors = seen.size > 0 ? landedOn.filter((id) => !isJustTicked(id)) : [];
      const candidates = [others, successors].find((ids) => ids.length > 0) ?? [...seen];
      const [meant, ...rivals] = candidates;

      const hasFlipped = (id: string) => changes.some(({ ids }) => ids.has(id));
      if (meant === undefined || rivals.length > 0 || isBlurred || hasFlipped(meant))
        return { refused: [...new Set([...candidates, ...landedOn.filter((id) => !isJustTicked(id))])] };
      return moves.length > 0 ? { meant } : null;
    },
  };
}
