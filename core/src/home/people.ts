import { rotaOf } from '../chore/rota';
import type { Chore, Person } from '../records/records';
import { compareCodeUnits, compareNames } from '../records/text';
import type { Home } from './home';
import { recordsOf, type Table } from './table';

const peopleByTable = new WeakMap<Table<Person>, readonly Person[]>();

/** Everyone who has not been removed, by name. */
export function livePeople({ people: table }: Home): readonly Person[] {
  const people =
    peopleByTable.get(table) ??
    recordsOf(table)
      .filter(({ deleted }) => !deleted)
      .sort((a, b) => compareNames(a.name, b.name) || compareCodeUnits(a.id, b.id));
  peopleByTable.set(table, people);
  return people;
}

/** Two names make a household. Until then no chore is anyone's. */
export const hasHousehold = (home: Home): boolean => livePeople(home).length >= 2;

export function findPerson(home: Home, id?: string | null): Person | undefined {
  const person = home.people.get(id ?? '')?.record;
  return person?.deleted ? undefined : person;
}

/** A person whose name may be shown beside a chore. */
export const namedPerson = (home: Home, id?: string | null): Person | undefined =>
  hasHousehold(home) ? findPerson(home, id) : undefined;

export const hasPhone = ({ phones = [] }: Person): boolean => phones.length > 0;

/** Those who take a chore, with the next one first. Someone who was removed drops out, and with nobody it is anyone's. */
export const takersOf = (home: Home, chore: Chore, rota = rotaOf(chore)): Person[] =>
  rota.flatMap((id) => namedPerson(home, id) ?? []);

/** Whose turn it is, or undefined for anyone's. */
export const turnOf = (home: Home, chore: Chore): Person | undefined =>
  namedPerson(
    home,
    rotaOf(chore).find((id) => findPerson(home, id)),
  );

/** Whether a turn belongs on a page. Undefined is anyone's. */
export type TurnFilter = (person: Person | undefined) => boolean;

/** Everything but the turns of other people who have a phone. */
export const mineOf =
  (personId?: string): TurnFilter =>
  (person) =>
    !person || person.id === personId || !hasPhone(person);

/** A tick is this device's person's, unless the turn is with someone who has no phone, or the device is nobody's. */
export function creditFor(home: Home, chore: Chore, personId?: string): string | undefined {
  const [me, turn] = [namedPerson(home, personId), turnOf(home, chore)];
  return (turn && (!me || !hasPhone(turn)) ? turn : me)?.id;
}

export const takerIdsOf = (home: Home, chore: Chore): string[] => takersOf(home, chore).map(({ id }) => id);
