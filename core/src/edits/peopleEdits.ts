import { dayOf } from '../calendar/days';
import { withWho } from '../chore/rota';
import { commit, type EditContext, type Home } from '../home/home';
import { findPerson, livePeople, takerIdsOf } from '../home/people';
import { recordsOf } from '../home/table';
import { choresInRoom, findChore, findRoom } from '../home/views';
import { deletionsInForce } from '../merge/deletions';
import { factsOf } from '../merge/facts';
import { type Author, revise, tombstoneOf } from '../merge/revise';
import { changedFields, isSameData } from '../records/canonical';
import { LIMITS } from '../records/limits';
import type { Person } from '../records/records';
import { nameKey, tidyName } from '../records/text';
import { nameProblem, type Outcome, type Problems, unlessProblems } from './outcome';

/** What is left where a removed person's name was. */
const ERASED_NAME = '–';

function problemWith(home: Home, name: string, exceptId?: string): Problems {
  const isTaken = livePeople(home).some(
    (other) => other.id !== exceptId && nameKey(other.name) === nameKey(name),
  );
  return { name: nameProblem(name, LIMITS.personName) ?? (isTaken ? { kind: 'nameTaken' } : undefined) };
}

export function addPerson(home: Home, typed: string, { now, newId }: EditContext): Outcome {
  if (livePeople(home).length >= LIMITS.people)
    return { problems: { form: { kind: 'tooManyPeople', limit: LIMITS.people } } };
  const name = tidyName(typed);
  return unlessProblems(problemWith(home, name), () => ({
    people: [{ id: newId().slice(-8), name, updatedAt: now.toISOString(), deleted: false }],
  }));
}

export function renamePerson(home: Home, id: string, typed: string, author: Author): Outcome {
  const [person, name] = [findPerson(home, id), tidyName(typed)];
  if (!person) return { problems: { form: { kind: 'personGone' } } };
  return unlessProblems(problemWith(home, name, id), () => ({
    people: [revise('people', person, changedFields(person, { name }), author)],
  }));
}

/** It rewrites no chore. */
export function removePerson(home: Home, id: string, author: Author): Outcome {
  const person = findPerson(home, id);
  return { changes: { people: person ? [tombstoneOf('people', person, author)] : [] } };
}

/** The person, with this device among their phones or not. */
export function withPhone(
  person: Person,
  isTheirs: boolean,
  author: Author,
  others = person.phones ?? [],
): Person {
  const phones = [
    ...others.filter((id) => id !== author.by).slice(1 - LIMITS.people),
    ...(isTheirs && author.by ? [author.by] : []),
  ].sort();
  return isSameData(phones, person.phones ?? []) ? person : revise('people', person, { phones }, author);
}

/**
 * Each device keeps its own place among people's phones true, so two that claim a name at once both end up there. In
 * a home that isn't shared no other phone counts. It also erases the names that this device removed, once
 * that can no longer be undone.
 */
export function tidyPeople(
  home: Home,
  personId: string | undefined,
  author: Author,
  undoableId?: string,
): Home {
  const people = recordsOf(home.people).map((person) => {
    if (!person.deleted)
      return withPhone(person, person.id === personId, author, home.membership.joinCode ? person.phones : []);
    if (person.name === ERASED_NAME || person.id === undoableId) return person;
    const isOursToErase = deletionsInForce(factsOf('people', person)).some(({ by }) => by === author.by);
    return isOursToErase ? revise('people', person, { name: ERASED_NAME }, author) : person;
  });
  return commit(home, { people });
}

export function setWhoInRoom(home: Home, roomId: string, who: readonly string[], author: Author): Outcome {
  if (!findRoom(home, roomId)) return { problems: { form: { kind: 'roomGone' } } };
  const chores = choresInRoom(home, roomId, dayOf(author.now)).filter(
    (chore) => !isSameData(takerIdsOf(home, chore), who),
  );
  return { changes: { chores: chores.map((chore) => withWho(chore, who, author)) } };
}

/** Puts one of those who take a chore first. */
export function giveTurn(home: Home, choreId: string, personId: string, author: Author): Outcome {
  const chore = findChore(home, choreId, dayOf(author.now));
  const others = chore ? takerIdsOf(home, chore).filter((id) => id !== personId) : [];
  return { changes: { chores: chore ? [withWho(chore, [personId, ...others], author)] : [] } };
}
