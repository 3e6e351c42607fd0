import { type HomeRecord, type LocalRecord, queuedEntries } from '@room-based-chore/core';
import type { AppState, Refusal } from '../state';

/** Why a queued change is not being sent. No pull could confirm one to a record that can't be read here. */
export type Holdup = Refusal | 'unreadable';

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
