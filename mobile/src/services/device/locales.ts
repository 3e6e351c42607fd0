import { getLocales } from 'expo-localization';
import type { DeviceLocales } from '../language';

export function deviceLocales(): DeviceLocales {
  const locales = getLocales();
  return { tags: locales.map(({ languageTag }) => languageTag), region: locales[0].regionCode };
}
