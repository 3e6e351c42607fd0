import { getCalendars } from 'expo-localization';

/** From 1 for Monday. The library counts from 1 for Sunday. */
export const firstWeekday = (): number => (getCalendars()[0].firstWeekday ?? 2) - 1 || 7;
