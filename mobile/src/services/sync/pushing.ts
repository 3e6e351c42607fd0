import { type Entry, type RecordSet, recordSetOf } from '@room-based-chore/core';
import { failureKind } from '@/api/client';
import type { Refusal } from '../state';

const RECORDS_PER_PUSH = 500;

const isNewToServer = ({ local }: Entry) => local.absence !== undefined;

/** Sends the entries in batches. What the server refuses is singled out, so that it blocks nothing else. */
export async function pushEntries(
  entries: Entry[],
  push: (records: RecordSet) => Promise<unknown>,
  refuse: (entries: Entry[], reason: Refusal) => void,
): Promise<void> {
  let isFull = false;

  async function pushBatch(all: Entry[]): Promise<void> {
    if (isFull) refuse(all.filter(isNewToServer), 'full');
    const batch = isFull ? all.filter((entry) => !isNewToServer(entry)) : all;
    if (batch.length === 0) return;
    try {
      await push(recordSetOf(batch));
    } catch (error) {
      const kind = failureKind(error);
      if (kind !== 'invalid' && kind !== 'too_large') throw error;
      if (kind === 'too_large' && batch.some(isNewToServer)) {
        isFull = true;
        return pushBatch(batch);
      }
      if (batch.length === 1) return refuse(batch, 'invalid');
      const half = Math.ceil(batch.length / 2);
      await pushBatch(batch.slice(0, half));
      await pushBatch(batch.slice(half));
    }
  }

  for (let from = 0; from < entries.length; from += RECORDS_PER_PUSH)
    await pushBatch(entries.slice(from, from + RECORDS_PER_PUSH));
}
