// What people did to one chore's date, and what that entitles them to. Of the stored facts it reads only the ids of
// steps and ticks, as docs/api.md describes them, to know who had heard of what.

const [STEPS_KEPT, TICKS_KEPT] = [8, 12];
const DAYS_IN = { once: 0, daily: 1, weekly: 7, monthly: 31, yearly: 366 };

const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / 86_400_000;
const latest = (days) => days.reduce((a, b) => (a > b ? a : b));

/** A stored list, as its ids and which of them are undone. */
const listIn = (record, name) =>
  (record?.facts?.[name] ?? []).map(([stamp, device, value, , isUndone]) => ({
    id: `${stamp} ${record.facts.devices?.[device] ?? ''}`,
    ...{ stamp, value, isUndone: isUndone === 1, isImplied: device === null },
  }));

const added = (before, after, name) =>
  listIn(after, name).filter(
    ({ id, isImplied }) => !isImplied && !listIn(before, name).some((old) => old.id === id),
  );

export function createMeantDates(first) {
  const start = { kind: 'start', dueDate: first.dueDate, knew: new Set(), stamp: -Infinity };
  const deeds = new Map([['start', start]]);
  const ticks = new Map();

  /** Takes the chore before and after an action of this `kind`, made on `day`. `token` is what Undo will name. */
  function note(before, after, { kind, day, token }) {
    const heard = listIn(before, 'steps').flatMap(({ id }) => deeds.get(id) ?? []);
    const knew = new Set([start, ...heard.flatMap((deed) => [deed, ...deed.knew])]);
    const [made] = added(before, after, 'ticks');
    if (made) ticks.set(made.id, { ...made, day, token, isTakenBack: false });
    if (kind === 'notDone')
      for (const { id, isUndone } of listIn(after, 'ticks'))
        if (isUndone && ticks.has(id)) ticks.get(id).isTakenBack = true;

    for (const { id, stamp, value } of added(before, after, 'steps').reverse()) {
      const isStrike =
        value[0] !== 'rhythm' && after.prevDueDate !== null && !['putOff', 'chosen'].includes(value[0]);
      const tick = isStrike ? ticks.get(value[3] ?? id) : undefined;
      // Moving a tick to yesterday says nothing of what was done apart from that tick.
      const moved = kind === 'yesterday' && !made && heard.find((deed) => deed.tick === tick);
      const { dueDate, prevDueDate, recurrence } = after;
      const deed = {
        id,
        stamp,
        token,
        tick,
        day: tick?.day ?? day,
        dueDate,
        prevDueDate,
        recurrence,
        knew: moved ? new Set([moved, ...moved.knew]) : new Set(knew),
      };
      if (moved) deed.dueDate = new Date(value[2] * 86_400_000).toISOString().slice(0, 10);
      deeds.set(id, { ...deed, kind: value[0] === 'rhythm' ? 'rhythm' : kind });
      knew.add(deeds.get(id));
    }
  }

  function noteUndo(token) {
    for (const deed of deeds.values()) if (deed.token === token) deed.isUndone = true;
    for (const tick of ticks.values()) if (tick.token === token) tick.isTakenBack = true;
  }

  /** Whether the end's list has dropped it only because so many came after it. */
  const isPushedOut = (record, name, kept, { stamp }) =>
    listIn(record, name).filter((each) => each.stamp >= stamp).length >= kept &&
    listIn(record, name).at(-1).stamp > stamp;

  function readDeeds(record) {
    const isKept = (deed) => !isPushedOut(record, 'steps', STEPS_KEPT, deed);
    const inForce = [...deeds.values()]
      .filter((deed) => !deed.isUndone && !deed.tick?.isTakenBack)
      .sort((a, b) => b.stamp - a.stamp || (b.id > a.id ? 1 : -1));
    // The latest date that nobody took back still holds, however many steps were made and taken back since.
    const latestDated = inForce.find(({ kind }) => kind !== 'rhythm');
    const standing = inForce.filter((deed) => deed === latestDated || isKept(deed));
    const follows = (later, deed) =>
      later.stamp > deed.stamp &&
      [...later.knew].some((each) => each === deed || (deed.tick && each.tick === deed.tick && isKept(each)));
    const isApart = (a, b) => a !== b && !follows(a, b) && !follows(b, a);
    const dated = standing.filter(({ kind }) => kind !== 'rhythm');
    const chosen = dated.find(({ kind }) => kind === 'date');
    const last = dated.filter((deed) => !dated.some((later) => follows(later, deed)));
    const isUnderOtherTerms = (deed) =>
      standing.some((other) => (other === chosen || other.kind === 'rhythm') && isApart(deed, other));
    const counting = last.filter((deed) => deed.tick || !(chosen && isApart(deed, chosen)));
    return {
      said: counting.length > 0 ? counting.filter((deed) => !deed.tick) : [chosen ?? []].flat(),
      ticked: last.filter((deed) => deed.tick && !isUnderOtherTerms(deed)),
      tickedApart: last.filter((deed) => deed.tick && isUnderOtherTerms(deed)),
    };
  }

  /** Whether someone finished it as a one-off, and nobody who knew of that has given it a date since. */
  function isFinished(record) {
    const { ticked, tickedApart } = readDeeds(record);
    return (
      record.recurrence === 'once' &&
      [...ticked, ...tickedApart].some(({ recurrence }) => recurrence === 'once')
    );
  }

  function faultIn(record) {
    for (const tick of ticks.values()) {
      const stands = listIn(record, 'ticks').some(({ id, isUndone }) => id === tick.id && !isUndone);
      if (stands && tick.isTakenBack) return 'a tick that was taken back stands';
      if (!stands && !tick.isTakenBack && !isPushedOut(record, 'ticks', TICKS_KEPT, tick))
        return 'a tick was lost';
    }

    const { said, ticked, tickedApart } = readDeeds(record);
    const { dueDate, prevDueDate, recurrence, interval } = record;
    const exact = [...said, ...ticked].map((deed) => deed.dueDate);
    if (exact.some((day) => day > dueDate)) return `it is due before ${latest(exact)}, which a button led to`;
    if (recurrence !== 'once' && tickedApart.some(({ day }) => daysFrom(day, dueDate) < 0))
      return 'a tick did not end its turn';
    const longestTurn = DAYS_IN[recurrence] * interval + (DAYS_IN[recurrence] > 7 ? 38 : 6);
    const isTurnAfter = (deed) =>
      daysFrom(
        latest([deed.day, [deed.recurrence, 'once'].includes(recurrence) ? deed.prevDueDate : '']),
        dueDate,
      ) <= longestTurn;
    if (!exact.includes(dueDate) && !tickedApart.some(isTurnAfter))
      return `it rests until ${dueDate}, which nobody said`;

    const isStruck = prevDueDate !== null;
    if (recurrence === 'once')
      return isStruck !== isFinished(record) && 'a one-off is finished, or not, by itself';
    if (isStruck && ticked.length + tickedApart.length === 0) return 'it is struck with no tick';
    const isMovedOn = (tick) => said.some((deed) => deed.dueDate > tick.dueDate);
    const mustBeStruck =
      ticked.some((tick) => !isMovedOn(tick)) || (tickedApart.length > 0 && said.length === 0);
    return mustBeStruck && !isStruck && 'a tick does not strike it';
  }

  return { note, noteUndo, isFinished, faultIn };
}
