import { type Entry, queuedEntries } from '@room-based-chore/core';
import type { AppState, Refusal } from '../state';

/** Why a queued change is not being sent. No pull could confirm one to a record that can't be read here. */
export type Holdup = Refusal | 'unreadable';

/** The queue, sorted into what can be sent and what is held up. */
export function outgoing({ home, refused }: Pick<AppState, 'home' | 'refused'>) {
  const unreadable = new Set(home?.membership.unreadable);
  const queue: Record<Holdup | 'sendable', Entry[]> = {
    sendable: [],
    invalid: [],
    full: [],
    unreadable: [],
  };
  for (const entry of queuedEntries(home))
    queue[unreadable.has(entry.record.id) ? 'unreadable' : (refused.get(entry.record) ?? 'sendable')].push(
      entry,
    );
  return queue;
}
