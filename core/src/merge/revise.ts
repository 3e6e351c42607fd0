import {
  type Deletion,
  LAST_STAMP,
  type Part,
  PART_NAMES,
  PARTS,
  type Schedule,
  type Tick,
} from '../records/facts';
import type { HomeRecord } from '../records/kinds';
import type { Chore } from '../records/records';
import { recordOf, stampOf, type Story, storyOf } from './facts';
import { newestDeletions, newestTicks } from './merge';

/** Older than any real change. Given as the time of one, it stamps it just after what it replaces. */
export const LONG_AGO = new Date(0);

/** A change comes after what it replaces, whatever the clock says. */
const stampAfter = (known: number, now: Date) => Math.min(Math.max(now.getTime(), known + 1), LAST_STAMP);

const rewrite = <T extends HomeRecord>(story: Story<T>, changes: Partial<Story<T>>, now: Date): T =>
  recordOf({ ...story, ...changes, at: stampAfter(story.at, now) });

const restamped = (story: Story, parts: Part[], now: Date) => ({
  ...story.stamps,
  ...Object.fromEntries(parts.map((part) => [part, stampAfter(stampOf(story, part), now)])),
});

/** Changes the parts that these fields are in. The fields that are worked out from others can't be set. */
export function revise<T extends HomeRecord>(record: T, fields: Partial<T> & Schedule, now: Date): T {
  const story = storyOf(record);
  const parts = PART_NAMES.filter((part) => PARTS[part].some((field: string) => field in fields));
  if (parts.length === 0) return record;
  return rewrite(
    story,
    { values: { ...story.values, ...fields }, stamps: restamped(story, parts, now) },
    now,
  );
}

export function addTick(chore: Chore, tick: Omit<Tick, 'stamp'>, now: Date): Chore {
  const story = storyOf(chore);
  const stamps = restamped(story, ['ticks'], now);
  const ticks = newestTicks([{ ...tick, stamp: stamps.ticks ?? story.since }, ...story.ticks]);
  return rewrite(story, { stamps, ticks }, now);
}

const undoing = <E extends Tick | Deletion>(events: E[], isMeant: (event: E) => boolean): E[] =>
  events.map((event) => (isMeant(event) ? { ...event, isUndone: true } : event));

export function takeBackTicks(chore: Chore, isMeant: (tick: Tick) => boolean, now: Date): Chore {
  const story = storyOf(chore);
  const ticks = newestTicks(undoing(story.ticks, isMeant));
  return rewrite(story, { stamps: restamped(story, ['ticks'], now), ticks }, now);
}

/** It stands against every change that didn't know of it, but for one to a part that it `yieldsTo`. */
export function tombstoneOf<T extends HomeRecord>(
  record: T,
  now: Date,
  { by, yieldsTo = [] }: { by?: string; yieldsTo?: Part[] } = {},
): T {
  const story = storyOf(record);
  const stamp = stampAfter(story.deletions[0]?.stamp ?? story.since, now);
  const seen = Object.fromEntries(yieldsTo.map((part) => [part, stampOf(story, part)]));
  const deletion = { stamp, by, unless: yieldsTo.length > 0 ? seen : undefined };
  return rewrite(story, { deletions: newestDeletions([deletion, ...story.deletions]) }, now);
}

/** Takes back the deletions that are meant: by default all that this device knows of. */
export function revive<T extends HomeRecord>(
  record: T,
  now: Date,
  isMeant = (_deletion: Deletion) => true,
): T {
  const story = storyOf(record);
  return rewrite(story, { deletions: newestDeletions(undoing(story.deletions, isMeant)) }, now);
}
