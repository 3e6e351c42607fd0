import { aPerson } from '../../test-support/records.js';

const LONG_DUE = { dueDate: '2020-01-06', lastDoneAt: '2019-12-30T14:00:00.000Z' };
const DONE = { dueDate: '2199-01-13', prevDueDate: '2020-01-06', lastDoneAt: '2020-01-06T14:00:00.000Z' };
const due = (...names) => names.map((name) => ({ name, ...LONG_DUE }));

/** A home that looks the same on any day. */
const HOME = {
  Kitchen: [
    ...due('Dust', 'Mop', 'Oven', 'Sweep', 'Wipe', 'Zinc'),
    { name: 'Bins', ...DONE },
    { name: 'Sink', ...DONE },
  ],
  Hall: due('Mat'),
  Porch: [{ name: 'Step', ...DONE }],
  Shed: [],
  Attic: [],
};

const BACKLOG = { Kitchen: due(...'ABCDEFGHIJKLMNOPQRSTUVWX') };

const WITH_PEOPLE = {
  home: { Kitchen: [{ name: 'Mop', ...LONG_DUE, who: ['sam', 'kit'] }] },
  people: ['Sam', 'Kit'].map((name) => aPerson({ id: name.toLowerCase(), name })),
};

const IN_KITCHEN = ['Kitchen, '];
const EDITOR = [...IN_KITCHEN, 'Edit Mop, '];

/**
 * Every screen and sheet: what is stored, and the controls that lead there, each by the start of its name. A
 * pair types into a field, and a step can also `hold` a control or `wait`. `only` narrows a place to the controls that it adds to another.
 */
export const PLACES = {
  Onboarding: { home: null, path: [] },
  'No rooms': { home: {}, path: [], only: /^Add room/ },
  Rooms: { path: [], settings: { reminderOffered: false } },
  'Spread offer': { home: BACKLOG, path: [], only: /^(Spread out|Not now)/ },
  'Spread question': { home: BACKLOG, path: ['Spread out'] },
  'Add room': { path: ['Add room'] },
  Suggestions: { path: ['Add room', 'Save', 'Wipe the sink'] },
  'Room menu': { path: ['Options for Attic'] },
  'Edit room': { path: ['Options for Hall', 'Edit room'] },
  'Delete room': { path: ['Options for Hall', 'Delete'] },
  Pause: { path: ['Options for Hall', 'Pause until…'] },
  Today: { path: ['7 chores due today'], only: /^(Kitchen|Hall|Mat|Edit Mat|Spread out|Add chore)/ },
  Room: { path: IN_KITCHEN },
  Toast: { path: [...IN_KITCHEN, 'Zinc'], only: /^Undo/ },
  'Empty room': { path: ['Shed, '] },
  'Quiet room': { path: ['Porch, '], only: /Step|^Next/ },
  'Done menu': { path: [...IN_KITCHEN, 'Bins'] },
  'Put off': { path: [...IN_KITCHEN, { hold: 'Edit Mop, ' }] },
  'Done today': { path: [...IN_KITCHEN, 'Dust', { wait: 2500 }, 'Dust'], only: /^Done yesterday/ },
  'New chore': { path: [...IN_KITCHEN, 'Add chore', ['Name', 'Windows']], only: /^(Save|Cancel)/ },
  Editor: { path: EDITOR },
  'Set days': { path: [...EDITOR, 'Keep to Mondays'], only: /^(Monday|Friday)/ },
  'Delete chore': { path: [...EDITOR, 'Delete'] },
  'Discard changes': { path: [...EDITOR, ['Note', 'Gloves'], 'Backdrop'] },
  Settings: { path: ['Settings'] },
  'Which one are you': { ...WITH_PEOPLE, path: [], only: /^(Sam|Not now)/ },
  People: { ...WITH_PEOPLE, path: ['Settings', 'People'], only: /^(Sam|Add person)/ },
  Person: { ...WITH_PEOPLE, path: ['Settings', 'People', 'Sam'] },
  'Whose chores': { ...WITH_PEOPLE, path: ['1 chore due today'], only: /^(Mine|Kit)$/ },
  'Give turn': {
    ...WITH_PEOPLE,
    path: [...IN_KITCHEN, { hold: 'Edit Mop, ' }, 'Give this turn'],
    only: /^Kit/,
  },
  'Recently deleted': {
    home: { Hall: [{ name: 'Mat', deleted: true, updatedAt: '2199-01-01T00:00:00.000Z' }] },
    path: ['Settings', 'Recently deleted', 'Mat, '],
  },
  'Delete household': { path: ['Settings', 'Delete household'] },
  Share: { path: ['Settings', 'Share'] },
  Shared: { path: ['Settings', 'Share', 'Share'] },
  'Stop sharing': { path: ['Settings', 'Share', 'Share', 'Stop sharing'] },
  Join: { path: ['Settings', 'Join a household'] },
};

for (const place of Object.values(PLACES)) if (place.home === undefined) place.home = HOME;
