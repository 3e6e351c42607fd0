import { type EditContext, emptyHome, type Home } from '../home/home';
import { type Author, LONG_AGO, revise } from '../merge/revise';
import { LIMITS } from '../records/limits';
import type { Household } from '../records/records';
import { tidyName } from '../records/text';
import { nameProblem, type Outcome, unlessProblems } from './outcome';

/** For a household that is missing or unreadable. It is older than anything, so the real one wins if sync brings it. */
export const standInHousehold = (id: string, name: string): Household => ({
  id,
  name,
  updatedAt: LONG_AGO.toISOString(),
});

export const startHome = (name: string, { now, newId }: EditContext): Home =>
  emptyHome({ id: newId(), name, updatedAt: now.toISOString() }, now);

export function renameHousehold(home: Home, typed: string, author: Author): Outcome {
  const name = tidyName(typed);
  const { record } = home.household;
  return unlessProblems({ name: nameProblem(name, LIMITS.householdName) }, () => ({
    household: name === record.name ? null : revise('household', record, { name }, author),
  }));
}
