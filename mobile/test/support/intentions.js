// What people did, as each saw it on their own phone, and what that entitles them to. It shares no code with sync.

const TICKS_KEPT = 6;
const PARTS = {
  name: ['name'],
  note: ['note'],
  room: ['roomId'],
  rhythm: ['recurrence', 'interval'],
  colour: ['color'],
  place: ['sortOrder'],
};

const valueOf = (record, part) => JSON.stringify(PARTS[part].map((field) => record[field]));

export const allRecords = (home) =>
  new Map(
    [home.household, ...home.rooms.values(), ...home.chores.values()].map(({ record }) => [
      record.id,
      record,
    ]),
  );

export const liveRecords = (home) => new Map([...allRecords(home)].filter(([, { deleted }]) => !deleted));

/** The stored ticks, as `docs/api.md` describes them. */
const ticksIn = (record) =>
  (record?.facts?.ticks ?? []).map(([by, due, , at, stamp = at, isUndone = false]) => ({
    answer: `${by} ${due}`,
    id: `${by} ${due} ${stamp}`,
    stamp,
    isUndone,
  }));

export function createIntentions(home) {
  const stories = new Map();
  const tell = (record) =>
    stories.set(record.id, {
      first: record,
      changes: [],
      deletions: [],
      ticks: new Map(),
      wasFinished: false,
    });
  liveRecords(home).forEach(tell);

  /** Takes the phone's state before and after one action. */
  function note({ home: before, lastAction: undoable }, { home: after, lastAction }) {
    const [had, has] = [allRecords(before), allRecords(after)];
    for (const [id, story] of undoable && !lastAction ? stories : [])
      if (had.get(id) !== has.get(id))
        story.deletions = story.deletions.filter(({ action }) => action !== undoable);

    const [was, is] = [liveRecords(before), liveRecords(after)];
    for (const [id, record] of is) {
      if (!stories.has(id)) tell(record);
      const story = stories.get(id);
      story.wasFinished ||= record.recurrence === 'once' && record.prevDueDate !== null;
      for (const tick of ticksIn(record))
        if (!story.ticks.get(tick.id)?.isUndone) story.ticks.set(tick.id, tick);
      for (const part of was.has(id) ? Object.keys(PARTS) : []) {
        const [from, to] = [valueOf(was.get(id), part), valueOf(record, part)];
        if (from !== to) story.changes.push({ part, from, to });
      }
    }
    for (const [id, record] of was) {
      if (is.has(id)) continue;
      const withRoom = 'roomId' in record && !is.has(record.roomId);
      const choresSeen = [...was.values()].filter(({ roomId }) => roomId === id).map((chore) => chore.id);
      stories.get(id).deletions.push({ withRoom, choresSeen, action: lastAction });
    }
  }

  const changesOf = (story, part) => story.changes.filter((change) => change.part === part);

  /** With true clocks the last change stands. With any, it is one that nobody who saw it has replaced. */
  function faultInValue(story, record, part, areClocksTrue) {
    const changes = changesOf(story, part);
    const value = valueOf(record, part);
    const last = changes.at(-1)?.to ?? valueOf(story.first, part);
    if (value === last) return false;
    const chosen = changes.filter(({ to }) => to === value).length;
    const isChosenTwice = chosen + Number(value === valueOf(story.first, part)) > 1;
    const mayStand = chosen > 0 && (isChosenTwice || !changes.some(({ from }) => from === value));
    return (areClocksTrue || !mayStand) && `a change of ${part} was lost`;
  }

  /** A chore keeps its newest six answers, and of one device's answers to one due date the last. */
  function faultInTicks({ ticks }, record) {
    const made = [...ticks.values()];
    const lastAnswers = made.filter(
      (tick) => !made.some(({ answer, stamp }) => answer === tick.answer && stamp > tick.stamp),
    );
    const kept = new Map(ticksIn(record).map((tick) => [tick.id, tick]));
    for (const tick of lastAnswers) {
      const isAmongNewest = lastAnswers.filter(({ stamp }) => stamp >= tick.stamp).length <= TICKS_KEPT;
      if (!kept.has(tick.id) && isAmongNewest) return 'a tick was lost';
      if (kept.has(tick.id) && kept.get(tick.id).isUndone !== tick.isUndone)
        return 'a tick was taken back, or not, by itself';
    }
    const isDone = [...kept.values()].some(({ isUndone }) => !isUndone);
    return isDone !== Boolean(record.lastDoneAt) && 'a chore’s fields don’t show its ticks';
  }

  function faultInChore(story, record) {
    const { deletions, wasFinished, ticks } = story;
    const wasMoved = changesOf(story, 'room').length > 0;
    if (record)
      return deletions.some(({ withRoom }) => !withRoom || !wasMoved) && 'a deleted chore came back';
    // One phone's tick finishes a chore that another has made a one-off.
    const mayBeFinished =
      wasFinished ||
      (ticks.size > 0 &&
        [story.first.recurrence, ...changesOf(story, 'rhythm').map(({ to }) => to)].join().includes('once'));
    return deletions.length === 0 && !mayBeFinished && 'a chore vanished';
  }

  function faultInRoom(id, { deletions }, record) {
    if (!record) return deletions.length === 0 && 'a room vanished';
    const hasBeenIn = (story) =>
      story.first.roomId === id || changesOf(story, 'room').some(({ to }) => to.includes(id));
    const isNewcomer = (story) =>
      hasBeenIn(story) &&
      (changesOf(story, 'room').length > 0 ||
        deletions.some(({ choresSeen }) => !choresSeen.includes(story.first.id)));
    return deletions.length > 0 && ![...stories.values()].some(isNewcomer) && 'a deleted room came back';
  }

  /** `erased` has the ids whose text was dropped 30 days after a deletion. */
  function faultIn(end, { areClocksTrue, erased }) {
    const live = liveRecords(end);
    for (const [id, story] of stories) {
      const record = live.get(id);
      const isChore = 'roomId' in story.first;
      const fault = isChore ? faultInChore(story, record) : faultInRoom(id, story, record);
      if (fault) return fault;
      if (record && isChore && !live.has(record.roomId)) return 'a live chore is on no screen';
      if (!record || erased.has(id)) continue;
      const faults = Object.keys(PARTS).map((part) => faultInValue(story, record, part, areClocksTrue));
      const lost = faults.find(Boolean) || faultInTicks(story, record);
      if (lost) return lost;
    }
    return [...live.keys()].every((id) => stories.has(id)) ? null : 'a record came from nowhere';
  }

  return { note, faultIn };
}
