import { dayOfMonth, laterDay, weekdayOf } from '../calendar/days';
import { countsInMonths, nextDueDate, seriesDayOf } from '../calendar/rhythm';
import { canonicalText, hashOf } from '../records/canonical';
import {
  type Deletion,
  type Facts,
  type Part,
  readTick,
  type Schedule,
  type Tick,
  writeTick,
} from '../records/facts';
import type { HomeRecord } from '../records/kinds';
import { type Chore, isChore, isRoom } from '../records/records';

/** A record and its facts in the shape that they are worked on. Events are newest first. */
export interface Story<T extends HomeRecord = HomeRecord> extends Pick<
  Facts,
  'at' | 'since' | 'rank' | 'stamps'
> {
  values: T & Schedule;
  ticks: Tick[];
  deletions: Deletion[];
}

/** Whether it comes with no facts, or from a program that changed it without knowing them. */
export const isWhole = (record: HomeRecord): boolean => record.facts?.at !== Date.parse(record.updatedAt);

export const stampOf = (story: Story, part: Part): number => story.stamps[part] ?? story.since;

export const newestTick = ({ ticks }: Story): Tick | undefined => ticks.find(({ isUndone }) => !isUndone);

/** The tick that gives the chore its date: the newest that stands, unless the date was set knowing of it. */
export function rulingTick(story: Story): Tick | undefined {
  const tick = newestTick(story);
  return tick && tick.stamp > (story.values.setAfter ?? -Infinity) ? tick : undefined;
}

/** The facts that lead to a chore's dates exactly as they are. */
function impliedFacts(chore: Chore, since: number): Partial<Facts> {
  const { dueDate, prevDueDate, lastDoneAt, lastDoneBy, anchorDay } = chore;
  const monthDay = countsInMonths(chore.recurrence) ? (anchorDay ?? dayOfMonth(dueDate)) : undefined;
  const facts = { monthDay, seriesDay: seriesDayOf(chore), setDate: dueDate };
  if (lastDoneAt === null) return facts;
  const day = lastDoneAt.slice(0, 10);
  const tick = { by: lastDoneBy, due: prevDueDate ?? day, day, at: Date.parse(lastDoneAt), stamp: since };
  const ticks = [writeTick(tick)];
  return prevDueDate === null
    ? { ...facts, ticks, setAfter: since }
    : { ...facts, ticks, setDate: prevDueDate, pinnedTick: since, pinnedDate: dueDate };
}

function factsOfWhole(record: HomeRecord): Facts {
  const since = Date.parse(record.updatedAt);
  const hash = hashOf(canonicalText({ ...record, facts: undefined }));
  const fate =
    'deleted' in record && record.deleted ? { rank: -hash, deletions: [{ stamp: since }] } : { rank: hash };
  return { at: since, since, stamps: {}, ...fate, ...(isChore(record) && impliedFacts(record, since)) };
}

export function storyOf<T extends HomeRecord>(record: T): Story<T> {
  const facts = record.facts && !isWhole(record) ? record.facts : factsOfWhole(record);
  const { at, since, rank, stamps, ticks = [], deletions = [], ...schedule } = facts;
  return {
    values: { ...record, ...schedule },
    at,
    since,
    rank,
    stamps,
    ticks: ticks.map(readTick),
    deletions,
  };
}

function datesOf(story: Story<Chore>): Partial<Chore> {
  const { recurrence, interval, monthDay, seriesDay, pinnedTick, pinnedDate, setAfter } = story.values;
  const { setDate = story.values.dueDate } = story.values;
  const weekday = recurrence === 'weekly' && seriesDay ? weekdayOf(seriesDay) : null;
  const anchorDay = countsInMonths(recurrence) ? (monthDay ?? dayOfMonth(setDate)) : weekday;

  function dateAfter({ stamp, due, day }: Tick) {
    if (stamp === pinnedTick && pinnedDate) return pinnedDate;
    const own = nextDueDate({ recurrence, interval, anchorDay, seriesDay, dueDate: due }, day);
    // A date that was set further off stands beside a tick, until a new rhythm has counted from a later tick.
    return (pinnedTick ?? -Infinity) > (setAfter ?? -Infinity) ? own : laterDay(own, setDate);
  }

  const [last, ruling] = [newestTick(story), rulingTick(story)];
  return {
    anchorDay,
    dueDate: ruling ? dateAfter(ruling) : setDate,
    lastDoneAt: last ? new Date(last.at).toISOString() : null,
    lastDoneBy: last?.by ?? null,
    prevDueDate: ruling?.due ?? null,
  };
}

const stands = (story: Story, { isUndone, unless = {} }: Deletion) =>
  !isUndone &&
  Object.entries(unless).every(([part, seen = Infinity]) => stampOf(story, part as Part) <= seen);

/** Works the spec's fields out from a story. No clock or time zone enters, so every device gets the same. */
export function recordOf<T extends HomeRecord>(story: Story<T>): T {
  const { values, ticks, deletions, ...times } = story;
  const { setDate, setAfter, pinnedTick, pinnedDate, monthDay, seriesDay, ...fields } = values;
  const facts: Facts = {
    ...times,
    ...{ setDate, setAfter, pinnedTick, pinnedDate, monthDay, seriesDay },
    ticks: ticks.length > 0 ? ticks.map(writeTick) : undefined,
    deletions: deletions.length > 0 ? deletions : undefined,
  };
  return {
    ...(fields as T),
    ...(isChore(values) && datesOf(story as Story<Chore>)),
    ...((isChore(values) || isRoom(values)) && { deleted: deletions.some((each) => stands(story, each)) }),
    updatedAt: new Date(story.at).toISOString(),
    facts,
  };
}
