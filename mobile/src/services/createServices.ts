import { loadHttp } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import { createActions } from './actions';
import { createBackups } from './backup/backups';
import { createSpareCopy, type SpareFile } from './backup/spareCopy';
import { createLanguage, type DeviceLocales } from './language';
import { createReminders } from './reminders/reminders';
import type { Notifier } from './reminders/scheduler';
import type { ClockAndIds } from './state';
import { createAppStore } from './store';
import type { KeyValueStorage } from './storage/format';
import { createPersistence } from './storage/persistence';
import { createJoining } from './sync/joining';
import { createSharing } from './sync/sharing';
import { createSync } from './sync/sync';

interface Device extends ClockAndIds {
  storage: KeyValueStorage;
  spareFile?: SpareFile | null;
  notifier: Notifier;
  locales(): DeviceLocales;
  /** Whether someone may be looking. On Android a background task also wakes the timers of a screen that nobody sees. */
  isInFront(): boolean;
  /** Null in a build with no server address. */
  api: HouseholdsApi | null;
  serverAddress?: string | null;
}

/** The whole app below its screens. It sets no timers, which stop when a phone app is in the background. */
export function createServices(device: Device) {
  const store = createAppStore(device);
  const language = createLanguage(store, device.locales);
  const persistence = createPersistence(store, device.storage, device, language.speak);
  const actions = createActions(store, device);
  const reminders = createReminders(store, device.notifier, device, persistence.flush);
  const sync = createSync(store, device.api, device, persistence.flush);
  const sharing = createSharing(store, device.api, device, sync, persistence);
  const { join } = createJoining(store, device.api, device, sharing, persistence);
  const backups = createBackups(
    { store, api: device.api, sharing, persistence, setReminder: reminders.setEnabled },
    device,
  );
  const spareCopy = createSpareCopy(store, backups, device.spareFile);

  async function open() {
    await persistence.open();
    await spareCopy.restoreIfEmpty();
    actions.catchUpWithClock();
  }

  /** The work of one wake-up with no screen: hear from the others, then plan the next reminder. */
  async function workInBackground(): Promise<boolean> {
    await open();
    await sync.run();
    await language.follow();
    await reminders.replan();
    const saved = await persistence.flush();
    const { phase, reminderFailed } = store.getState();
    return saved && phase === 'ready' && !reminderFailed;
  }

  return {
    store,
    actions,
    language,
    persistence,
    reminders,
    sync,
    sharing,
    join,
    prepareNetwork: loadHttp,
    backups,
    spareCopy,
    serverAddress: device.serverAddress,
    newId: device.newId,
    isInFront: device.isInFront,
    open,
    workInBackground,
  };
}

export type Services = ReturnType<typeof createServices>;
