import { type HomeRecord, type Kept, queuedEntries } from '@room-based-chore/core';
import type { AppState } from '../state';

/** Why a queued change is not being sent. One to a record that can't be read here would undo part of it. */
export type Holdup = 'invalid' | 'full' | 'unreadable';

/** The queue, sorted into what can be sent and what is held up. */
export function outgoing({ home, refused }: Pick<AppState, 'home' | 'refused'>) {
  const unreadable = new Set(home?.membership.unreadable);
  const queue: Record<Holdup | 'sendable', Kept<HomeRecord>[]> = {
    sendable: [],
    invalid: [],
    full: [],
    unreadable: [],
  };
  for (const kept of queuedEntries(home))
    queue[unreadable.has(kept.record.id) ? 'unreadable' : (refused.get(kept.record) ?? 'sendable')].push(
      kept,
    );
  return queue;
}
