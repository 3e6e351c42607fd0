import type { Home } from '@room-based-chore/core';
import { oneAtATime } from '../oneAtATime';
import type { ClockAndIds } from '../state';
import { type AppStore, newSlot } from '../store';
import { chosenLanguage, decodeStored } from './decode';
import { KEYS, type KeyValueStorage } from './format';
import { LaterFormatError, migrate } from './migrations';
import { readEntries, sameEntries } from './readEntries';
import { createWriteQueue } from './writeQueue';
import { leftoverSteps, mendingSteps, migrationSteps, stepsBetween, trialSteps } from './writeSteps';

export type Persistence = ReturnType<typeof createPersistence>;

/** Fills the store from storage, then follows it and writes each change. */
export function createPersistence(
  store: AppStore,
  storage: KeyValueStorage,
  device: ClockAndIds,
  speak: (chosenLanguage?: string) => Promise<void>,
) {
  const queue = createWriteQueue(storage, (saveFailed) => store.setStatus({ saveFailed }));
  let isLoading = false;
  let localChanges = 0;

  store.subscribe((state, previous) => {
    const steps = isLoading || state.phase !== 'ready' ? [] : stepsBetween(previous, state);
    if (steps.length === 0) return;
    localChanges++;
    // On a full disk, writes for a home that is being deleted must not block its deletion.
    if (previous.home && !state.home) queue.clear();
    queue.add(steps);
  });

  const load: AppStore['load'] = (stored, status) => {
    isLoading = true;
    try {
      store.load(stored, status);
    } finally {
      isLoading = false;
    }
  };

  async function readAll(beforeDecoding?: typeof speak) {
    const asStored = await readEntries(storage);
    const entries = migrate(asStored);
    // What stands in for a damaged record is named in the user's language.
    await beforeDecoding?.(chosenLanguage(entries));
    const decoded = decodeStored(entries, device);
    // Damage is believed only if it reads the same twice; otherwise it is the read that failed.
    if (decoded.damaged.length > 0 && !sameEntries(asStored, await readEntries(storage))) {
      throw new Error('Storage gave two different answers.');
    }
    return { entries, migration: migrationSteps(asStored, entries), ...decoded };
  }

  const open = oneAtATime(async () => {
    if (store.getState().phase === 'ready') return;
    try {
      const { entries, migration, stored, damaged } = await readAll(speak);
      const unseen = damaged.length;
      const total = [...entries.keys()].filter((key) => key.startsWith(KEYS.aside)).length + unseen;
      queue.add(migration);
      queue.add(
        unseen > 0 ? mendingSteps(entries, damaged, stored, device.now()) : leftoverSteps(entries, stored),
      );
      load(stored, { setAside: { total, unseen }, phase: 'ready' });
    } catch (error) {
      if (!store.getState().language) await speak();
      store.setStatus({ phase: error instanceof LaterFormatError ? 'tooNew' : 'unreadable' });
    }
  });

  /** Another window runs a later release, and has taken the home to a format that this one would damage. */
  function stopWriting() {
    queue.clear();
    store.setStatus({ phase: 'tooNew' });
  }

  /** Takes in what other windows have written. */
  const reread = oneAtATime(async () => {
    if (store.getState().phase !== 'ready' || !(await queue.flush())) return;
    const changesBefore = localChanges;
    // If the read fails, what is in memory stands until the other window's next write.
    const read = await readAll().catch(
      (error: unknown) => void (error instanceof LaterFormatError && stopWriting()),
    );
    if (!read) return;
    if (localChanges !== changesBefore || !queue.isIdle()) return void reread();
    queue.add(read.migration);
    load(read.stored);
  });

  /** Resolves to false, with nothing changed, if storage has no room for it beside the present home. */
  async function replaceHome(home: Home): Promise<boolean> {
    const slot = newSlot(device);
    const { trial, retreat } = trialSteps(store.getState().slot, slot, home);
    await queue.flush();
    try {
      for (const step of trial) await step(storage);
    } catch {
      for (const step of retreat) await step(storage).catch(() => undefined);
      return false;
    }
    store.replaceHome(home, slot);
    return true;
  }

  return { open, flush: queue.flush, reread, replaceHome };
}
