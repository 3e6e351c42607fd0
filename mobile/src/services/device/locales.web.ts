import type { DeviceLocales } from '../language';

// A browser names no region of its own, so it is the first that any language has. expo-localization would also
// format numbers in each language to find their separators, which the first screen would wait for.
export function deviceLocales(): DeviceLocales {
  const tags = [...navigator.languages];
  return { tags, region: tags.map((tag) => /-([A-Z]{2}|\d{3})\b/.exec(tag)?.[1]).find(Boolean) ?? null };
}
