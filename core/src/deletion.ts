import { type Chore, type HomeRecord, isChore } from './records';
import { isFinished } from './ticking';
import { revise } from './versions';

/** From the one that yields most to the one that yields to nothing. */
export const DELETION_CAUSES = ['cleanUp', 'withRoom', 'byHand'] as const;

export type DeletionCause = (typeof DELETION_CAUSES)[number];

// Records have only the fields that every release knows, and a tombstone has no other use for this one.
const markOf = (cause: DeletionCause) => `deleted:${cause}`;

export const tombstoneOf = (chore: Chore, cause: DeletionCause, now: Date): Chore =>
  revise(chore, { deleted: true, suggestionId: markOf(cause) }, now);

/** Release 1.0 marks none, and a purged tombstone can't be asked, so for those it is inferred. */
export function causeOf(tombstone: HomeRecord, wentWithRoom = false): DeletionCause {
  if (!isChore(tombstone)) return 'byHand';
  const marked = DELETION_CAUSES.find((cause) => tombstone.suggestionId === markOf(cause));
  return marked ?? (wentWithRoom ? 'withRoom' : isFinished(tombstone) ? 'cleanUp' : 'byHand');
}
