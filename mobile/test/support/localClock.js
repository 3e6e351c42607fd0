// The simulations work out days and times for themselves, sharing no code with the app.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const two = (number) => String(number).padStart(2, '0');

export const localDay = (ms, date = new Date(ms)) =>
  `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`;
export const localTime = (ms, date = new Date(ms)) => `${two(date.getHours())}:${two(date.getMinutes())}`;
export const plusDays = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
export const weekdayOf = (day) => new Date(day).getUTCDay();

/** A skipped time becomes the end of the gap, and of a repeated one this is the first. */
export function earliestAt(day, time) {
  let ms = new Date(`${day}T${time}`).getTime();
  while (localDay(ms - MINUTE) === day && localTime(ms - MINUTE) >= time) ms -= MINUTE;
  return ms;
}

/** As Java's calendar has it: a skipped time moves an hour on, and of a repeated one this is the second. */
export function latestAt(day, time) {
  const ms = new Date(`${day}T${time}`).getTime();
  return localTime(ms + HOUR) === time ? ms + HOUR : ms;
}
