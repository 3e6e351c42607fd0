import { type Chore, type Home, namedPerson, type Person, takersOf, type Tick } from '@room-based-chore/core';
import { t } from '.';

/** What Who comes to. */
export function whoText(people: readonly Person[]): string {
  const names = people.map(({ name }) => name).join(', ');
  return people.length > 1
    ? t('who.inTurns', { names })
    : people.length === 1
      ? t('who.always', { name: names })
      : t('who.anyone');
}

/** Whose turn it is, or the name alone for a chore that is always theirs. */
export function turnText(home: Home, chore: Chore, personId?: string): string | undefined {
  const [next, after] = takersOf(home, chore);
  if (!next || !after) return next?.name;
  return next.id === personId ? t('who.yourTurn') : t('who.turn', { name: next.name });
}

export const doerName = (home: Home, made?: Tick): string | undefined =>
  namedPerson(home, made?.doneBy)?.name;
