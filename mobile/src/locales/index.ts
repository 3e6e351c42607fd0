import { I18n } from 'i18n-js';
import type { Phrases } from './languages/en';

type Paths<T> = {
  [K in keyof T & string]: T[K] extends string | { other: string } ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

export type TextKey = Paths<Phrases>;

const i18n = new I18n();

// The library fills one placeholder after another, so it would also fill those that a user typed in a name.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

export const t = (key: TextKey, values?: Record<string, string | number>): string => i18n.t(key, values);

/** The app's language with the device's region, for `Intl`. */
export const localeTag = (): string => i18n.locale;

export function setPhrases(
  tag: string,
  phrases: Phrases,
  isSingular = (count: number): boolean => count === 1,
): void {
  i18n.translations = { [tag]: phrases };
  i18n.locale = tag;
  // The library's own rules come with those of two hundred other languages, which the bundle leaves out.
  i18n.pluralization.register(tag, (_i18n, count) => [
    ...(count === 0 ? ['zero'] : []),
    isSingular(count) ? 'one' : 'other',
  ]);
}

/** For a word that stands alone, where the language gives it a small letter inside a phrase. */
export const capitalised = (text: string): string =>
  text.charAt(0).toLocaleUpperCase(localeTag()) + text.slice(1);
