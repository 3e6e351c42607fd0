import { dayNumber } from '../calendar/days';
import { seriesOf } from '../calendar/rhythm';
import { canonicalText, hashOf } from '../records/canonical';
import {
  type DeletionValue,
  FIRST_STAMP,
  type StepValue,
  type StoredFacts,
  type TickValue,
} from '../records/facts';
import { type HomeRecord, isDeleted, type Kind, type RecordOf } from '../records/kinds';
import type { Chore } from '../records/records';
import { type Change, changeOf } from './changes';
import { unpack, unpackSteps } from './packing';

/** A record and what has happened to it, in the shape that they are worked on. */
export interface Facts<T = HomeRecord> extends Pick<StoredFacts, 'stamp' | 'origin'> {
  values: T;
  stamps: ReadonlyMap<string, number>;
  changes: ReadonlyMap<string, Change[]>;
  steps: Change<StepValue>[];
  ticks: Change<TickValue>[];
  deletions: Change<DeletionValue>[];
  /** What a later release keeps among its facts. */
  unknown: object;
}

/** False for a record that was written whole: a new one, or one from a program that knows only the spec. */
export const hasFacts = (record: HomeRecord): record is HomeRecord & { facts: StoredFacts } =>
  record.facts?.stamp === Date.parse(record.updatedAt);

/** The steps and the tick that lead to a chore's dates exactly as they are. */
function impliedByDates(chore: Chore, stamp: number): Partial<Facts<Chore>> {
  const { dueDate, prevDueDate, lastDoneAt, lastDoneBy: by, recurrence } = chore;
  const [from, to] = [dayNumber((lastDoneAt && prevDueDate) ?? dueDate), dayNumber(dueDate)];
  const noParts = { monthDay: undefined, weekdays: undefined, nthWeekday: undefined, seriesStart: undefined };
  const values = { ...chore, ...noParts, ...seriesOf(chore) };
  const first = changeOf<StepValue>(Math.max(stamp - 1, FIRST_STAMP), null, ['putOff', from, from], {
    knew: [],
  });
  if (lastDoneAt === null) return { values, steps: [first] };
  const tick = changeOf<TickValue>(stamp, by, [null, null, Date.parse(lastDoneAt)], { place: from || stamp });
  const step = changeOf<StepValue>(stamp, by, [recurrence, from, to], { knew: [first.id] });
  return { values, ticks: [tick], steps: prevDueDate ? [step, first] : [first] };
}

function impliedFacts(kind: Kind, record: HomeRecord): Facts {
  const stamp = Date.parse(record.updatedAt);
  const hash = hashOf(canonicalText({ ...record, facts: undefined }));
  const deletions = isDeleted({ kind, record }) ? [changeOf(stamp, null, {})] : [];
  return {
    ...{
      values: record,
      stamps: new Map(),
      changes: new Map(),
      steps: [],
      ticks: [],
      deletions,
      unknown: {},
    },
    stamp,
    // Of two writes at one instant, a live record beats a deleted one.
    origin: [stamp, deletions.length > 0 ? -hash : hash],
    ...(kind === 'chores' && impliedByDates(record as Chore, stamp)),
  };
}

export function factsOf<K extends Kind>(kind: K, record: RecordOf<K>): Facts<RecordOf<K>> {
  if (!hasFacts(record)) return impliedFacts(kind, record) as Facts<RecordOf<K>>;
  const {
    stamp,
    origin,
    stamps = {},
    changes = {},
    steps,
    ticks,
    deletions,
    devices,
    ...unknown
  } = record.facts;
  return {
    ...{ values: record, stamp, origin, unknown },
    stamps: new Map(Object.entries(stamps)),
    changes: new Map(Object.entries(changes).map(([field, list]) => [field, unpack(list, devices)])),
    steps: unpackSteps(steps, devices),
    ticks: unpack(ticks, devices),
    deletions: unpack(deletions, devices),
  };
}

export const valueOf = ({ values }: Facts, field: string): unknown =>
  Object.hasOwn(values, field) ? values[field as keyof HomeRecord] : undefined;

/** A field that has not changed has its first value as its one change. */
export const changesOf = (facts: Facts, field: string): Change[] =>
  facts.changes.get(field) ?? [changeOf(facts.origin[0], null, valueOf(facts, field) ?? null)];

/** The fields of a part change together. Each field is a part of its own, but for a rhythm's interval. */
export const partOf = (field: string): string => (field === 'interval' ? 'recurrence' : field);
