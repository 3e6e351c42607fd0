import { blankChoreDraft, liveChores } from '@room-based-chore/core';
import { homeRecords, storedEntries } from '../../../test-support/records';
import { seeded } from '../../../test-support/chance';
import { fakeNotifier, fakeStorage, launch, settle } from './fakeDevice';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const ZONES = [
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Asia/Kolkata',
];
const TIMES = ['00:00', '00:30', '01:30', '02:30', '09:00', '18:00', '23:59'];

// The checks below work out days and counts for themselves, sharing no code with the plan.
const two = (number) => String(number).padStart(2, '0');
const localDay = (ms, date = new Date(ms)) =>
  `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`;
const localTime = (ms, date = new Date(ms)) => `${two(date.getHours())}:${two(date.getMinutes())}`;
const plusDays = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
const openChores = (home) =>
  [...home.chores.values()]
    .map(({ record }) => record)
    .filter((chore) => !chore.deleted && !(chore.recurrence === 'once' && chore.lastDoneAt));
const dueOn = (home, day) => openChores(home).filter(({ dueDate }) => dueDate <= day).length;

function firstMinuteFrom(day, time) {
  let ms = new Date(`${day}T${time}`).getTime();
  // Node moves a skipped time an hour on; the reminder belongs at the end of the gap.
  while (localDay(ms - MINUTE) === day && localTime(ms - MINUTE) >= time) ms -= MINUTE;
  return ms;
}

/** A year in the life of one phone. Resolves to what went wrong, or null. */
export async function simulateYear(seed) {
  const chance = seeded(seed);
  setTimeZone(chance.pick(ZONES));
  let now = Date.parse('2027-01-01T12:00Z');
  const end = now + 365 * DAY;
  const faults = [];
  const usedDays = new Set();

  let entries = [];
  const scheduler = {
    schedule: async (at, title, body) =>
      void entries.push({ at, title, body, day: localDay(at), delay: chance.pick([0, 0, 50]) * MINUTE }),
    cancelAll: async () => void (entries = []),
    getScheduled: async () => entries.map(({ at, title, body }) => ({ at, title, body })),
  };
  const records = homeRecords({ Kitchen: ['Mop', { name: 'Oven', recurrence: 'monthly' }] });
  const device = {
    storage: fakeStorage(storedEntries(records, { reminderEnabled: true })),
    notifier: { ...fakeNotifier(), scheduler },
    now: () => new Date(now),
  };
  let app = await launch(device);

  function fallDue(entry) {
    entry.hasFallenDue = true;
    const count = dueOn(app.state().home, entry.day);
    if (count === 0) faults.push('a reminder came with nothing due');
    if (entry.title !== `${count} ${count === 1 ? 'chore' : 'chores'} due today`)
      faults.push('the count was wrong');
    if (usedDays.has(entry.day)) faults.push('a day had two reminders');
    usedDays.add(entry.day).add(localDay(entry.at));
  }

  function wait(ms) {
    now += ms;
    entries.filter((entry) => entry.at <= now && !entry.hasFallenDue).forEach(fallDue);
    entries = entries.filter(({ at, delay }) => at.getTime() + delay > now);
  }

  function foreseeable() {
    const { home, settings } = app.state();
    if (!settings.reminderEnabled || openChores(home).length === 0) return undefined;
    for (let day = localDay(now); ; day = plusDays(day, 1)) {
      const isFree = dueOn(home, day) > 0 && !usedDays.has(day);
      if (isFree && firstMinuteFrom(day, settings.reminderTime) > now)
        return firstMinuteFrom(day, settings.reminderTime);
    }
  }

  async function run(change = () => {}) {
    const undelivered = entries.find(({ at }) => at <= now);
    await change();
    await app.workInBackground();
    await settle();
    const { home, settings } = app.state();
    const planned =
      undelivered && settings.reminderEnabled && dueOn(home, localDay(now)) > 0
        ? undelivered.at.getTime()
        : foreseeable();
    if (entries.length > 1) faults.push('there was more than one entry');
    // A plan that is too early is caught when it falls due, which names the fault better.
    if (!(entries[0]?.at.getTime() <= planned) && planned !== undefined) faults.push('a reminder was missed');
    if (undelivered && planned === undelivered.at.getTime() && entries[0] !== undelivered)
      faults.push('an undelivered reminder was cancelled');
    if (planned === undefined && entries.length > 0) faults.push('a reminder was planned with nothing ahead');
  }

  const anyChore = () => chance.pick(liveChores(app.state().home))?.id;
  const soon = () => plusDays(localDay(now), chance.between(-2, 9));
  const tickAllDue = () =>
    openChores(app.state().home).forEach(
      ({ id, dueDate }) => dueDate <= localDay(now) && app.actions.tick(id),
    );
  const addChore = () =>
    app.actions.addChore({
      ...blankChoreDraft(records.rooms[0].id, soon()),
      name: 'New',
      recurrence: chance.pick(['once', 'daily', 'weekly', 'monthly']),
    });

  async function setClock() {
    await run();
    wait(chance.between(-180, 180) * MINUTE);
    await run();
  }

  async function fly() {
    await run();
    setTimeZone(chance.pick(ZONES));
    wait(chance.between(0, 14 * 60) * MINUTE);
    await run();
  }

  while (now < end && faults.length === 0) {
    wait(chance.between(1, 16 * 60) * MINUTE);
    await chance.weighted([
      [10, () => run(tickAllDue)],
      [3, () => run(() => app.actions.tick(anyChore()))],
      [2, () => run(() => app.actions.untick(anyChore()))],
      [3, () => run(() => app.actions.editChore(anyChore(), { dueDate: soon() }))],
      [2, () => run(addChore)],
      [2, () => run(() => app.actions.deleteChore(anyChore()))],
      [8, () => run(() => app.actions.changeSettings({ reminderTime: chance.pick(TIMES) }))],
      [2, () => run(() => app.reminders.setEnabled(chance.between(0, 3) > 0))],
      [6, () => run(async () => (app = await launch(device)))],
      [1, () => wait(chance.between(1, 6) * DAY)],
      [2, fly],
      [2, setClock],
    ])();
  }
  if (usedDays.size < 30 && faults.length === 0)
    faults.push('too few reminders came for the year to prove anything');
  return faults[0] ?? null;
}
