interface WeekInfo {
  firstDay: number;
}

// expo-localization looks for this in the wrong place. Safari has it as a property, and Firefox not at all.
export function firstWeekday(): number {
  const locale: Intl.Locale & { getWeekInfo?(): WeekInfo; weekInfo?: WeekInfo } = new Intl.Locale(
    navigator.language,
  );
  return (locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1;
}
