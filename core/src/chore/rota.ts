import { factsOf, hasFacts } from '../merge/facts';
import { type Author, revise } from '../merge/revise';
import type { StoredChange, TickValue } from '../records/facts';
import type { Chore } from '../records/records';

// The reminder asks this of every chore, so it reads the stored facts as they are, without unpacking them.

const isStanding = (change: StoredChange) => change[4] !== 1;

const doerOf = ([, , [, doneBy], , , , corrections]: StoredChange<TickValue>) =>
  corrections?.find((correction) => isStanding(correction) && correction[2][1])?.[2][1] ?? doneBy;

/**
 * The ids in Who, by who did it longest ago, counting the ticks made since it was set and stamped `before`. Those
 * with none come first, as they were chosen.
 */
export function rotaBefore(chore: Chore, before: number): string[] {
  const { who = [] } = chore;
  const doers: string[] = [];
  if (hasFacts(chore)) {
    const { changes, origin, ticks = [] } = chore.facts;
    const setAt = changes?.who?.find(isStanding)?.[0] ?? origin[0];
    for (const tick of ticks) {
      const doer = isStanding(tick) && tick[0] > setAt && tick[0] < before && doerOf(tick);
      if (doer && who.includes(doer) && !doers.includes(doer)) doers.push(doer);
    }
  }
  return who.filter((id) => !doers.includes(id)).concat(doers.reverse());
}

const rotas = new WeakMap<Chore, string[]>();

/** The ids in Who, with the next one first. It is worked out and never stored, so Undo and merging need no rule for it. */
export function rotaOf(chore: Chore): string[] {
  if (!chore.who || chore.who.length < 2) return chore.who ?? [];
  const rota = rotas.get(chore) ?? rotaBefore(chore, Infinity);
  rotas.set(chore, rota);
  return rota;
}

/** Sets the order afresh. It is stamped after every tick so far, whatever the clock says, so that none of those counts. */
export function withWho(chore: Chore, who: readonly string[], { by, now }: Author): Chore {
  const afterTicks = new Date(Math.max(now.getTime(), (factsOf('chores', chore).ticks[0]?.stamp ?? 0) + 1));
  return revise('chores', chore, { who: who.length > 0 ? [...who] : undefined }, { by, now: afterTicks });
}
