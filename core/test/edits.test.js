import { nextId, numbered } from '../../test-support/records';
import * as core from '../src';
import { SUGGESTIONS, suggestionsFor } from '../src/edits/suggestions';
import { contextAt, homeOf, local, named } from './support';

const TODAY = '2027-01-06';
const now = local(TODAY);
const author = { by: 'device', now };
const apply = (home, { changes }) => core.commit(home, changes);
const roomDraft = (name) => ({ name, type: 'kitchen', color: core.PALETTE.green, icon: 'home' });
const add = (home, fields) =>
  core.addChores(
    home,
    [{ ...core.blankChoreDraft(core.liveRooms(home)[0].id, TODAY), name: 'Mop', ...fields }],
    contextAt(now),
  );
const tiles = (home) => core.summariseRooms(home, TODAY).map(({ room }) => room.name);

describe('chores', () => {
  const empty = homeOf({ Kitchen: [] });

  test.each([
    [{ name: ' \n\u200B' }, 'name', 'emptyName'],
    ...[...'\u3164\u2800\u200D\u2060\u00AD\uFE0F\u202E'].map((name) => [{ name }, 'name', 'emptyName']),
    [{ name: '🧹'.repeat(61) }, 'name', 'tooLong'],
    [{ note: 'n'.repeat(201) }, 'note', 'tooLong'],
    [{ dueDate: '2027-02-30' }, 'dueDate', 'impossibleDate'],
    [{ dueDate: '' }, 'dueDate', 'impossibleDate'],
    [{ dueDate: '0027-01-06' }, 'dueDate', 'impossibleDate'],
    [{ roomId: nextId() }, 'roomId', 'roomGone'],
  ])('bad input %# is refused beside its field', (fields, field, kind) => {
    expect(add(empty, fields).problems[field].kind).toBe(kind);
  });

  test('lengths count code points after trimming, and pasted white space is tidied', () => {
    const name = '🧹'.repeat(60);
    expect(core.choreSchema.parse(add(empty, { name: ` ${name} ` }).changes.chores[0]).name).toBe(name);
    expect(add(empty, { name: 'Mop\n the  floor', note: '  ' }).changes.chores[0]).toMatchObject({
      name: 'Mop the floor',
      note: null,
    });
  });

  test('the 2,000th is taken and the next refused', () => {
    const almostFull = homeOf({ Kitchen: numbered(1999) });
    expect(add(apply(almostFull, add(almostFull))).problems.form).toEqual({
      kind: 'tooManyChores',
      limit: 2000,
    });
  });

  describe('editing one that is done', () => {
    const start = homeOf({ Kitchen: [{ name: 'Oven', recurrence: 'monthly', dueDate: '2027-01-31' }] });
    const ticked = core.tick(named(start.chores, 'Oven'), author);
    const edit = (fields) =>
      core.editChore(core.commit(start, { chores: [ticked] }), ticked.id, fields, author).changes.chores?.[0];

    test('other fields leave the tick and the anchor', () => {
      expect(edit({ note: 'Gloves' })).toMatchObject({
        lastDoneAt: ticked.lastDoneAt,
        dueDate: '2027-02-28',
        anchorDay: 31,
      });
    });
    test('a new date starts a new cycle and moves the anchor', () => {
      expect(edit({ dueDate: '2027-02-10' })).toMatchObject({
        lastDoneAt: ticked.lastDoneAt,
        prevDueDate: null,
        anchorDay: 10,
      });
    });
    test('a new rhythm moves the anchor, and ends the strike only for Once', () => {
      expect(edit({ recurrence: 'yearly' })).toMatchObject({
        lastDoneAt: ticked.lastDoneAt,
        anchorDay: 6,
        dueDate: '2028-01-06',
      });
      expect(edit({ recurrence: 'once' })).toMatchObject({ prevDueDate: null, anchorDay: null });
    });
    test('no change writes nothing', () => {
      expect(edit({ name: ' Oven ' })).toBeUndefined();
    });
  });
});

describe('rooms', () => {
  test('the 101st is refused, as is a bad name', () => {
    const full = homeOf(Object.fromEntries(numbered(100, 'Room').map((name) => [name, []])));
    expect(core.addRoom(full, nextId(), roomDraft('Shed'), now).problems.form.kind).toBe('tooManyRooms');
    expect(core.addRoom(homeOf({}), nextId(), roomDraft('x'.repeat(31)), now).problems.name.kind).toBe(
      'tooLong',
    );
  });

  test('deleting one deletes its chores, and a chore without a room is not counted', () => {
    const home = homeOf({ Kitchen: ['Mop', 'Sweep'], Hall: ['Dust'] });
    const { changes } = core.deleteRoom(home, named(home.rooms, 'Kitchen').id, author);
    expect(changes.chores.map(({ deleted }) => deleted)).toEqual([true, true]);
    expect(
      core.liveChores(core.commit(home, { rooms: changes.rooms }), TODAY).map(({ name }) => name),
    ).toEqual(['Dust']);
  });

  test('a move swaps with the tile beside it, and never crosses from quiet to due', () => {
    const home = homeOf({ A: ['x'], B: [], C: ['x'], D: [] });
    const move = (name, direction) => core.moveRoom(home, named(home.rooms, name).id, direction, author);
    expect(tiles(apply(home, move('C', -1)))).toEqual(['C', 'A', 'B', 'D']);
    expect(move('C', -1).changes.rooms).toHaveLength(1);
    expect(move('B', -1).changes).toEqual({});
  });

  test('among rooms that were added in turn, a move changes that room alone', () => {
    let home = homeOf({});
    for (const name of 'ABCDE') home = apply(home, core.addRoom(home, nextId(), roomDraft(name), now));
    for (const direction of [-1, -1, -1, -1, 1]) {
      const moved = core.moveRoom(home, named(home.rooms, 'E').id, direction, author);
      expect(moved.changes.rooms).toMatchObject([{ name: 'E' }]);
      home = apply(home, moved);
    }
    expect(tiles(home)).toEqual([...'AEBCD']);
  });

  test('a move works where two phones gave rooms one place', () => {
    const home = homeOf({ A: { sortOrder: 0 }, B: { sortOrder: 0 }, C: { sortOrder: 0 } });
    expect(tiles(apply(home, core.moveRoom(home, named(home.rooms, 'A').id, 1, author)))).toEqual([
      'B',
      'A',
      'C',
    ]);
  });
});

test('tombstones go after 30 days, unless a shared home has yet to send them', () => {
  const home = homeOf({ Kitchen: [{ deleted: true, updatedAt: now.toISOString() }] });
  const left = (from, day) => core.tidyHome(from, local(day)).chores.size;
  expect([left(home, '2027-02-04'), left(home, '2027-02-06')]).toEqual([1, 0]);
  expect(left(core.withMembership(home, { joinCode: 'ABCD2345' }), '2027-02-06')).toBe(1);
});

describe('suggestions', () => {
  test('there are over 200, and at least 12 different ones for each of the 14 types', () => {
    const types = core.ROOM_TYPES.filter((type) => type !== 'custom');
    expect(types).toHaveLength(14);
    expect(SUGGESTIONS.length).toBeGreaterThan(200);
    expect(new Set(SUGGESTIONS.map(({ id }) => id)).size).toBe(SUGGESTIONS.length);
    expect(new Set(SUGGESTIONS.map(({ roomType }) => roomType))).toEqual(new Set(types));
    for (const type of types) {
      const names = SUGGESTIONS.filter(({ roomType }) => roomType === type).map(({ name }) =>
        core.nameKey(name),
      );
      expect(names.length).toBeGreaterThanOrEqual(12);
      expect(new Set(names).size).toBe(names.length);
    }
  });

  test('what every home has is offered outside the garage and the basement, and no idea presumes a season', () => {
    const everyday = SUGGESTIONS.filter(({ roomType }) => ['kitchen', 'hallway'].includes(roomType)).map(
      ({ name }) => name,
    );
    for (const word of ['bins out', 'boiler', 'smoke alarm', 'carbon monoxide', 'food waste', 'pets'])
      expect(everyday).toContainEqual(expect.stringContaining(word));
    expect(SUGGESTIONS.filter(({ name }) => /winter|summer|spring|autumn|season/.test(name))).toEqual([]);
  });

  test('each makes a valid chore, due today', () => {
    const home = homeOf({ Room: [] });
    for (const idea of SUGGESTIONS) {
      const [chore] = core.addSuggestions(home, named(home.rooms, 'Room').id, [idea], contextAt(now)).changes
        .chores;
      expect(core.choreSchema.parse(chore)).toMatchObject({
        name: idea.name,
        dueDate: TODAY,
        suggestionId: idea.id,
      });
    }
  });

  test('one that the room has is hidden, however it was typed', () => {
    const home = homeOf({ Kitchen: ['WASH  the dishes', 'Empty the toaster’s crumb-tray'] });
    const offered = suggestionsFor(home, named(home.rooms, 'Kitchen'), TODAY);
    const hidden = SUGGESTIONS.filter(
      (idea) => idea.roomType === 'kitchen' && !offered.some(({ id }) => id === idea.id),
    );
    expect(hidden.map(({ name }) => name)).toEqual(['Wash the dishes', "Empty the toaster's crumb tray"]);
  });
});

test.each([
  'ABCD2345',
  ' abcd-2345\n',
  'abcd 2345',
  'ABCD–2345',
  'ａｂｃｄ２３４５',
  'ABCD0O2345',
  'Join “Our home” in Room Based Chore. Join code: ABCD2345',
  'Join “code WXYZ6789” in Room Based Chore. Join code: ABCD2345 see you there',
  'hey, the code is abcd 2345!',
  'Join “Us” in Room Based Chore. Join code: ABCD2345 and the door code is WXYZ6789, code whatever',
  `Join code: ABCD2345see you ${'there '.repeat(400)}`,
  'look: https://chores.example/join#ABCD2345 ok',
  'use ABCD2345 when you get back',
])('the join code is found in %j', (typed) => {
  expect(core.cleanJoinCode(typed)).toBe('ABCD2345');
});
