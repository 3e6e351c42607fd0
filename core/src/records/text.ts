// Made on first use, since that loads the system's language data, and the first screen sorts no names.
let collator: Intl.Collator | undefined;

let language = 'en';

/** Names are sorted and matched by this language's rules. Nothing that devices must agree on depends on it. */
export function setNameLanguage(tag: string): void {
  language = tag;
  collator = undefined;
}

export const compareNames = (a: string, b: string): number =>
  (collator ??= new Intl.Collator(language, { sensitivity: 'accent', numeric: true })).compare(a, b);

/** For ids, days and instants, whose order is their code units' order on every device. */
export const compareCodeUnits = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** A code point takes one or two code units, so only the lengths between need counting. */
export const fitsLength = (text: string, most: number): boolean =>
  text.length <= most || (text.length <= most * 2 && [...text].length <= most);

export const cutToLength = (text: string, most: number): string =>
  fitsLength(text, most) ? text : [...text].slice(0, most).join('').trimEnd();

// U+2800 is the blank in Braille.
const SOMETHING_VISIBLE = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Pasted names bring line breaks and doubled spaces, and some keyboards add unseen ones. */
export const tidyName = (typed: string): string =>
  SOMETHING_VISIBLE.test(typed) ? typed.replace(/[\s\u200B]+/g, ' ').trim() : '';

/** Two names with one key are the same name to a reader. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFKC')
    .replace(/[\s\u200B\u2010-\u2015-]+/g, '')
    .replace(/[‘’]/g, "'")
    .toLocaleUpperCase(language)
    .toLocaleLowerCase(language);
