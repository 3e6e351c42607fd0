import { isFinished } from '../chore/state';
import type { Home } from '../home/home';
import { recordsOf, type Table } from '../home/table';
import { countChores, findRoom, liveRooms } from '../home/views';
import type { Change } from '../merge/changes';
import { deletionsInForce } from '../merge/deletions';
import { factsOf, hasFacts } from '../merge/facts';
import { mergeWithPurged } from '../merge/purged';
import { revive } from '../merge/revise';
import type { DeletionValue } from '../records/facts';
import type { RecordOf } from '../records/kinds';
import { LIMITS } from '../records/limits';
import type { Chore, Room } from '../records/records';
import { compareNames } from '../records/text';
import type { Outcome } from './outcome';

/** A room, with the chores that went with it, or a chore on its own. */
export interface DeletedItem {
  id: string;
  name: string;
  room?: Room;
  chores: Chore[];
  /** For a chore on its own. */
  roomName?: string;
  /** Null if the deletion is too old for this device to remember. */
  deletedAt: Date | null;
  /** Whether the backup, if there is one, holds it undeleted. */
  isInBackup: boolean;
}

interface Gone<T> {
  record: T;
  deletion?: Change<DeletionValue>;
  isInBackup: boolean;
}

/** The tombstones, and the records that only the backup has, each with all that either knows of it. */
function goneOf<K extends 'rooms' | 'chores'>(kind: K, home: Home, backup?: Home): Gone<RecordOf<K>>[] {
  const saved = recordsOf<RecordOf<K>>((backup?.[kind] ?? new Map()) as Table<RecordOf<K>>).filter(
    ({ deleted }) => !deleted,
  );
  const savedIds = new Set(saved.map(({ id }) => id));
  const records = [
    ...recordsOf(home[kind] as Table<RecordOf<K>>).filter(({ deleted }) => deleted),
    ...saved
      .filter(({ id }) => !home[kind].has(id))
      .map((record) => mergeWithPurged(kind, record, home.purged.get(record.id))),
  ];
  return records.map((record) => ({
    record,
    deletion: deletionsInForce(factsOf(kind, record)).at(-1),
    isInBackup: savedIds.has(record.id),
  }));
}

/** What can be brought back, the latest first. A one-off that was done stays done. */
export function deletedItems(home: Home, backup?: Home): DeletedItem[] {
  const itemOf = ({ record: { id, name }, deletion, isInBackup }: Gone<Room | Chore>): DeletedItem => ({
    ...{ id, name, isInBackup, chores: [] },
    deletedAt: deletion ? new Date(deletion.stamp) : null,
  });
  const items = new Map<string, DeletedItem>(
    goneOf('rooms', home, backup).map((gone) => [gone.record.id, { ...itemOf(gone), room: gone.record }]),
  );
  for (const gone of goneOf('chores', home, backup)) {
    const { record: chore, deletion } = gone;
    if (isFinished(chore) || deletion?.value.finishedBy !== undefined) continue;
    const withRoom = items.get(chore.roomId);
    // A whole record doesn't say why it was deleted, but one that went with its room went at the same instant.
    const wentWithRoom =
      !deletion ||
      deletion.value.lastMove !== undefined ||
      (!hasFacts(chore) && deletion.stamp === withRoom?.deletedAt?.getTime());
    const roomName = (withRoom ?? findRoom(home, chore.roomId))?.name;
    if (withRoom && wentWithRoom) withRoom.chores.push(chore);
    else items.set(chore.id, { ...itemOf(gone), chores: [chore], roomName });
  }
  const timeOfItem = ({ deletedAt }: DeletedItem) => deletedAt?.getTime() ?? 0;
  return [...items.values()].sort((a, b) => timeOfItem(b) - timeOfItem(a) || compareNames(a.name, b.name));
}

/** The ids of the items that were deleted after a backup was saved. */
export const deletedSince = (items: DeletedItem[], savedAt: string): string[] =>
  items
    .filter(({ isInBackup, deletedAt }) => isInBackup || (deletedAt && deletedAt > new Date(savedAt)))
    .map(({ id }) => id);

/** A chore whose room is deleted too brings back the room, though not the room's other chores. */
export function bringBack(home: Home, ids: ReadonlySet<string>, now: Date, backup?: Home): Outcome {
  const items = deletedItems(home, backup);
  const chores = items.filter(({ id }) => ids.has(id)).flatMap((item) => item.chores);
  const needed = new Set(chores.map(({ roomId }) => roomId));
  const rooms = items.flatMap(({ id, room }) => (room && (ids.has(id) || needed.has(id)) ? room : []));
  if (rooms.length > 0 && liveRooms(home).length + rooms.length > LIMITS.rooms)
    return { problems: { form: { kind: 'tooManyRooms', limit: LIMITS.rooms } } };
  if (chores.length > 0 && countChores(home) + chores.length > LIMITS.chores)
    return { problems: { form: { kind: 'tooManyChores', limit: LIMITS.chores } } };
  return {
    changes: {
      rooms: rooms.map((room) => revive('rooms', room, now)),
      chores: chores.map((chore) => revive('chores', chore, now)),
    },
  };
}
