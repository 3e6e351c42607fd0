import { type HomeRecord, type LocalRecord, queuedEntries } from '@room-based-chore/core';
import type { AppState } from '../state';

/** Why a queued change is not being sent. One to a record that can't be read here would undo part of it. */
export type Holdup = 'invalid' | 'full' | 'unreadable';

/** The queue, sorted into what can be sent and what is held up. */
export function outgoing({ home, refused }: Pick<AppState, 'home' | 'refused'>) {
  const unreadable = new Set(home?.membership.unreadable);
  const queue: Record<Holdup | 'sendable', LocalRecord<HomeRecord>[]> = {
    sendable: [],
    invalid: [],
    full: [],
    unreadable: [],
  };
  for (const local of queuedEntries(home))
    queue[unreadable.has(local.record.id) ? 'unreadable' : (refused.get(local.record) ?? 'sendable')].push(
      local,
    );
  return queue;
}
