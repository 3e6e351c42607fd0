import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const systemZone = () => getCalendars()[0].timeZone;
const zoneAtLaunch = systemZone();

/**
 * Hermes keeps the zone that it started in, so a change restarts the runtime, but never over unsaved work.
 * Resolves to whether this runtime's zone is the right one.
 */
export async function followTimeZone(flush: () => Promise<boolean>): Promise<boolean> {
  if (systemZone() === zoneAtLaunch) return true;
  // Android can't restart without a screen. It is tried again when there is one.
  if (await flush()) await reloadAppAsync('The time zone changed').catch(console.warn);
  return false;
}
