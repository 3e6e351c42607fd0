import { localeTag } from '@/locales';

interface WeekInfo {
  firstDay: number;
}

// expo-localization looks for this in the wrong place. Safari has it as a property, and Firefox not at all.
// The browser's own language is not asked, since it may be one that `Intl` refuses, such as "C".
export function firstWeekday(): number {
  const locale: Intl.Locale & { getWeekInfo?(): WeekInfo; weekInfo?: WeekInfo } = new Intl.Locale(
    localeTag(),
  );
  return (locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1;
}
