import { I18n } from 'i18n-js';
import { en } from './languages/en';

type Paths<T> = {
  [K in keyof T & string]: T[K] extends string | { other: string } ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

export type TextKey = Paths<typeof en>;

const i18n = new I18n({ en });

// The library's own rule comes with those of two hundred other languages, which the bundle leaves out.
i18n.pluralization.register('default', (_i18n, count) => [['zero', 'one'][count] ?? 'other', 'other']);

// The library fills one placeholder after another, so it would also fill those that a user typed in a name.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

export const t = (key: TextKey, values?: Record<string, string | number>): string => i18n.t(key, values);

let tag = 'en-GB';

/** The app's language with the device's region, for `Intl`. */
export const localeTag = (): string => tag;

export const setRegion = (region: string | null): void => void (tag = `en-${region ?? 'GB'}`);
