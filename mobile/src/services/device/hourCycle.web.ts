// expo-localization asks without naming the hour, and a browser then leaves this out.
export const uses24HourClock = (): boolean =>
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
