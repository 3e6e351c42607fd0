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
function storedEntries({ household, rooms, chores }, settings, format = 3) {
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
      ...[{}, { history: null, unreadable: [] }, { mark: '', unreadable: [] }][format - 1],
      sharingLost: false,
      createdAt: LONG_AGO,
    },
    ...Object.fromEntries(rooms.map((room) => [`rbc/home/test/room/${room.id}`, kept(room)])),
    ...Object.fromEntries(chores.map((chore) => [`rbc/home/test/chore/${chore.id}`, kept(chore)])),
  };
  return Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)]);
}

/** A chore with as many facts as use can give it: every part changed, and a full list of ticks by two devices. */
function wellUsed(chore) {
  const at = Date.parse(chore.updatedAt);
  const stamps = Object.fromEntries(
    ['name', 'note', 'room', 'rhythm', 'date', 'ticks'].map((part) => [part, at]),
  );
  const ticks = [1, 2, 3, 4, 5, 6].map((day) => [
    day % 2 ? chore.id : chore.roomId,
    `2026-11-0${7 - day}`,
    `2026-11-0${7 - day}`,
    at - day,
  ]);
  const facts = {
    at,
    since: at - 9,
    rank: 4_000_000_000,
    stamps,
    setDate: chore.dueDate,
    setAfter: at - 1,
    ticks,
  };
  return { ...chore, lastDoneAt: new Date(at - 1).toISOString(), lastDoneBy: chore.id, facts };
}

const numbered = (count, prefix = 'Chore') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

module.exports = { nextId, aChore, wellUsed, homeRecords, storedEntries, numbered };
