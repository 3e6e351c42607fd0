import { weekFrom } from '@/locales/setDays';
import { firstWeekday } from './firstWeekday';

let week: number[] | undefined;

/** The weekdays, in the device's order. */
export const deviceWeek = (): number[] => (week ??= weekFrom(firstWeekday()));
