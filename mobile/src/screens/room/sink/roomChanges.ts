import {
  changedIds,
  type Chore,
  choresInRoom,
  compareVersions,
  type Home,
  orderChores,
  summariseRoom,
} from '@room-based-chore/core';
import type { AppState } from '@/services/state';
import type { RoomPage } from './order';
import type { RoomChange } from './sink';

export function pageOf({ home, today }: AppState, roomId: string): RoomPage {
  const chores = home ? orderChores(choresInRoom(home, roomId, today), today) : [];
  return {
    choreIds: chores.map(({ id }) => id),
    isQuiet: chores.length > 0 && Boolean(home && summariseRoom(home, roomId, today)?.isQuiet),
  };
}

const isTicking = (old?: Chore, chore?: Chore) =>
  old !== undefined && chore?.deleted === false && (chore.lastDoneAt ?? '') > (old.lastDoneAt ?? '');

/** What one write to the store did to a room's chores. */
export function changeIn(roomId: string, before: Home['chores'], after: Home['chores']): RoomChange {
  const changes = changedIds(before, after)
    .map((id) => ({ id, old: before.get(id)?.record, chore: after.get(id)?.record }))
    .filter(({ old, chore }) => old?.roomId === roomId || chore?.roomId === roomId)
    // Being sent, or read again from storage, changes nothing in a chore.
    .filter(({ old, chore }) => !old || !chore || compareVersions(old, chore) !== 0);
  const ids = changes.map(({ id }) => id);
  return {
    ids,
    surprises: ids.filter((id) => !after.get(id)?.queued),
    isTick: changes.some(({ old, chore }) => isTicking(old, chore)),
  };
}
