import { type Day, dayNumber } from '../calendar/days';
import { changeOf, withChange } from '../merge/changes';
import type { Facts } from '../merge/facts';
import { type Author, rewrite, stampAfter } from '../merge/revise';
import { KEPT, type StepKind, type StepValue } from '../records/facts';
import type { Chore } from '../records/records';

interface NewStep {
  kind: StepKind;
  from: Day;
  to: Day;
  /** The id of a tick that was made earlier. */
  tick?: string;
  /** By default, every step there is. */
  knew?: string[];
}

/** The steps with one more. A tick shares its step's stamp, so that is also later than every tick, and than Who. */
export function withStep(facts: Facts<Chore>, { kind, from, to, tick, knew }: NewStep, { by, now }: Author) {
  const stamp = stampAfter(
    facts,
    now,
    facts.steps[0]?.stamp,
    facts.ticks[0]?.stamp,
    facts.changes.get('who')?.[0]?.stamp,
  );
  const days = [dayNumber(from), dayNumber(to)] as const;
  const value: StepValue = tick ? [kind, ...days, tick] : [kind, ...days];
  return {
    steps: withChange(
      facts.steps,
      KEPT.steps,
      changeOf(stamp, by, value, { knew: knew ?? facts.steps.map(({ id }) => id) }),
    ),
  };
}

export const addStep = (chore: Chore, step: NewStep, author: Author): Chore =>
  rewrite('chores', chore, author.now, (facts) => withStep(facts, step, author));

/** A new date ends the strike. One that was `chosen` also overrules put-offs that didn't know of it. */
export const moveTo = (chore: Chore, kind: 'putOff' | 'chosen', to: Day, author: Author): Chore =>
  addStep(chore, { kind, from: chore.dueDate, to }, author);

/** Moves no date itself, but has a tick that was made apart from it worked out again. */
export const noteNewRhythm = (chore: Chore, author: Author): Chore =>
  addStep(chore, { kind: 'rhythm', from: chore.dueDate, to: chore.dueDate }, author);
