import { setNameLanguage } from '@room-based-chore/core';
import { setPhrases } from '@/locales';
import { languageAmong, LANGUAGES } from '@/locales/languageList';
import { setPageLanguage } from './device/pageLanguage';
import { oneAtATime } from './oneAtATime';
import type { AppStore } from './store';

export interface DeviceLocales {
  /** The user's languages in order, as tags such as `de-CH`. */
  tags: string[];
  region: string | null;
}

/** Keeps the app in the language that was chosen, or else the device's. */
export function createLanguage(store: AppStore, deviceLocales: () => DeviceLocales) {
  let spokenTag = '';
  let ideaNames: Record<string, string> = {};

  function wanted(chosen?: string) {
    const { tags, region } = deviceLocales();
    // A choice stands alone, so that British English can be had in America.
    const code = chosen ? languageAmong([chosen], null) : languageAmong(tags, region);
    return { code, tag: region ? `${code.split('-')[0]}-${region}` : code === 'en' ? 'en-GB' : code };
  }

  /** Rejects, with nothing changed, if a browser could not fetch the phrases. */
  async function speak(chosen?: string) {
    const { code, tag } = wanted(chosen);
    if (code === store.getState().language && tag === spokenTag) return;
    const { phrases, isSingular } = LANGUAGES[code];
    setPhrases(tag, (await phrases()).default, isSingular);
    setNameLanguage(tag);
    setPageLanguage(code);
    spokenTag = tag;
    store.setStatus({ language: code });
  }

  /** Catches up with the settings and the device. It also fetches the ideas, which the first screen does without. */
  const follow = oneAtATime(async () => {
    const chosen = store.getState().settings.language;
    const ideas = await LANGUAGES[wanted(chosen).code].ideas?.();
    await speak(chosen);
    ideaNames = ideas?.default ?? {};
  });

  return {
    speak,
    follow,
    ideaNames: () => ideaNames,
    /** Choosing the device's own language goes back to following the device. */
    choose: (code: string) => store.changeSettings({ language: code === wanted().code ? undefined : code }),
  };
}
