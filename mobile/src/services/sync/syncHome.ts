import {
  applySnapshot,
  cursorOf,
  type Entry,
  type HomeRecord,
  isFromOldServer,
  type LocalRecord,
  type RecordSet,
  withChoresOfDeletedRooms,
} from '@room-based-chore/core';
import { ApiFailure } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import type { AppState, Refusal } from '../state';
import type { AppStore } from '../store';
import { outgoing } from './outgoing';
import { pushEntries } from './pushing';

/** A pull can bring more to send, as after a restore. What is left after this many waits for the next round. */
const MOST_PULLS = 3;

/** Whether the device is still in the same home, under the same code, as when `before` was taken. */
export const isStillInShare = (before: AppState, now: AppState): boolean =>
  before.slot === now.slot && before.home?.membership.joinCode === now.home?.membership.joinCode;

/** One round with the server. Nothing leaves the queue until a pull has shown that the server has it. */
export async function syncHome(store: AppStore, api: HouseholdsApi, code: string) {
  const atStart = store.getState();
  const isCurrent = () => isStillInShare(atStart, store.getState());
  const sent = new Set<LocalRecord<HomeRecord>>();
  const unsent = () => outgoing(store.getState()).sendable.filter(({ local }) => !sent.has(local));

  const push = async (records: RecordSet) => isCurrent() && api.push(code, records);

  function refuse(entries: Entry[], reason: Refusal) {
    const refusals = entries.map(({ record }) => [record, reason] as const);
    store.setStatus({ refused: new Map([...store.getState().refused, ...refusals]) });
  }

  for (let pulls = 0; pulls < MOST_PULLS && isCurrent(); pulls++) {
    const { home } = store.getState();
    const { remoteVersion = 0, mark = null } = home?.membership ?? {};
    // Until a snapshot has come, the server may be one that would drop a record's facts.
    const entries = mark && store.getState().syncFailure !== 'oldServer' ? unsent() : [];
    if (pulls > 0 && entries.length === 0) return;
    for (const { local } of entries) sent.add(local);
    await pushEntries(home ? withChoresOfDeletedRooms(home, entries) : [], push, refuse);

    const snapshot = await api.changes(code, cursorOf({ remoteVersion, mark }));
    if (isFromOldServer(snapshot)) throw new ApiFailure('oldServer');
    if (!isCurrent()) return;
    store.updateHome((latest) => applySnapshot(latest, snapshot));
    store.setStatus({ syncFailure: null });
  }
}
