import { blankChoreDraft, liveChores } from '@room-based-chore/core';
import { seeded } from '../../../test-support/chance';
import { homeRecords, storedEntries } from '../../../test-support/records';
import { fakeNotifier, fakeStorage, launch, settle } from './fakeDevice';
import { DAY, earliestAt, HOUR, localDay, MINUTE, plusDays } from './localClock';
import { phoneSystem } from './phoneSystem';

const ZONES = [
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Asia/Kolkata',
];
const TIMES = ['00:00', '00:30', '01:30', '02:30', '09:00', '18:00', '23:59'];

const openChores = (home) =>
  [...home.chores.values()]
    .map(({ record }) => record)
    .filter((chore) => !chore.deleted && !(chore.recurrence === 'once' && chore.prevDueDate));
const isSetDay = ({ weekdays, nthWeekday }, day) => {
  const weekday = new Date(day).getUTCDay() || 7;
  return weekdays
    ? weekdays.includes(weekday)
    : !nthWeekday || (weekday === nthWeekday[1] && Number(day.slice(8)) <= 7);
};
/** A chore that a pause held back is due from the pause's end, or the first of its set days from then. */
function isDue(home, chore, day) {
  const [end = ''] = [home.household, home.rooms.get(chore.roomId)]
    .flatMap(({ record }) => record.pausedUntil ?? [])
    .sort()
    .reverse();
  let due = chore.dueDate;
  if (due < end) for (due = end; !isSetDay(chore, due);) due = plusDays(due, 1);
  return due <= day;
}
const dueOn = (home, day) => openChores(home).filter((chore) => isDue(home, chore, day)).length;
const offsetAt = (ms) => new Date(ms).getTimezoneOffset();

/** A year in the life of one phone, in a home that is not shared. Resolves to what went wrong, or null. */
export async function simulateYear(seed) {
  const chance = seeded(seed);
  const [isAndroid, getsBackgroundTime] = [seed % 2 === 0, seed % 4 >= 2];
  setTimeZone(chance.pick(ZONES));
  let now = Date.parse('2027-01-01T12:00Z');
  const end = now + 365 * DAY;
  const faults = [];
  /** Days on which the entry's time came, and those on which a reminder was shown. */
  const [usedDays, remindedDays] = [new Set(), new Set()];
  /** The reminders that the last plan should bring: from `day`, every `everyDays`. */
  let owed = null;
  let isInFlight = false;
  let clockChangedAt = -Infinity;
  let repeats = 0;
  let isInFront = true;

  function onDelivery({ armedFor, title, timesCome }) {
    const day = localDay(armedFor);
    const [due, claimed] = [dueOn(app.state().home, day), parseInt(title, 10)];
    const cameBefore = remindedDays.has(day);
    remindedDays.add(day);
    repeats += Math.sign(timesCome);
    // Between a change of clock and the app's next run, the system alone decides.
    if (isInFlight) return;
    if (due === 0) faults.push('a reminder came with nothing due');
    if (timesCome === 0 ? claimed !== due : claimed > due) faults.push('the count was wrong');
    if (cameBefore) faults.push('a day had two reminders');
  }

  const onTime = ({ armedFor }) => usedDays.add(localDay(armedFor));
  const system = phoneSystem({ isAndroid, chance, now: () => now, onTime, onDelivery });
  const records = homeRecords({ Kitchen: ['Mop', { name: 'Oven', recurrence: 'monthly' }], Garden: ['Mow'] });
  const device = {
    storage: fakeStorage(storedEntries(records, { reminderEnabled: true })),
    notifier: { ...fakeNotifier(), scheduler: system.scheduler },
    now: () => new Date(now),
    isInFront: () => isInFront,
  };
  let app = await launch(device);

  function wait(ms, isOn = true) {
    now += ms;
    system.runUntil(now, isOn);
    while (owed && earliestAt(owed.day, owed.time) + (isOn ? 2 * HOUR : 0) <= now) {
      if (isOn && !remindedDays.has(owed.day))
        faults.push(owed.isRepeat ? 'a repeat was missed' : 'a reminder was missed');
      owed = owed.everyDays ? { ...owed, day: plusDays(owed.day, owed.everyDays), isRepeat: true } : null;
    }
  }

  function foresee() {
    const { home, settings } = app.state();
    const time = settings.reminderTime;
    // The app may take a day as spent that could have had its reminder by the other clock.
    if (!settings.reminderEnabled || openChores(home).length === 0 || now - clockChangedAt < 3 * DAY)
      return null;
    const nextChance = plusDays(localDay(now), Number(earliestAt(localDay(now), time) <= now));
    let day = nextChance;
    while (dueOn(home, day) === 0 || usedDays.has(day)) day = plusDays(day, 1);
    // Around a change to or from summer time, systems differ on when the next occurrence is.
    if (offsetAt(now - 2 * HOUR) !== offsetAt(now + 2 * HOUR)) return null;
    return { day, time, everyDays: day === nextChance ? 1 : day < plusDays(nextChance, 7) ? 7 : null };
  }

  async function open(change = () => {}) {
    await change();
    app.actions.catchUpWithClock();
    await app.reminders.replan().then(settle);
    owed = foresee();
    isInFlight = false;
    const { home, settings } = app.state();
    if (system.entry() && !(settings.reminderEnabled && openChores(home).length > 0))
      faults.push('a reminder was planned with nothing ahead');
  }

  async function runInBackground() {
    const { entry } = system;
    const [before, wasOnItsWay] = [entry(), entry()?.isOnItsWay];
    isInFront = false;
    await (app = await launch(device)).workInBackground();
    isInFront = true;
    if (wasOnItsWay && entry() !== before && now - clockChangedAt > 3 * DAY)
      faults.push('an undelivered reminder was cancelled');
    if (entry() !== before) owed = foresee();
  }

  async function stayClosed(days) {
    for (const until = now + days * DAY; now < until;) {
      wait(chance.between(1, 20 * 60) * MINUTE, chance.between(0, 9) > 0);
      if (getsBackgroundTime) await runInBackground();
    }
  }

  async function changeClock(change, ms) {
    await open();
    [owed, isInFlight] = [null, true];
    change();
    system.noticeClockChange();
    wait(ms);
    clockChangedAt = now;
    await open();
  }

  const anyChore = () => chance.pick(liveChores(app.state().home, app.state().today))?.id;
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
      ...chance.pick([
        {},
        {},
        { recurrence: 'weekly', weekdays: [2, 5] },
        { recurrence: 'monthly', nthWeekday: [1, 6] },
      ]),
    });

  const anyPlace = () => chance.pick([undefined, ...records.rooms.map(({ id }) => id)]);
  async function pauseAndGoAway() {
    const days = chance.between(1, 16);
    await open(() => app.actions.pause(anyPlace(), plusDays(localDay(now), days)));
    if (chance.between(0, 1)) await stayClosed(days + 1);
  }

  await open();
  while (now < end && faults.length === 0) {
    wait(chance.between(1, 16 * 60) * MINUTE);
    await chance.weighted([
      [20, () => open(tickAllDue)],
      [6, () => open(() => app.actions.tick(anyChore()))],
      [4, () => open(() => app.actions.untick(anyChore()))],
      [6, () => open(() => app.actions.editChore(anyChore(), { dueDate: soon() }))],
      [7, () => open(addChore)],
      [4, () => open(() => app.actions.deleteChore(anyChore()))],
      [16, () => open(() => app.actions.changeSettings({ reminderTime: chance.pick(TIMES) }))],
      [4, () => open(() => app.reminders.setEnabled(chance.between(0, 3) > 0))],
      [12, () => open(async () => (app = await launch(device)))],
      [2, pauseAndGoAway],
      [2, () => open(() => app.actions.resume(anyPlace()))],
      [4, () => stayClosed(chance.between(1, 6))],
      [1, () => stayClosed(chance.between(14, 30))],
      [2, () => changeClock(() => setTimeZone(chance.pick(ZONES)), chance.between(0, 40 * 60) * MINUTE)],
      [1, () => changeClock(() => (now += chance.between(-180, 180) * MINUTE), 0)],
    ])();
  }
  if (faults.length === 0 && (remindedDays.size < 30 || (!getsBackgroundTime && repeats < 5)))
    faults.push('too few reminders came for the year to prove anything');
  return faults[0] ?? null;
}
