import * as z from 'zod/mini';
import type { Membership } from '../home/membership';
import { versionSchema } from '../records/fields';
import { joinCodeSchema } from '../records/joinCode';
import { type Kind, KINDS, listsShapeOf, perList, type RecordLists, type RecordOf } from '../records/kinds';

export const OWNER_KEY_HEADER = 'X-Owner-Key';

/** The form of records' facts. A server says which it keeps, and an app exchanges nothing with an older one. */
export const WIRE_FORMAT = 4;

/** Where a device stands: the version that it has pulled to, and the `mark` that came with that. */
export interface Cursor {
  since: number;
  mark?: string;
}

/** A mark that no version has makes the server send the whole household. */
export const cursorOf = ({ remoteVersion, mark }: Pick<Membership, 'remoteVersion' | 'mark'>): Cursor => ({
  since: remoteVersion,
  mark: mark ?? 'none',
});

/** A server of an earlier release names no format, and before 1.2.0 no mark. */
const versionShape = {
  remoteVersion: versionSchema,
  mark: z._default(z.string(), ''),
  format: z._default(z.int(), 0),
};

export const isFromOldServer = ({ format }: { format: number }): boolean => format < WIRE_FORMAT;

const anyRecordSchema = z.looseObject({ id: z.string() });

const snapshotEnvelopeSchema = z.object({
  ...versionShape,
  purgedVersion: z._default(versionSchema, 0),
  full: z.boolean(),
  household: z.nullable(anyRecordSchema),
  ...listsShapeOf(() => anyRecordSchema),
});

/** A record that this release can't read, as a later one may write, is named and stops no other. */
function readRecords({ household, ...rest }: z.infer<typeof snapshotEnvelopeSchema>) {
  const unreadable: string[] = [];
  const readable = <K extends Kind>(kind: K, records: { id: string }[]): RecordOf<K>[] =>
    records.flatMap((record) => {
      const { data } = KINDS[kind].schema.safeParse(record);
      if (!data) unreadable.push(record.id);
      return data ?? [];
    });
  return {
    ...rest,
    household: readable('household', household ? [household] : [])[0] ?? null,
    ...perList<RecordLists>((kind) => readable(kind, rest[kind])),
    unreadable,
  };
}

export const snapshotSchema = z.pipe(snapshotEnvelopeSchema, z.transform(readRecords));
export const pushReplySchema = z.object(versionShape);
export const shareReplySchema = z.extend(pushReplySchema, { joinCode: joinCodeSchema });

export const ERROR_STATUS = {
  invalid: 400,
  not_owner: 403,
  not_found: 404,
  cursor_ahead: 409,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type ShareReply = z.infer<typeof shareReplySchema>;
