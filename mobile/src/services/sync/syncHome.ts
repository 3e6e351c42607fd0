import {
  applySnapshot,
  type Cursor,
  type Home,
  type HomeRecord,
  type LocalRecord,
  markOffered,
  markSent,
  nextToSend,
  startSyncOver,
  toRecordSet,
  withdrawOffers,
  withMembership,
} from '@room-based-chore/core';
import { ApiFailure, failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import type { AppState } from '../state';
import type { AppStore } from '../store';
import { outgoing } from './outgoing';

const RECORDS_PER_PUSH = 500;
/** How often one round gives way to others' changes before it waits for the next. */
const MOST_TRIES = 4;

/** Whether the device is still in the same home, under the same code, as when `before` was taken. */
export const isSameShare = (before: AppState, now: AppState): boolean =>
  before.slot === now.slot && before.home?.membership.joinCode === now.home?.membership.joinCode;

const idsOf = (entries: LocalRecord<HomeRecord>[]) => entries.map(({ record }) => record.id);

/** One round with the server. */
export async function syncHome(
  store: AppStore,
  api: HouseholdsApi,
  code: string,
  flush: () => Promise<unknown>,
) {
  const atStart = store.getState();
  const isCurrent = () => isSameShare(atStart, store.getState());
  const apply = (change: (home: Home) => Home) => isCurrent() && store.updateHome(change);
  const sendable = () => (isCurrent() ? outgoing(store.getState()).sendable : []);

  function cursor(): Cursor {
    const { remoteVersion = 0, history } = store.getState().home?.membership ?? {};
    return { since: remoteVersion, history: history ?? undefined };
  }

  async function pull() {
    const earlier = sendable().some(({ offered }) => offered) || undefined;
    const snapshot = await api.changes(code, { ...cursor(), earlier }).catch((error: unknown) => {
      if (failureKind(error) !== 'cursor_ahead' || !isCurrent()) throw error;
      apply(startSyncOver);
      return api.changes(code, cursor());
    });
    apply((home) => applySnapshot(home, snapshot));
  }

  const refuse = (entries: LocalRecord<HomeRecord>[], reason: 'invalid' | 'full') =>
    store.setStatus({
      refused: new Map([
        ...store.getState().refused,
        ...entries.map(({ record }) => [record, reason] as const),
      ]),
    });

  /** Sends these records as they are now. What the server refuses is set aside, so it blocks nothing else. */
  async function push(ids: string[]): Promise<void> {
    const wanted = new Set(ids);
    const batch = sendable().filter(({ record }) => wanted.has(record.id));
    if (batch.length === 0) return;
    const [sent, builtOn] = [toRecordSet(batch.map(nextToSend)), cursor()];
    apply((home) => markOffered(home, sent));
    await flush();
    try {
      const { history } = await api.push(code, sent, builtOn);
      // The history is stored first, so that a restore can't take what is marked as sent unnoticed.
      apply((home) => withMembership(home, { history }));
      apply((home) => markSent(home, sent));
    } catch (error) {
      const kind = failureKind(error);
      if (kind !== 'offline') apply((home) => withdrawOffers(home, batch));
      if (kind !== 'invalid' && kind !== 'too_large') throw error;
      if (kind === 'too_large' && batch.some(({ base }) => !base)) {
        refuse(
          sendable().filter(({ base }) => !base),
          'full',
        );
        return push(ids);
      }
      if (batch.length === 1) return refuse(batch, 'invalid');
      const half = Math.ceil(batch.length / 2);
      await push(idsOf(batch.slice(0, half)));
      await push(idsOf(batch.slice(half)));
    }
  }

  /** Resolves to false if someone else changed one of the records first. */
  async function pushQueue(): Promise<boolean> {
    const ids = idsOf(sendable());
    try {
      for (let from = 0; from < ids.length; from += RECORDS_PER_PUSH)
        await push(ids.slice(from, from + RECORDS_PER_PUSH));
      return true;
    } catch (error) {
      if (failureKind(error) !== 'stale') throw error;
      return false;
    }
  }

  // A server that names its history also refuses a stale push, so changes need not wait for a long pull.
  if (cursor().history !== undefined) await pushQueue();
  for (let tries = 0; tries < MOST_TRIES && isCurrent(); tries++) {
    await pull();
    if (await pushQueue()) return;
  }
  if (isCurrent()) throw new ApiFailure('stale');
}
