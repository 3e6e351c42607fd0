import { getLocales } from 'expo-localization';

/** The user's languages in order, as tags such as `de-CH`, and the device's region. */
export function deviceLocales(): { tags: string[]; region: string | null } {
  const locales = getLocales();
  return { tags: locales.map(({ languageTag }) => languageTag), region: locales[0].regionCode };
}
