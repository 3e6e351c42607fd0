import { cleanJoinCode, compareNames, nameKey, ROOM_TYPES } from '@room-based-chore/core';
import { SUGGESTIONS, suggestionsFor } from '@room-based-chore/core/suggestions';
import { homeRecords, storedEntries } from '../../../test-support/records';
import { t } from '../../src/locales';
import { fullDate } from '../../src/locales/dates';
import { LANGUAGE_CODES, LANGUAGES } from '../../src/locales/languageList';
import english from '../../src/locales/languages/en';
import { fakeNotifier, fakeStorage, launch, settle } from '../support/fakeDevice';

const TRANSLATED = LANGUAGE_CODES.filter((code) => !code.startsWith('en'));
const speaking = (...tags) => ({ locales: () => ({ tags, region: tags[0].split('-').at(-1) }) });
const storing = (plan, settings) => fakeStorage(storedEntries(homeRecords(plan), settings));

/** The placeholders of each phrase. Only a plural's `other` must have the count. */
const placeholdersOf = (phrases) =>
  typeof phrases === 'string'
    ? (phrases.match(/%\{\w+\}/g) ?? []).sort()
    : 'other' in phrases
      ? [phrases.other, phrases.one.replace('%{count}', '')].map(placeholdersOf)
      : Object.fromEntries(Object.entries(phrases).map(([key, value]) => [key, placeholdersOf(value)]));

describe.each(LANGUAGE_CODES)('in %s', (code) => {
  test('there is every phrase and no other, with the same placeholders', async () => {
    expect(placeholdersOf((await LANGUAGES[code].phrases()).default)).toEqual(placeholdersOf(english));
  });

  test('an invitation gives its code to a phone in any language, even with its link cut off', async () => {
    await launch(speaking(code));
    const invitations = ['https://example.org/join#KX7M2QPD', ''].map((link) =>
      t('share.invitation', { name: 'FAMTEAM2', link, code: 'KX7M2QPD' }),
    );
    for (const reader of LANGUAGE_CODES) {
      await launch(speaking(reader));
      expect(invitations.map(cleanJoinCode)).toEqual(['KX7M2QPD', 'KX7M2QPD']);
    }
  });
});

describe.each(TRANSLATED)('the ideas in %s', (code) => {
  test('are all there, and differ within a room', async () => {
    const names = (await LANGUAGES[code].ideas()).default;
    expect(Object.keys(names).sort()).toEqual(SUGGESTIONS.map(({ id }) => id).sort());
    for (const type of ROOM_TYPES) {
      const keys = SUGGESTIONS.filter(({ roomType }) => roomType === type).map(({ id }) =>
        nameKey(names[id]),
      );
      expect([...new Set(keys)]).toEqual(keys);
    }
  });

  test('leave out those that were added in English, even once dated', async () => {
    const app = await launch({ storage: storing({ Kitchen: [] }) });
    const offered = () =>
      suggestionsFor(app.state().home, app.room('Kitchen'), app.state().today, app.language.ideaNames());
    const [first, second, ...rest] = offered();
    app.actions.addSuggestions(app.room('Kitchen').id, [first, second]);
    app.actions.editChore(app.chore(first.name).id, { dueDate: '2027-02-01' });
    app.language.choose(code);
    await app.language.follow();
    const names = (await LANGUAGES[code].ideas()).default;
    expect(offered().map(({ name }) => name)).toEqual(rest.map(({ id }) => names[id]));
    expect(app.chore(first.name)).toMatchObject({ dueDate: '2027-02-01' });
  });
});

test.each([
  [['de-CH'], 'de', /^Sa\.,? 5\. Juni 2027$/],
  [['nl-BE', 'fr-BE', 'en-GB'], 'fr', /^sam\. 5 juin 2027$/],
  [['es-419'], 'es', /^sáb, 5 (de )?jun (de )?2027$/],
  [['tr-TR'], 'tr', /^5 Haz 2027 Cmt$/],
  [['en-US'], 'en-US', /^Sat, Jun 5, 2027$/],
  [['en-AU', 'en-US'], 'en', /^Sat, 5 June? 2027$/],
  [['fa-IR'], 'en', /^Sat, Jun 5, 2027$/],
  [['th-TH'], 'en', /^Sat, Jun 5, 2027$/],
  [['ar-EG'], 'en', /^Sat, Jun 5, 2027$/],
])('a device in %j gets %s, with its own way of writing a Gregorian date', async (tags, code, date) => {
  const app = await launch(speaking(...tags));
  expect(app.state().language).toBe(code);
  expect(fullDate('2027-06-05')).toMatch(date);
});

test.each([
  ['en', ['0 chores', '1 chore', '2 chores']],
  ['de', ['0 Aufgaben', '1 Aufgabe', '2 Aufgaben']],
  ['fr', ['0 tâche', '1 tâche', '2 tâches']],
  ['tr', ['0 iş', '1 iş', '2 iş']],
])('plurals in %s', async (code, expected) => {
  await launch(speaking(code));
  expect([0, 1, 2].map((count) => t('home.chores', { count }).replace(/\s/, ' '))).toEqual(expected);
});

test('Turkish has two letters i, and English one', async () => {
  const alike = (a, b) => nameKey(a) === nameKey(b);
  const judged = () => [
    alike('IŞIK', 'ışık'),
    alike('İpek', 'ipek'),
    alike('Sıra', 'Sira'),
    ['Çöp', 'Cumba'].sort(compareNames),
  ];
  await launch(speaking('tr-TR'));
  expect(judged()).toEqual([true, true, false, ['Cumba', 'Çöp']]);
  await launch(speaking('en-GB'));
  expect([alike('IRON', 'iron'), judged()[3]]).toEqual([true, ['Çöp', 'Cumba']]);
});

test('a choice outlasts a restart, and choosing the device’s language follows the device again', async () => {
  const storage = storing({ Kitchen: [] });
  async function afterChoosing(code, tag) {
    const app = await launch({ storage, ...speaking('de-DE') });
    app.language.choose(code);
    await app.persistence.flush();
    return (await launch({ storage, ...speaking(tag) })).state().language;
  }
  expect(await afterChoosing('fr', 'es-ES')).toBe('fr');
  expect(await afterChoosing('en', 'en-US')).toBe('en');
  expect(await afterChoosing('de', 'es-ES')).toBe('es');
});

test('a background run plans the reminder again in the device’s new language', async () => {
  const [notifier, storage] = [fakeNotifier(), storing({ Kitchen: ['Mop'] }, { reminderEnabled: true })];
  let tag = 'en-GB';
  const app = await launch({ notifier, storage, locales: () => ({ tags: [tag], region: 'GB' }) });
  async function titleAfterRun() {
    await app.workInBackground();
    await settle();
    return (await notifier.scheduler.getScheduled()).map(({ title }) => title);
  }
  expect(await titleAfterRun()).toEqual(['1 chore due today']);
  tag = 'de-DE';
  expect(await titleAfterRun()).toEqual(['Heute 1 Aufgabe fällig']);
});

test('storage that can’t be read is reported in the device’s language', async () => {
  const storage = { ...fakeStorage(), getAllKeys: () => Promise.reject(new Error('No answer.')) };
  const app = await launch({ storage, ...speaking('de-DE') });
  expect([app.state().phase, t('common.tryAgain')]).toEqual(['unreadable', 'Noch einmal']);
});
