import { earliestAt, latestAt, localDay, MINUTE, plusDays, weekdayOf } from './localClock';

/**
 * A phone's alarms, after expo-notifications' native source. Android arms one instant at a time and may be
 * late; iOS matches the local clock and is punctual.
 */
export function phoneSystem({ isAndroid, chance, now, onTime, onDelivery }) {
  let entry = null;

  function nextAfter(ms, { repeat, weekday }) {
    for (let day = localDay(ms); ; day = plusDays(day, 1)) {
      const at = (isAndroid ? latestAt : earliestAt)(day, repeat.time);
      if (at > ms && (repeat.everyDays === 1 || weekdayOf(day) === weekday)) return at;
    }
  }

  function arm(at) {
    // The docs own up to a late-evening reminder slipping past midnight.
    const delay =
      isAndroid && localDay(at + 50 * MINUTE) === localDay(at) ? chance.pick([0, 50 * MINUTE]) : 0;
    Object.assign(entry, { armedFor: at, comesAt: at + delay, isOnItsWay: false });
  }

  const rearm = (ms) => (entry.repeat ? arm(nextAfter(ms, entry)) : (entry = null));

  return {
    entry: () => entry,
    scheduler: {
      async schedule(at, title, body, repeat) {
        entry = { at, title, body, repeat, weekday: at.getDay(), timesCome: 0 };
        arm(repeat ? nextAfter(now(), entry) : at.getTime());
      },
      cancelAll: async () => void (entry = null),
      getScheduled: async () =>
        entry ? [{ at: entry.at, repeat: entry.repeat, title: entry.title, body: entry.body }] : [],
    },
    /** A phone that is off delivers nothing, and on starting looks only ahead. */
    runUntil(ms, isOn) {
      while (entry && entry.armedFor <= ms) {
        if (!entry.isOnItsWay) onTime(entry);
        entry.isOnItsWay = true;
        if (isOn && entry.comesAt > ms) return;
        if (isOn) onDelivery(entry);
        entry.timesCome++;
        rearm(isOn ? entry.comesAt : entry.armedFor);
      }
    },
    noticeClockChange() {
      if (!isAndroid && entry?.repeat) rearm(now());
    },
  };
}
