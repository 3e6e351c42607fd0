import * as z from 'zod/mini';
import { DAY_MS, dayNumber, FIRST_DAY, weekdayOf } from '../calendar/days';
import { countsInMonths, nextDueDate, rhythmOf } from '../calendar/rhythm';
import { withStep } from '../chore/steps';
import { type Change, changeOf, union } from '../merge/changes';
import { dateFields, readDates } from '../merge/dates';
import { type Facts, valueOf } from '../merge/facts';
import { recordOf } from '../merge/outcome';
import { pack } from '../merge/packing';
import { LONG_AGO } from '../merge/revise';
import { isSameData } from '../records/canonical';
import { type DeletionValue, FIRST_STAMP, KEPT, type StepValue, type TickValue } from '../records/facts';
import { daySchema } from '../records/fields';
import { isDeleted, type Kind, KINDS } from '../records/kinds';
import type { Chore } from '../records/records';
import { UNDOABLE_FIELDS } from '../records/recordSchema';

// The facts of release 1.2.0, which worked a date out from a date set by hand and the newest tick.

const oldDeletionsSchema = z.array(
  z.object({
    stamp: z.int(),
    by: z.nullish(z.string()),
    unless: z.optional(z.object({ room: z.optional(z.int()), ticks: z.optional(z.int()) })),
    isUndone: z.optional(z.boolean()),
  }),
);

const oldFactsSchema = z.object({
  at: z.int(),
  since: z.int(),
  rank: z.int(),
  stamps: z.record(z.string(), z.optional(z.int())),
  setDate: z.optional(daySchema),
  setAfter: z.optional(z.int()),
  monthDay: z.optional(z.int()),
  seriesDay: z.optional(daySchema),
  ticks: z._default(
    z.array(
      z.tuple([
        z.nullable(z.string()),
        daySchema,
        daySchema,
        z.int(),
        z.optional(z.int()),
        z.optional(z.boolean()),
      ]),
    ),
    [],
  ),
  deletions: z._default(oldDeletionsSchema, []),
});

const oldRecordSchema = z.object({ facts: oldFactsSchema });

type OldFacts = z.infer<typeof oldFactsSchema>;

const FIELDS_OF_OLD_PARTS = {
  name: ['name'],
  note: ['note'],
  room: ['roomId'],
  idea: ['suggestionId'],
  rhythm: ['recurrence'],
  monthDay: ['monthDay'],
  series: ['weekdays', 'seriesStart'],
  color: ['color'],
  icon: ['icon'],
  place: ['sortOrder'],
  pause: ['pausedUntil'],
};

/** It kept only the last date and the last change of rhythm. With one place each, a later copy's still replaces an earlier's. */
const PLACES = { date: 1, rhythm: 2 };

const deletionsFrom = (old: OldFacts['deletions'], isLive = false): Change<DeletionValue>[] =>
  old.map(({ stamp, by = null, unless, isUndone }) =>
    changeOf<DeletionValue>(
      stamp,
      by,
      { lastMove: unless?.room, finishedBy: unless?.ticks },
      { isUndone: isUndone || isLive },
    ),
  );

/** Each event becomes the same step in every copy, so that copies that were upgraded apart still merge. */
function datesFrom(old: OldFacts, chore: Chore): Pick<Facts<Chore>, 'values' | 'steps' | 'ticks'> {
  const { since, stamps, seriesDay, setDate = chore.dueDate, setAfter = -Infinity } = old;
  const monthDay =
    old.monthDay ?? (countsInMonths(chore.recurrence) ? (chore.anchorDay ?? undefined) : undefined);
  const values = {
    ...chore,
    monthDay,
    weekdays: seriesDay ? [weekdayOf(seriesDay)] : undefined,
    seriesStart: seriesDay,
  };
  const all = old.ticks.map(([by, due, day, at, stamp = at, isUndone]) => ({
    by,
    due,
    day,
    at,
    stamp,
    isUndone,
  }));
  const ticks = all.map(({ by, due, day, at, stamp, isUndone }): Change<TickValue> => {
    // The day of a tick that came in a whole record was only a guess, and was never shown.
    const value: TickValue =
      stamp === since ? [null, null, at] : at === stamp ? [dayNumber(day)] : [dayNumber(day), null, at];
    return changeOf(stamp, by, value, { place: dayNumber(due) || stamp, isUndone });
  });

  const made = all.filter(
    ({ stamp, isUndone }) => !isUndone && (stamps.date !== undefined || stamp > setAfter),
  );
  const tickSteps = made.map(({ by, due, day, stamp }, index): Change<StepValue> => {
    const answeredNext = made[index - 1]?.due ?? due;
    const isAsItCame =
      stamp === since && index === 0 && chore.prevDueDate !== null && stamps.date === undefined;
    const to =
      answeredNext > due
        ? answeredNext
        : isAsItCame
          ? chore.dueDate
          : nextDueDate(rhythmOf(values), due, day);
    return changeOf(stamp, by, [chore.recurrence, dayNumber(due), dayNumber(to)]);
  });
  const [found, date] = [
    dayNumber(made.find(({ stamp }) => stamp <= setAfter)?.due ?? FIRST_DAY),
    dayNumber(setDate),
  ];
  const dateStep =
    stamps.date === undefined
      ? changeOf<StepValue>(Math.max(since - 1, FIRST_STAMP), null, ['putOff', date, date])
      : changeOf<StepValue>(Math.max(stamps.date, setAfter + 1), null, ['chosen', found, date], {
          place: PLACES.date,
        });
  const changed = Math.max(stamps.rhythm ?? -Infinity, stamps.series ?? -Infinity);
  const rhythmStep = changeOf<StepValue>(
    changed - Number(changed === dateStep.stamp),
    null,
    ['rhythm', date, date],
    { place: PLACES.rhythm },
  );
  const rhythmSteps = changed > -Infinity ? [rhythmStep] : [];

  const steps = union([...tickSteps, dateStep, ...rhythmSteps], KEPT.steps).map((step, index, list) => {
    const isKnown = (older: Change<StepValue>) =>
      step !== dateStep || !tickSteps.includes(older) || older.stamp <= setAfter;
    return {
      ...step,
      knew: list
        .slice(index + 1)
        .filter(isKnown)
        .map(({ id }) => id),
    };
  });
  return { values, ticks, steps };
}

/** Adds a last step wherever today's rules would make another date of those events than the one that was shown. */
function showingSameDates(facts: Facts<Chore>): Facts<Chore> {
  const { dueDate, prevDueDate, lastDoneAt, lastDoneBy, recurrence } = facts.values;
  const dates = readDates(facts);
  const tick = prevDueDate === null ? undefined : dates.ticks[0];
  // A copy from before a new rhythm has another date in the tick's own step.
  const isUnderOldRhythm =
    tick && facts.steps.some(({ stamp, value }) => value[0] === 'rhythm' && stamp >= tick.stamp);
  if (!isUnderOldRhythm && isSameData(dateFields(dates), { dueDate, prevDueDate, lastDoneAt, lastDoneBy }))
    return facts;
  const step = {
    kind: tick ? recurrence : 'putOff',
    from: prevDueDate ?? dueDate,
    to: dueDate,
    tick: tick?.id,
  } as const;
  return { ...facts, ...withStep(facts, step, { by: null, now: LONG_AGO }) };
}

/**
 * A record that release 1.2.0 stored, in today's form. It depends on nothing but the record. Anything else,
 * a damaged record included, is returned as it is.
 */
export function upgradeRecord(kind: Kind, stored: unknown): unknown {
  const old = oldRecordSchema.safeParse(stored).data?.facts;
  const record = old && KINDS[kind].schema.safeParse({ ...(stored as object), facts: undefined }).data;
  if (!old || !record) return stored;
  if (old.at !== Date.parse(record.updatedAt)) return record;

  const blank: Facts = {
    ...{ values: record, stamps: new Map(), changes: new Map(), steps: [], ticks: [], unknown: {} },
    stamp: old.at,
    origin: [old.since, old.rank],
    deletions: deletionsFrom(old.deletions, !isDeleted({ kind, record })),
  };
  const facts =
    kind === 'chores' ? showingSameDates({ ...blank, ...datesFrom(old, record as Chore) }) : blank;
  const [stamps, changes] = [new Map<string, number>(), new Map<string, Change[]>()];
  for (const [part, fields] of Object.entries(FIELDS_OF_OLD_PARTS)) {
    const stamp = old.stamps[part];
    if (stamp === undefined) continue;
    for (const field of fields)
      if (UNDOABLE_FIELDS.includes(field))
        changes.set(field, [changeOf(stamp, null, valueOf(facts, field) ?? null)]);
      else stamps.set(field, stamp);
  }
  return recordOf(kind, { ...facts, stamps, changes });
}

/** The same for what was left of a record 30 days after its deletion. */
export function upgradePurged(stored: unknown): unknown {
  const old = oldDeletionsSchema.safeParse(stored).data;
  if (!old) return stored;
  const devices: string[] = [];
  // Of the tick that finished a one-off, it kept only the stamp.
  const stamp = old.find(({ unless }) => unless?.ticks !== undefined)?.unless?.ticks;
  const day = Math.floor((stamp ?? 0) / DAY_MS);
  const finish = stamp !== undefined && {
    steps: [[stamp, null, ['once', day, day]]],
    ticks: [[stamp, null, [null]]],
  };
  return { deletions: pack(deletionsFrom(old), devices), ...finish, devices };
}
