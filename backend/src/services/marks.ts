import { type PushReply, WIRE_FORMAT } from '@room-based-chore/core';
import { randomInt } from 'node:crypto';
import { FIRST_MARK, type Share } from '../models/shareStore';

// A restored backup hands out the same version numbers again, so each version also gets a random name.

const LENGTH = FIRST_MARK.length;
/** A device that is further behind than this gets the whole household, which does it no harm. */
const MARKS_KEPT = 128;

const drawMark = () =>
  randomInt(36 ** LENGTH)
    .toString(36)
    .padStart(LENGTH, '0');

export const withNextVersion = (share: Share): Share => ({
  ...share,
  version: share.version + 1,
  marks: (share.marks + drawMark()).slice(-MARKS_KEPT * LENGTH),
});

/** Undefined for a version that the share has yet to reach, or passed long ago. */
export function markOf({ version: latest, marks }: Share, version = latest): string | undefined {
  const end = marks.length - (latest - version) * LENGTH;
  return end >= LENGTH && end <= marks.length ? marks.slice(end - LENGTH, end) : undefined;
}

/** How every reply names the share's version. */
export const versionOf = (share: Share): PushReply => ({
  remoteVersion: share.version,
  mark: markOf(share) ?? '',
  format: WIRE_FORMAT,
});
