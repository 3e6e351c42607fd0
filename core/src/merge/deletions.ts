import { type DeletionValue, FIRST_STAMP } from '../records/facts';
import type { Chore } from '../records/records';
import { type Change, standing } from './changes';
import { readDates } from './dates';
import type { Facts } from './facts';

/** The stamp of the move that put a chore in its room, if one did. */
export const lastMoveOf = ({ changes, origin }: Facts): number =>
  standing(changes.get('roomId')).find(({ stamp }) => stamp > origin[0])?.stamp ?? FIRST_STAMP;

const isStillFinished = (facts: Facts<Chore>, finishedBy: number) =>
  facts.values.recurrence === 'once' && readDates(facts).strikes.some(({ tick }) => tick.stamp <= finishedBy);

/** The deletions that keep a record deleted, the newest first. */
export function deletionsInForce(facts: Facts): Change<DeletionValue>[] {
  const deletions = standing(facts.deletions);
  const returned = deletions.findIndex(({ value }) => value.isReturn);
  return deletions
    .slice(0, returned < 0 ? undefined : returned)
    .filter(
      ({ value: { lastMove, finishedBy } }) =>
        (lastMove === undefined || lastMoveOf(facts) <= lastMove) &&
        (finishedBy === undefined || isStillFinished(facts as Facts<Chore>, finishedBy)),
    );
}
