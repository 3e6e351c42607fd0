import { homeRecords, storedEntries } from '../../test-support/records.js';
import { fingerOn } from '../support/finger.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { PLACES } from '../support/places.mjs';

const SIZES = [
  [360, 640],
  [375, 667],
  [390, 844],
];
// An ignored tap leaves no trace, so one visit tries all three gaps. SWEEP=full gives each its own.
const RUNS = process.env.SWEEP === 'full' ? [[150], [300], [450]] : [[150, 300, 450]];
const SLOW_SECOND_TAP_MS = 700;
const BACKDROP = 'Backdrop';
const ON_THE_BACKDROP = [180, 8];

test.use({ permissions: ['notifications', 'clipboard-write'] });

/** Runs in the page. Lists the controls in use, or waits for the one named to stand still, and gives its centre. */
async function findControls(wanted) {
  const sheet = () => document.querySelector('[aria-modal]');
  const controls = () =>
    [
      ...(sheet() ?? document).querySelectorAll(
        'button, input, select, textarea, [aria-checked], [role="tab"]',
      ),
    ]
      .filter(
        (control) =>
          control.checkVisibility() && !control.disabled && !control.closest('[aria-hidden="true"]'),
      )
      .map((control) => ({ control, name: control.ariaLabel ?? control.textContent, role: control.role }));
  if (!wanted)
    return [
      ...controls().map(({ name, role }) => ({ name, role })),
      ...(sheet() ? [{ name: 'Backdrop' }] : []),
    ];

  for (let last, stillFor = 0; ;) {
    await new Promise(requestAnimationFrame);
    const found =
      controls().findLast(({ name }) => name === wanted) ??
      controls().find(({ name }) => name.startsWith(wanted));
    if (!found) continue;
    const centre = () => {
      const { x, y, width, height } = found.control.getBoundingClientRect();
      return [x + width / 2, y + height / 2];
    };
    stillFor = String(centre()) === last ? stillFor + 1 : 0;
    last = String(centre());
    if (stillFor < 3) continue;
    if (found.control.contains(document.elementFromPoint(...centre()))) return centre();
    found.control.scrollIntoView({ block: 'center' });
  }
}

/** What is stored and shown, less the ids, stamps and codes that differ from run to run. */
async function outcome({ page }) {
  const stored = await page.evaluate(() => Object.entries(localStorage).map(([key, value]) => key + value));
  const shown = (await page.locator('body').ariaSnapshot()).split('\n');
  return [...stored, ...shown]
    .map((line) =>
      line.replace(
        /[\da-f-]{36}|home\/\w+|"(slot|mark)":"[\w-]+"|"remoteVersion":\d+|T[\d:.]+Z|\d{13}|"origin":\[[\d,-]+\]|\b[A-Z2-9]{8}\b|at \d+:\d+/g,
        '*',
      ),
    )
    .sort();
}

async function visitor(newApp, [width, height], entries, path) {
  const app = await newApp();
  const finger = await fingerOn(app);
  await app.page.setViewportSize({ width, height });
  const spotOf = (name) => (name === BACKDROP ? ON_THE_BACKDROP : app.page.evaluate(findControls, name));
  let last = { spot: [0, 0], at: 0 };

  async function tap(name, ...gaps) {
    const spot = await spotOf(name);
    const isNearLast = Math.hypot(spot[0] - last.spot[0], spot[1] - last.spot[1]) < 30;
    if (isNearLast) await app.page.waitForTimeout(Math.max(0, last.at + 520 - Date.now()));
    const start = Date.now();
    for (const gap of [0, ...gaps]) {
      await app.page.waitForTimeout(Math.max(0, start + gap - Date.now()));
      last = { spot, at: start + gap };
      await finger.tap(spot, { at: last.at });
    }
  }

  /** A switch that unfolds more of a sheet can leave the finger's spot, and a double tap is then one tap. */
  async function toggleTwice(name) {
    await tap(name);
    await app.page.waitForTimeout(SLOW_SECOND_TAP_MS);
    const spot = await spotOf(name);
    if (Math.hypot(spot[0] - last.spot[0], spot[1] - last.spot[1]) < 22) await tap(name);
  }

  async function arrive() {
    await app.store(entries, { replacing: true });
    await app.page.goto(app.url);
    await app.page.getByRole('button').first().waitFor();
    for (const step of path) {
      if (Array.isArray(step)) await app.field(step[0]).fill(step[1]);
      else if (step.wait) await app.page.waitForTimeout(step.wait);
      else if (step.hold)
        await finger
          .tap(await spotOf(step.hold), { whileDown: () => app.page.waitForTimeout(900) })
          .then(() => app.page.waitForTimeout(520));
      else await tap(step);
    }
  }

  return { app, tap, toggleTwice, arrive };
}

for (const size of SIZES) {
  for (const [title, place] of Object.entries(PLACES)) {
    test(
      `${size.join('×')}, ${title}: a double tap on any control gives what one tap gives`,
      { tag: '@long' },
      async ({ newApp }) => {
        test.setTimeout(600_000);
        const entries = place.home
          ? storedEntries({ ...homeRecords(place.home), people: place.people }, place.settings)
          : [];
        const visitors = await Promise.all(
          [null, ...RUNS].map(() => visitor(newApp, size, entries, place.path)),
        );
        const [once, ...twice] = visitors;
        const arrive = () => Promise.all(visitors.map((each) => each.arrive()));
        await arrive();
        await once.app.page.waitForTimeout(600);
        const controls = (await once.app.page.evaluate(findControls)).filter(
          ({ name }) => place.only?.test(name) ?? true,
        );
        expect(controls.length).toBeGreaterThan(0);

        for (const [index, { name, role }] of controls.entries()) {
          const toggles =
            role === 'switch' || (role === 'checkbox' && ['Suggestions', 'Recently deleted'].includes(title));
          const steps = name.startsWith('Move ');
          await Promise.all([
            toggles ? once.toggleTwice(name) : steps ? once.tap(name, SLOW_SECOND_TAP_MS) : once.tap(name),
            ...twice.map((each, run) => each.tap(name, ...RUNS[run].slice(steps ? -1 : 0))),
          ]);
          await expect(async () => {
            const [expected, ...results] = await Promise.all(visitors.map(({ app }) => outcome(app)));
            for (const result of results) expect(result, name).toEqual(expected);
          }).toPass({ timeout: 15_000 });
          if (role !== 'radio' && !toggles && index < controls.length - 1) await arrive();
        }
      },
    );
  }
}
