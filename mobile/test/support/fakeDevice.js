import { nextId } from '../../../test-support/records';
import { createServices } from '../../src/services/createServices';
import { createMemoryScheduler } from '../../src/services/reminders/memoryScheduler';

/** Lets everything that is not waiting on a timer or the network finish. */
export const settle = () => new Promise(setImmediate);

/** Writes a key at a time, as iOS does, and fails every write once `writesLeft` runs out. */
export function fakeStorage(entries = []) {
  const data = new Map(entries);
  const storage = { data, writesLeft: Infinity, written: [] };
  const write = (key, change) => {
    if (storage.writesLeft-- <= 0) throw new Error('The disk is full.');
    storage.written.push(key);
    change();
  };
  return Object.assign(storage, {
    getAllKeys: async () => [...data.keys()],
    multiGet: async (keys) => keys.map((key) => [key, data.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => write(key, () => data.set(key, value))),
    multiRemove: async (keys) => keys.forEach((key) => write(key, () => data.delete(key))),
  });
}

export function fakeNotifier() {
  const getPermission = async () => 'granted';
  return {
    getPermission,
    requestPermission: getPermission,
    clearDelivered: async () => {},
    scheduler: createMemoryScheduler(getPermission),
  };
}

/** What a stored entry means to its user, in any format. */
export const asSeen = ({ record: { updatedAt, suggestionId, facts, ...fields }, queued }) => ({
  record: fields.deleted ? fields : { ...fields, ...(suggestionId && { suggestionId }) },
  queued,
});

/** The real services, opened on a pretend device. */
export async function launch(device, create = createServices) {
  const services = create({
    storage: fakeStorage(),
    notifier: fakeNotifier(),
    locales: () => ({ tags: ['en-GB'], region: 'GB' }),
    isInFront: () => true,
    api: null,
    now: () => new Date('2027-01-06T10:00Z'),
    newId: nextId,
    ...device,
  });
  await services.open();
  await settle();
  const state = services.store.getState;
  const named = (table) => (name) =>
    [...state().home[table].values()].find(({ record }) => record.name === name)?.record;
  return { ...services, state, chore: named('chores'), room: named('rooms') };
}
