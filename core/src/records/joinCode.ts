import * as z from 'zod/mini';

/** No I, L, O, 0 or 1, which people mistake for each other. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 8;

const LONGEST_PASTE = 2000;
const SYMBOL = `[${JOIN_CODE_ALPHABET}]`;
const NOT_A_SYMBOL = new RegExp(`[^${JOIN_CODE_ALPHABET}]`, 'g');
const CODE_AS_A_WORD = `(${SYMBOL}{4}[\\s\\u2010-\\u2015-]?${SYMBOL}{4})(?![A-Za-z0-9])`;
const INVITATION_CODE = new RegExp(`(?:Join\\s+code:\\s*|/join#)(${SYMBOL}{${JOIN_CODE_LENGTH}})`, 'g');
const LABELLED_CODE = new RegExp(`code\\W*(?:is\\W+)?${CODE_AS_A_WORD}`, 'gi');
const CAPITALISED_CODE = new RegExp(`\\b${CODE_AS_A_WORD}`, 'g');

const WHOLE_CODE = new RegExp(`^${SYMBOL}{${JOIN_CODE_LENGTH}}$`);

export const joinCodeSchema = z.string().check(z.regex(WHOLE_CODE));

/**
 * Upper-cases what was typed and drops what no code holds. From a whole pasted message it takes the code
 * alone; the last match wins, because a household's name comes earlier and may look like a code.
 */
export function cleanJoinCode(typed: string): string {
  if (WHOLE_CODE.test(typed)) return typed;
  const invited = [...typed.matchAll(INVITATION_CODE)].at(-1)?.[1];
  if (invited) return invited;
  const text = typed.slice(-LONGEST_PASTE).normalize('NFKC');
  const symbolsOf = (part: string) => part.toUpperCase().replace(NOT_A_SYMBOL, '');
  const lastMatch = (pattern: RegExp) => [...text.matchAll(pattern)].at(-1)?.[1];
  const all = symbolsOf(text);
  if (all.length <= JOIN_CODE_LENGTH) return all;
  return symbolsOf(lastMatch(LABELLED_CODE) ?? lastMatch(CAPITALISED_CODE) ?? all);
}
