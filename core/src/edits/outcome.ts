import type { RecordSet } from '../records/kinds';
import { fitsLength } from '../records/text';

export type ProblemKind =
  | 'emptyName'
  | 'tooLong'
  | 'wasCut'
  | 'impossibleDate'
  | 'notAhead'
  | 'homeIsPaused'
  | 'tooManyRooms'
  | 'tooManyChores'
  | 'roomGone'
  | 'choreGone'
  | 'nameTaken'
  | 'tooManyPeople'
  | 'personGone';

export interface Problem {
  kind: ProblemKind;
  limit?: number;
}

/** Each problem belongs beside a field, or to the form as a whole. */
export type Problems = Partial<Record<'name' | 'note' | 'dueDate' | 'until' | 'roomId' | 'form', Problem>>;

/** An edit gives either the records that it changes, or the reasons why it changes nothing. */
export type Outcome = { changes: RecordSet; problems?: never } | { problems: Problems; changes?: never };

export const lengthProblem = (text: string, limit: number): Problem | undefined =>
  fitsLength(text, limit) ? undefined : { kind: 'tooLong', limit };

export const nameProblem = (name: string, limit: number): Problem | undefined =>
  name === '' ? { kind: 'emptyName' } : lengthProblem(name, limit);

export const hasProblems = (problems: Problems): boolean => Object.values(problems).some(Boolean);

export const unlessProblems = (problems: Problems, changes: () => RecordSet): Outcome =>
  hasProblems(problems) ? { problems } : { changes: changes() };
