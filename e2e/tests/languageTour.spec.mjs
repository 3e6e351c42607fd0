import { homeRecords, storedEntries } from '../../test-support/records.js';
import { expect, test } from '../support/fixtures.mjs';
import { layoutFaults, setTextSize } from '../support/layout.mjs';
import { PLACES } from '../support/places.mjs';

const CONTROLS = 'button, input, select, textarea, [aria-checked], [role="tab"]';
const USERS_WORDS =
  /\b(Our home|Kitchen|Hall|Porch|Shed|Attic|Dust|Mop|Oven|Sweep|Wipe|Zinc|Bins|Sink|Mat|Step|Windows|Gloves|Sam|Kit|[A-Z2-9]{8})\b/g;
const SAME_IN_EACH = /^(English \(U[KS]\)|Deutsch|Español|Français|Türkçe)$/;
const SAME_AS_ENGLISH = {
  'de-DE': ['Name', 'Garage', 'Orange', 'Indigo', 'Computer', 'Hammer'],
  'es-ES': [],
  'fr-FR': ['Garage', 'Orange', 'Olive', 'Indigo', 'Note', 'Suggestions'],
  'tr-TR': [],
};

test.use({ permissions: ['notifications', 'clipboard-write'] });

/** Runs in the page. The place among all the controls of the one in use that has this name, or -1. */
function placeOf([selector, wanted]) {
  const sheet = document.querySelector('[aria-modal]') ?? document;
  const names = [...document.querySelectorAll(selector)].map((control) =>
    sheet.contains(control) && control.checkVisibility() && !control.closest('[aria-hidden="true"]')
      ? (control.ariaLabel ?? control.textContent)
      : '',
  );
  return names.includes(wanted)
    ? names.lastIndexOf(wanted)
    : names.findIndex((name) => name.startsWith(wanted));
}

/** All that is shown or read aloud, less what the user wrote. */
async function wordsOn({ page }) {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll('#root *, [aria-modal] *')].flatMap((element) => [
      element.ariaLabel ?? '',
      ...[...element.childNodes].flatMap((node) => (node.nodeType === Node.TEXT_NODE ? node.data : [])),
    ]),
  );
  return texts
    .flatMap((text) => text.replace(USERS_WORDS, '').split(/[,·]/))
    .map((text) => text.trim())
    .filter((text) => /\p{L}{3}/u.test(text) && !SAME_IN_EACH.test(text));
}

/** The first app is in English and finds the way. The others press the control in the same place. */
async function arrive(apps, { home, people, settings, path }) {
  const each = (act) => Promise.all(apps.map(act));
  await each(async (app) => {
    await app.page.setViewportSize({ width: 320, height: 2400 });
    await app.store(home ? storedEntries({ ...homeRecords(home), people }, settings) : [], {
      replacing: true,
    });
    await app.reopen();
    await app.page.getByRole('button').first().waitFor();
    await app.pause(300);
  });
  for (const step of path) {
    if (step.wait || step === 'Backdrop') {
      await each((app) => (step.wait ? app.pause(step.wait) : app.page.keyboard.press('Escape')));
      continue;
    }
    const [name, typed] = [step.hold ?? step].flat();
    const find = () => apps[0].page.evaluate(placeOf, [CONTROLS, name]);
    await expect.poll(find).not.toBe(-1);
    const place = await find();
    await each((app) => {
      const control = app.page.locator(CONTROLS).nth(place);
      return typed ? control.fill(typed) : app.tap(control, { delay: step.hold ? 900 : 0 });
    });
  }
  await each((app) => app.page.setViewportSize({ width: 320, height: 568 }).then(() => app.pause(400)));
}

for (const [percent, locales] of [
  [100, ['es-ES', 'tr-TR']],
  [200, ['de-DE', 'fr-FR']],
]) {
  test(
    `in ${locales.join(' and ')}, at 320 px with text at ${percent}%, no screen has English or a placeholder left, or runs off the side`,
    { tag: '@long' },
    async ({ newApp }) => {
      test.setTimeout(600_000);
      const apps = await Promise.all(['en-GB', ...locales].map((locale) => newApp({ locale })));
      for (const { page } of apps) await setTextSize(page, percent);
      for (const [title, place] of Object.entries(PLACES)) {
        await test.step(title, () => arrive(apps, place));
        const [english, ...translations] = await Promise.all(apps.map(wordsOn));
        for (const [index, words] of translations.entries()) {
          const [locale, { page }] = [locales[index], apps[index + 1]];
          const isLeftOver = (text) =>
            /%\{|undefined|missing/.test(text) ||
            (english.includes(text) && !SAME_AS_ENGLISH[locale].includes(text));
          expect(words.length).toBeGreaterThan(0);
          expect
            .soft([...new Set(words.filter(isLeftOver)), ...(await layoutFaults(page))], `${locale} ${title}`)
            .toEqual([]);
          if (process.env.SCREENSHOTS)
            await page.screenshot({ path: `${process.env.SCREENSHOTS}/${locale} ${title}.png` });
        }
      }
    },
  );
}
