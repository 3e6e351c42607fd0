const LONG_AGO = '2026-12-01T08:00:00.000Z';

let serial = 0;
const nextId = () => `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;

const aHousehold = (fields) => ({ id: nextId(), name: 'Our home', updatedAt: LONG_AGO, ...fields });

const aRoom = (fields) => ({
  id: nextId(),
  householdId: nextId(),
  name: 'Kitchen',
  type: 'kitchen',
  color: '#2F7A4B',
  icon: 'restaurant',
  sortOrder: serial,
  updatedAt: LONG_AGO,
  deleted: false,
  ...fields,
});

const aChore = (fields) => ({
  id: nextId(),
  roomId: nextId(),
  name: 'Mop the floor',
  note: null,
  recurrence: 'weekly',
  interval: 1,
  anchorDay: null,
  dueDate: '2027-01-06',
  lastDoneAt: null,
  lastDoneBy: null,
  prevDueDate: null,
  suggestionId: null,
  updatedAt: LONG_AGO,
  deleted: false,
  ...fields,
});

const aPerson = (fields) => ({
  id: nextId().slice(-8),
  name: 'Sam',
  updatedAt: LONG_AGO,
  deleted: false,
  ...fields,
});

/** `{ Kitchen: ['Mop', { name: 'Sweep', dueDate }], Hall: { color, chores: [] } }` as a whole home's records. */
function homeRecords(plan) {
  const household = aHousehold();
  const rooms = [];
  const chores = [];
  for (const [name, contents] of Object.entries(plan)) {
    const { chores: listed = [], ...fields } = Array.isArray(contents) ? { chores: contents } : contents;
    const room = aRoom({ name, householdId: household.id, ...fields });
    rooms.push(room);
    for (const chore of listed)
      chores.push(aChore({ roomId: room.id, ...(typeof chore === 'string' ? { name: chore } : chore) }));
  }
  return { household, rooms, chores };
}

/** The same records as storage holds them, in today's format or an earlier one. */
function storedEntries({ household, rooms, chores, people = [] }, settings, format = 4) {
  const kept = (record) => ({ record, queued: true });
  const entries = {
    'rbc/head': { format, slot: 'test' },
    'rbc/settings': {
      reminderEnabled: false,
      reminderTime: '09:00',
      reminderOffered: true,
      deviceId: nextId(),
      ...settings,
    },
    'rbc/home/test/household': kept(household),
    'rbc/home/test/membership': {
      role: 'owner',
      joinCode: null,
      ownerKey: null,
      remoteVersion: 0,
      ...[
        {},
        { history: null, unreadable: [] },
        { mark: '', unreadable: [] },
        { mark: null, unreadable: [] },
      ][format - 1],
      sharingLost: false,
      createdAt: LONG_AGO,
    },
    ...Object.fromEntries(rooms.map((room) => [`rbc/home/test/room/${room.id}`, kept(room)])),
    ...Object.fromEntries(chores.map((chore) => [`rbc/home/test/chore/${chore.id}`, kept(chore)])),
    ...Object.fromEntries(people.map((person) => [`rbc/home/test/person/${person.id}`, kept(person)])),
  };
  return Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)]);
}

/**
 * A chore with as many facts as years of use give it: renamed, moved, and full lists from `phones` phones. If it
 * has a `who`, that was set later, and they have taken turns.
 */
function wellUsed(chore, phones = 2) {
  const { who } = chore;
  const stamp = Date.parse(chore.updatedAt);
  const due = Date.parse(chore.dueDate) / 86_400_000;
  const devices = Array.from({ length: phones }, (_, phone) => chore.id.slice(0, -1) + phone);
  const latest = (count, valueOf) =>
    Array.from({ length: count }, (_, age) => [stamp - age, age % phones, valueOf(due - 7 * (age + 1), age)]);
  const facts = {
    stamp,
    origin: [stamp - 99, 4_000_000_000],
    stamps: { name: stamp, note: stamp, recurrence: stamp },
    changes: {
      roomId: latest(2, () => chore.roomId),
      ...(who && {
        who: [
          [stamp - 50, 0, who],
          [stamp - 99, null, null],
        ],
      }),
    },
    steps: latest(8, (day, age) => [age === 0 ? 'putOff' : 'weekly', day, day + 7]),
    ticks: latest(13, (day, age) => (who ? [day, who[age % who.length]] : [day])).slice(1),
    devices,
  };
  return { ...chore, lastDoneAt: new Date(stamp - 1).toISOString(), lastDoneBy: devices[1], facts };
}

const numbered = (count, prefix = 'Chore') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

module.exports = { nextId, aChore, aPerson, wellUsed, homeRecords, storedEntries, numbered };
