import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const systemZone = () => getCalendars()[0].timeZone;
const zoneAtLaunch = systemZone();

/** Hermes keeps the zone that it started in, so a change restarts the runtime, but never over unsaved work. */
export async function followTimeZone(flush: () => Promise<boolean>): Promise<void> {
  if (systemZone() !== zoneAtLaunch && (await flush())) await reloadAppAsync('The time zone changed');
}
