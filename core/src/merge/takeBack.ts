import { isSameData } from '../records/canonical';
import type { Kind, RecordOf } from '../records/kinds';
import type { Change } from './changes';
import { changesOf, factsOf, valueOf } from './facts';
import { rewrite } from './revise';

/** One record as an action found it, and as it left it. */
export interface Edit<K extends Kind = Kind> {
  kind: K;
  before: RecordOf<K>;
  after: RecordOf<K>;
}

/** Marks the changes in `list` that are in `after` and not in `before`. */
function undoing<Value>(
  list: Change<Value>[] = [],
  before: Change<Value>[] = [],
  after: Change<Value>[] = [],
  extra?: { value: Value },
): Change<Value>[] {
  return list.map((change) => {
    const [old, made] = [before, after].map((each) => each.find(({ id }) => id === change.id));
    if (made && !old) return { ...change, ...extra, isUndone: true };
    return change.corrections
      ? { ...change, corrections: undoing(change.corrections, old?.corrections, made?.corrections) }
      : change;
  });
}

/**
 * Marks what an action added as undone, and sets no value, so whatever anyone else did stands. It gives `current`
 * itself if nothing is left to take back.
 */
export function takeBack<K extends Kind>(
  { kind, ...edit }: Edit<K>,
  current: RecordOf<K>,
  now: Date,
): RecordOf<K> {
  const [before, after, latest] = [
    factsOf(kind, edit.before),
    factsOf(kind, edit.after),
    factsOf(kind, current),
  ];
  const changes = [...latest.changes].map(([field, list]): [string, Change[]] => [
    field,
    undoing(list, changesOf(before, field), after.changes.get(field), {
      value: valueOf(before, field) ?? null,
    }),
  ]);
  const lists = {
    steps: undoing(latest.steps, before.steps, after.steps),
    ticks: undoing(latest.ticks, before.ticks, after.ticks),
    deletions: undoing(latest.deletions, before.deletions, after.deletions),
  };
  const { steps, ticks, deletions } = latest;
  return isSameData([changes, lists], [[...latest.changes], { steps, ticks, deletions }])
    ? current
    : rewrite(kind, current, now, () => ({ changes: new Map(changes), ...lists }));
}
