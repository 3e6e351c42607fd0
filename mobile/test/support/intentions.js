// What people did, as each saw it on their own phone, and what that entitles them to. It shares no code with sync.

const THINGS = {
  name: ['name'],
  note: ['note'],
  room: ['roomId'],
  colour: ['color'],
  place: ['sortOrder'],
  tick: ['dueDate', 'prevDueDate', 'lastDoneAt', 'lastDoneBy'],
};

const valueOf = (record, thing) => JSON.stringify(THINGS[thing].map((field) => record[field]));

export const liveRecords = (home) =>
  new Map(
    [home.household, ...home.rooms.values(), ...home.chores.values()]
      .filter(({ record }) => !record.deleted)
      .map(({ record }) => [record.id, record]),
  );

export function createIntentions(home) {
  const stories = new Map();
  const tell = (record) =>
    stories.set(record.id, { first: record, changes: [], deletions: [], wasFinished: false });
  liveRecords(home).forEach(tell);
  const weather = { months: 0, restores: 0 };

  function note(phone, before, after) {
    const [was, is] = [liveRecords(before), liveRecords(after)];
    for (const [id, record] of is) {
      if (!stories.has(id)) tell(record);
      const story = stories.get(id);
      story.wasFinished ||= record.recurrence === 'once' && record.lastDoneAt !== null;
      for (const thing of was.has(id) ? Object.keys(THINGS) : []) {
        const [from, to] = [valueOf(was.get(id), thing), valueOf(record, thing)];
        if (from !== to) story.changes.push({ phone, thing, from, to });
      }
    }
    for (const [id, record] of was) {
      if (is.has(id)) continue;
      const withRoom = 'roomId' in record && !is.has(record.roomId);
      const choresSeen = [...was.values()].filter(({ roomId }) => roomId === id).map((chore) => chore.id);
      stories.get(id).deletions.push({ withRoom, roomId: record.roomId, choresSeen });
    }
  }

  const movesOf = (story) => story.changes.filter(({ thing }) => thing === 'room');

  /** A value may stand if someone chose it and nobody who saw it replaced it for good. */
  function faultInValue({ first, changes: all }, record, thing) {
    const changes = all.filter((change) => change.thing === thing);
    const value = valueOf(record, thing);
    if (changes.length === 0) return value !== valueOf(first, thing) && `a ${thing} changed by itself`;
    if (changes.every(({ phone }) => phone === changes[0].phone) && value === changes.at(-1).to) return false;
    const chosenAt = changes.findLastIndex(({ to }) => to === value);
    const isOthersToo = changes.some(({ phone }) => phone !== changes[0].phone);
    const isChosenTwice =
      changes.filter(({ to }) => to === value).length + Number(value === valueOf(first, thing)) > 1;
    const wasReplaced = changes.some(({ from }) => from === value);
    if (chosenAt >= 0 && isOthersToo && (!wasReplaced || isChosenTwice)) return false;
    // After a restore, or a lost reply and 30 days, two changes to one thing may be told apart only by stamps.
    if (chosenAt >= 0 && weather.restores + weather.months > 0 && all.length > changes.length) return false;
    return `a change of ${thing} was lost`;
  }

  function faultInChore(story, record) {
    const { deletions, wasFinished } = story;
    const moves = movesOf(story);
    if (record) {
      // Once a tombstone is purged, a phone can't tell a deletion by hand from the kinds that yield.
      const isUnknowable = weather.months > 0 && (moves.length > 0 || wasFinished);
      const stands = deletions.some(({ withRoom }) => !withRoom || moves.length === 0);
      return stands && !isUnknowable && 'a deleted chore came back';
    }
    if (deletions.length === 0) return !wasFinished && 'a chore vanished';
    const wasMovedOut =
      moves.length === 1 &&
      deletions.every(({ withRoom, roomId }) => withRoom && JSON.stringify([roomId]) === moves[0].from);
    return wasMovedOut && !wasFinished && weather.months === 0 && 'a chore went with a room that it had left';
  }

  function faultInRoom(id, { deletions }, record) {
    if (!record) return deletions.length === 0 && 'a room vanished';
    const hasBeenIn = (story) =>
      story.first.roomId === id || movesOf(story).some(({ to }) => to.includes(id));
    const isNewcomer = (story) =>
      hasBeenIn(story) &&
      (movesOf(story).length > 0 || deletions.some(({ choresSeen }) => !choresSeen.includes(story.first.id)));
    return deletions.length > 0 && ![...stories.values()].some(isNewcomer) && 'a deleted room came back';
  }

  function faultIn(end) {
    const live = liveRecords(end);
    for (const [id, story] of stories) {
      const record = live.get(id);
      const isChore = 'roomId' in story.first;
      const fault = isChore ? faultInChore(story, record) : faultInRoom(id, story, record);
      if (fault) return fault;
      if (record && isChore && !live.has(record.roomId)) return 'a live chore is on no screen';
      // What was deleted and came back contradicted everything that its deleter didn't know.
      const lost =
        record &&
        story.deletions.length === 0 &&
        !(story.wasFinished && weather.months > 0) &&
        Object.keys(THINGS)
          .map((thing) => faultInValue(story, record, thing))
          .find(Boolean);
      if (lost) return lost;
    }
    return [...live.keys()].every((id) => stories.has(id)) ? null : 'a record came from nowhere';
  }

  return { note, weather, faultIn };
}
