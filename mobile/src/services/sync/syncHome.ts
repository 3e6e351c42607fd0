import {
  applySnapshot,
  type Home,
  type HomeRecord,
  markSent,
  queuedRecords,
  startSyncOver,
  toRecordSet,
} from '@room-based-chore/core';
import { failureKind } from '../../api/client';
import type { HouseholdsApi } from '../../api/households';
import { type AppState, type AppStore, updateHome } from '../state';

const RECORDS_PER_PUSH = 500;

/** The queue, less what the server has turned down. */
export const sendableRecords = ({ home, refused }: AppState): HomeRecord[] =>
  queuedRecords(home).filter((record) => !refused.has(record));

/** Whether the device is still in the same home, under the same code, as when `before` was taken. */
export const isSameShare = (before: AppState, now: AppState): boolean =>
  before.slot === now.slot && before.home?.membership.joinCode === now.home?.membership.joinCode;

/** One round with the server. It pulls first, because a push could hide that the cursor is ahead. */
export async function syncHome(store: AppStore, api: HouseholdsApi, code: string): Promise<void> {
  const atStart = store.getState();
  const isCurrent = () => isSameShare(atStart, store.getState());
  const apply = (change: (home: Home) => Home) => isCurrent() && updateHome(store, change);

  async function pull() {
    const snapshot = await api.changes(code, store.getState().home?.membership.remoteVersion ?? 0);
    apply((home) => applySnapshot(home, snapshot));
  }

  /** A refused batch is halved until the records at fault stand alone, so they block nothing else. */
  async function push(records: HomeRecord[]): Promise<void> {
    if (!isCurrent()) return;
    const sent = toRecordSet(records);
    try {
      await api.push(code, sent);
      apply((home) => markSent(home, sent));
    } catch (error) {
      if (!['invalid', 'too_large'].includes(failureKind(error))) throw error;
      if (records.length === 1)
        return store.setState(({ refused }) => ({ refused: new Set([...refused, ...records]) }));
      const half = Math.ceil(records.length / 2);
      await push(records.slice(0, half));
      await push(records.slice(half));
    }
  }

  await pull().catch((error: unknown) => {
    if (failureKind(error) !== 'cursor_ahead' || !isCurrent()) throw error;
    apply(startSyncOver);
    return pull();
  });

  const queue = sendableRecords(store.getState());
  for (let from = 0; from < queue.length; from += RECORDS_PER_PUSH)
    await push(queue.slice(from, from + RECORDS_PER_PUSH));
}
