import {
  changedIds,
  entriesOf,
  type Entry,
  type Home,
  type HomeRecord,
  inSafeOrder,
  LIST_KINDS,
} from '@room-based-chore/core';
import type { StoredState } from '../state';
import { FORMAT_VERSION, homeKeys, KEYS, type KeyValueStorage } from './format';
import type { Entries } from './readEntries';

/** Steps run in order, and the process may die inside or after any of them. Each is safe to repeat. */
export type Step = (storage: KeyValueStorage) => Promise<void>;

type Pair = [key: string, value: unknown];

const setText = (pairs: [string, string][]): Step[] =>
  pairs.length > 0 ? [(storage) => storage.multiSet(pairs)] : [];
const set = (...pairs: Pair[]) => setText(pairs.map(([key, value]) => [key, JSON.stringify(value)]));
const remove = (keys: string[]): Step[] => (keys.length > 0 ? [(storage) => storage.multiRemove(keys)] : []);

const removeWhere =
  (matches: (key: string) => boolean): Step =>
  async (storage) => {
    for (const step of remove((await storage.getAllKeys()).filter(matches))) await step(storage);
  };

const headFor = (slot: string | null): Pair => [KEYS.head, { format: FORMAT_VERSION, slot }];

const belongsToOtherSlot = (key: string, slot: string) =>
  key.startsWith(KEYS.homes) && !key.startsWith(homeKeys(slot).all);

const changedEntries = (previous: Home, next: Home): Entry[] => [
  ...(previous.household === next.household
    ? []
    : [{ kind: 'household' as const, record: next.household.record, local: next.household }]),
  ...LIST_KINDS.flatMap((kind) =>
    changedIds<HomeRecord>(previous[kind], next[kind]).flatMap((id) => {
      const local = next[kind].get(id);
      return local ? { kind, record: local.record, local } : [];
    }),
  ),
];

const droppedKeys = (slot: string, previous: Home, next: Home): string[] =>
  LIST_KINDS.flatMap((kind) =>
    changedIds<HomeRecord>(previous[kind], next[kind])
      .filter((id) => !next[kind].has(id))
      .map((id) => homeKeys(slot).record(kind, id)),
  ).reverse();

function changedRecords(slot: string, previous: Home | undefined, next: Home): Pair[] {
  const keys = homeKeys(slot);
  const entries = inSafeOrder(previous ? changedEntries(previous, next) : entriesOf(next));
  const purged: Pair[] =
    previous?.purged === next.purged || next.purged.size === 0 ? [] : [[keys.purged, [...next.purged]]];
  return [
    ...purged,
    ...entries.map(({ kind, record, local }): Pair => [keys.record(kind, record.id), local]),
  ];
}

/** The cursor is in the membership, so that goes last: it never gets ahead of the records it covers. */
function homeSteps(slot: string, previous: Home, next: Home): Step[] {
  const keys = homeKeys(slot);
  return [
    ...set(...changedRecords(slot, previous, next)),
    ...remove(droppedKeys(slot, previous, next)),
    ...(previous.membership === next.membership ? [] : set([keys.membership, next.membership])),
  ];
}

const everything = (slot: string, home: Home, { settings }: StoredState): Pair[] => [
  ...changedRecords(slot, undefined, home),
  [homeKeys(slot).membership, home.membership],
  [KEYS.settings, settings],
];

const OUTLIVING_A_HOME: string[] = [KEYS.head, KEYS.revocations, KEYS.reminderLog];

const eraseSteps = (): Step[] => [
  ...set(headFor(null)),
  removeWhere((key) => key.startsWith(KEYS.all) && !OUTLIVING_A_HOME.includes(key)),
  ...remove([KEYS.head]),
];

const revocationSteps = ({ revocations }: StoredState) =>
  revocations.length > 0 ? set([KEYS.revocations, revocations]) : remove([KEYS.revocations]);

const logSteps = ({ reminderLog }: StoredState) =>
  reminderLog.planned || reminderLog.spentDays.length > 0
    ? set([KEYS.reminderLog, reminderLog])
    : remove([KEYS.reminderLog]);

/** Only what changed is written. */
export const stepsBetween = (previous: StoredState, next: StoredState): Step[] => [
  ...householdSteps(previous, next),
  ...(previous.reminderLog === next.reminderLog ? [] : logSteps(next)),
];

/** A revocation goes first, since what follows drops the key that it needs. */
function householdSteps(previous: StoredState, next: StoredState): Step[] {
  const { home, slot } = next;
  const erases = previous.home !== null && home === null;
  const steps = erases || previous.revocations !== next.revocations ? revocationSteps(next) : [];
  if (!home || !slot) return erases ? [...steps, ...eraseSteps()] : steps;

  if (!previous.home || previous.slot !== slot) {
    // The new home is written beside the old one, and the head turns to it only once it is whole.
    return [
      ...steps,
      ...set(headFor(previous.slot)),
      ...set(...everything(slot, home, next)),
      ...set(headFor(slot)),
      removeWhere((key) => belongsToOtherSlot(key, slot)),
    ];
  }
  return [
    ...steps,
    ...homeSteps(slot, previous.home, home),
    ...(previous.settings === next.settings ? [] : set([KEYS.settings, next.settings])),
  ];
}

/** Room for the little else that a replacement writes: settings, a revocation and the head. */
const ROOM_TO_SPARE = ' '.repeat(2000);

/** Writes a home where it would go, to learn whether it fits before anything depends on that. */
export function trialSteps(previousSlot: string | null, slot: string, home: Home) {
  const keys = homeKeys(slot);
  const spare = `${keys.all}spare`;
  return {
    trial: [
      ...set(headFor(previousSlot)),
      ...set(
        ...changedRecords(slot, undefined, home),
        [keys.membership, home.membership],
        [spare, ROOM_TO_SPARE],
      ),
      ...remove([spare]),
    ],
    retreat: [removeWhere((key) => key.startsWith(keys.all)), ...remove(previousSlot ? [] : [KEYS.head])],
  };
}

/** The head says that the migration is done, so it goes last. */
export function migrationSteps(stored: Entries, migrated: Entries): Step[] {
  if (stored === migrated) return [];
  const changed = [...migrated].filter(([key, value]) => stored.get(key) !== value);
  return [
    ...setText(changed.filter(([key]) => key !== KEYS.head)),
    ...remove([...stored.keys()].filter((key) => !migrated.has(key))),
    ...setText(changed.filter(([key]) => key === KEYS.head)),
  ];
}

/** Copies unreadable entries aside, and only then replaces them with their stand-ins or removes them. */
export function mendingSteps(entries: Entries, damaged: string[], stored: StoredState, now: Date): Step[] {
  const { home, slot } = stored;
  const copies = damaged.map((key): [string, string] => [
    `${KEYS.aside}${now.getTime()}/${key}`,
    entries.get(key) ?? '',
  ]);
  if (!home || !slot) return [...setText(copies), ...remove(damaged)];
  const standIns = new Map(
    [headFor(slot), ...everything(slot, home, stored)].filter(([key]) => damaged.includes(key)),
  );
  return [
    ...setText(copies),
    ...set([homeKeys(slot).membership, home.membership]),
    ...set(...standIns),
    ...remove(damaged.filter((key) => !standIns.has(key))),
  ];
}

/** Finishes a deletion or a replacement that was cut short. */
export function leftoverSteps(entries: Entries, { slot }: StoredState): Step[] {
  if (slot === null) return entries.has(KEYS.head) ? eraseSteps() : [];
  return remove([...entries.keys()].filter((key) => belongsToOtherSlot(key, slot)));
}
