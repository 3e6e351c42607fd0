import { asOf, changedIds, type Chore, choreState, type Day, isSameData } from '@room-based-chore/core';
import type { AppState } from '@/services/state';

/** What one write to the store did to the chores, by id. */
export interface ChoreChanges {
  changed: string[];
  ticked: string[];
  /** Those whose box now does something else: ticked, no longer done, or gone. */
  flipped: string[];
}

const boxOf = (chore: Chore | undefined, day: Day) =>
  !chore || chore.deleted ? 'none' : choreState(asOf(chore, day), day) === 'done' ? 'ticked' : 'empty';

export function changesBetween(before: AppState, after: AppState): ChoreChanges {
  const changes: ChoreChanges = { changed: [], ticked: [], flipped: [] };
  if (!before.home || !after.home) return changes;
  const [oldChores, chores] = [before.home.chores, after.home.chores];
  const isNewDay = before.today !== after.today;

  for (const id of isNewDay ? oldChores.keys() : changedIds(oldChores, chores)) {
    const [old, chore] = [oldChores.get(id)?.record, chores.get(id)?.record];
    const [oldBox, box] = [boxOf(old, before.today), boxOf(chore, after.today)];
    // Being sent, or read again from storage, changes nothing in a chore.
    if (isSameData(old, chore) && oldBox === box) continue;
    changes.changed.push(id);
    const isTicked = old && box === 'ticked' && (chore?.lastDoneAt ?? '') > (old.lastDoneAt ?? '');
    if (isTicked) changes.ticked.push(id);
    if (isTicked || (old && oldBox !== box)) changes.flipped.push(id);
  }
  return changes;
}
