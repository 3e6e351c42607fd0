import type { Phrases } from './languages/en';

export interface Language {
  /** In the language itself. */
  name: string;
  phrases(): Promise<{ default: Phrases }>;
  /** By the idea's id. The list of ideas is written in British English, which stands for any that are left out. */
  ideas?(): Promise<{ default: Record<string, string> }>;
  isSingular?(count: number): boolean;
}

async function american() {
  const [british, differences] = await Promise.all([import('./languages/en'), import('./languages/en-US')]);
  return { default: differences.default(british.default) };
}

// Each is imported when it is wanted, so that the first screen waits for one alone.
// prettier-ignore
const LIST = {
  en: { name: 'English (UK)', phrases: () => import('./languages/en') },
  'en-US': { name: 'English (US)', phrases: american, ideas: () => import('./ideas/en-US.json') },
  de: { name: 'Deutsch', phrases: () => import('./languages/de'), ideas: () => import('./ideas/de.json') },
  es: { name: 'Español', phrases: () => import('./languages/es'), ideas: () => import('./ideas/es.json') },
  fr: { name: 'Français', phrases: () => import('./languages/fr'), ideas: () => import('./ideas/fr.json'), isSingular: (count: number) => count < 2 },
  tr: { name: 'Türkçe', phrases: () => import('./languages/tr'), ideas: () => import('./ideas/tr.json') },
};

export type LanguageCode = keyof typeof LIST;

export const LANGUAGES: Record<LanguageCode, Language> = LIST;

export const LANGUAGE_CODES = Object.keys(LIST) as LanguageCode[];

/** The first of `tags`, such as `de-CH`, that the app speaks, and otherwise English. */
export function languageAmong(tags: readonly string[], deviceRegion: string | null): LanguageCode {
  const wanted = [...tags, 'en'].flatMap((tag) => {
    const [language, region = deviceRegion] = tag.split('-');
    return [`${language}-${region}`, language];
  });
  return wanted.flatMap((each) => LANGUAGE_CODES.filter((code) => code === each))[0] ?? 'en';
}
