import * as z from 'zod/mini';
import { deletionSchema } from '../records/facts';
import type { HomeRecord } from '../records/kinds';
import { recordOf, storyOf } from './facts';
import { newestDeletions } from './merge';

/** What is left of a tombstone after 30 days: its deletions, and no text. */
export const graveSchema = z.array(deletionSchema);

export type Grave = z.infer<typeof graveSchema>;

export const graveOf = (tombstone: HomeRecord): Grave => storyOf(tombstone).deletions;

/** Merges a copy of a record, from a device or a backup that has been long away, with what is left of it. */
export function mergeWithGrave<T extends HomeRecord>(record: T, grave: Grave = []): T {
  if (grave.length === 0) return record;
  const story = storyOf(record);
  const known = grave.filter(({ stamp }) => stamp >= story.since);
  if (known.length === 0) return record;
  const at = Math.max(story.at, ...known.map(({ stamp }) => stamp));
  return recordOf({ ...story, at, deletions: newestDeletions([...story.deletions, ...known]) });
}
