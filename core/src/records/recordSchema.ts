import * as z from 'zod/mini';
import { factsSchema, factsShape, type StoredFacts } from './facts';
import { instantSchema } from './fields';
import { LIMITS } from './limits';

/** Changing one of these can be undone, so its last few values are kept. Any other field has only a stamp. */
export const UNDOABLE_FIELDS: readonly string[] = ['roomId', 'pausedUntil', 'monthDay', 'who'];

type Shape = Record<string, z.ZodMiniType>;

/** How much a record holds that this release doesn't know, in characters of JSON. */
function unknownSize(shape: Shape, record: { facts?: StoredFacts }): number {
  function sizeBeyond(known: object, held: object = {}) {
    let size = 0;
    for (const key in held)
      if (!Object.hasOwn(known, key))
        size += key.length + JSON.stringify(held[key as keyof object] ?? null).length;
    return size;
  }
  const { facts } = record;
  return (
    sizeBeyond(shape, record) +
    sizeBeyond(factsShape, facts) +
    sizeBeyond(shape, facts?.stamps) +
    sizeBeyond(shape, facts?.changes)
  );
}

/** Undo can make any of a field's kept values its value again, so each must be one that it can have. */
const areChangesValid = (shape: Shape, facts?: StoredFacts) =>
  !facts?.changes ||
  Object.entries(facts.changes).every(
    ([field, list]) =>
      !Object.hasOwn(shape, field) ||
      (UNDOABLE_FIELDS.includes(field) &&
        list.every(([, , value]) => shape[field]?.safeParse(value ?? undefined).success)),
  );

/** The schema of a kind of record with these fields. Fields that a later release adds are kept. */
export function recordSchemaOf<Fields extends Shape>(fields: Fields) {
  const shape = { ...fields, updatedAt: instantSchema, facts: z.optional(factsSchema) };
  const withFacts = (record: unknown) => record as { facts?: StoredFacts };
  return z.looseObject(shape).check(
    z.refine(
      (record) => unknownSize(shape, withFacts(record)) <= LIMITS.unknownFields,
      `must have at most ${LIMITS.unknownFields} characters of fields that this release doesn't know`,
    ),
    z.refine((record) => areChangesValid(shape, withFacts(record).facts), {
      path: ['facts', 'changes'],
      error: 'must hold only values that its fields can have',
    }),
  ) as z.ZodMiniType as z.ZodMiniType<z.infer<z.ZodMiniObject<typeof shape>>>;
}
