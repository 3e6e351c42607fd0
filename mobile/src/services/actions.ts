import * as core from '@room-based-chore/core';
import { t } from '@/locales';
import { type Undoable, undoableAction, type ClockAndIds } from './state';
import type { AppStore } from './store';

type NewChore = Omit<core.ChoreDraft, 'dueDate'> & Partial<Pick<core.Chore, 'id' | 'dueDate'>>;

/** What a tap can do to the home. `core` works out the changed records, and they are committed here. */
export function createActions(store: AppStore, device: ClockAndIds) {
  const context = (): core.EditContext => ({ now: device.now(), newId: device.newId });
  const author = (): core.Author => ({ by: store.getState().settings.deviceId, now: device.now() });

  /** Returns null once the edit is committed, or else why it was refused. With a `kind`, Undo is offered. */
  function apply(edit: (home: core.Home) => core.Outcome, kind?: Undoable['kind']): core.Problems | null {
    const { home } = store.getState();
    if (!home) return { form: { kind: 'roomGone' } };
    const { changes, problems } = edit(home);
    if (problems) return problems;
    store.commit(changes, kind);
    return null;
  }

  function changeTicks(id: string, change: typeof core.doneYesterday, kind?: Undoable['kind']) {
    apply((home) => {
      const today = core.dayOf(device.now());
      const chore = core.findChore(home, id, today);
      return {
        changes: {
          chores: chore
            ? [
                change(
                  chore,
                  author(),
                  core.tickTerms(home, chore, today, store.getState().settings.personId),
                ),
              ]
            : [],
        },
      };
    }, kind);
  }

  function tidyPeople() {
    const state = store.getState();
    const undoableId = undoableAction(state)?.edits[0]?.after.id;
    store.updateHome((home) => core.tidyPeople(home, state.settings.personId, author(), undoableId));
  }

  return {
    startHome() {
      if (!store.getState().home) store.replaceHome(core.startHome(t('home.defaultName'), context()));
    },
    deleteHousehold: () => store.eraseHome(),
    removeFromDevice: () => store.eraseHome({ leavesShare: true }),
    renameHousehold: (name: string) => apply((home) => core.renameHousehold(home, name, author())),

    addRoom: (id: string, draft: core.RoomDraft) =>
      apply((home) => core.addRoom(home, id, draft, device.now())),
    editRoom: (id: string, edited: Partial<core.RoomDraft>) =>
      apply((home) => core.editRoom(home, id, edited, author())),
    moveRoom: (id: string, direction: core.Direction) =>
      apply((home) => core.moveRoom(home, id, direction, author())),
    deleteRoom: (id: string) => apply((home) => core.deleteRoom(home, id, author()), 'deletion'),
    /** A room, or without one the whole home. */
    pause: (roomId: string | undefined, until: core.Day) =>
      apply((home) => core.pause(home, roomId, until, author()), 'pause'),
    resume: (roomId?: string) => void apply((home) => core.resume(home, roomId, author()), 'pause'),

    /** Without a date, it is due on the day that it is saved, or its first set day from then. */
    addChore: ({ dueDate, ...draft }: NewChore) =>
      apply((home) =>
        core.addChores(
          home,
          [{ ...draft, dueDate: dueDate ?? core.firstTurn(draft, core.dayOf(device.now())) }],
          context(),
        ),
      ),
    addSuggestions: (roomId: string, picked: core.Suggestion[]) =>
      apply((home) => core.addSuggestions(home, roomId, picked, context())),
    /** Undo takes back what its toast names, the new room and the putting off, so those are saved apart. */
    editChore(id: string, { roomId, ...fields }: Partial<core.ChoreDraft>, putOff?: core.Postponement) {
      const editor = author();
      const move = (home: core.Home) => core.moveChore(home, id, { roomId, putOff }, editor);
      const { home } = store.getState();
      return (
        (home && move(home).problems) ??
        apply((old) => core.editChore(old, id, fields, editor)) ??
        apply(move, 'move')
      );
    },
    /** For a saved chore that is not on the page. A toast that offers to undo its move says where it is already. */
    sayWhereSaved(id: string) {
      const { home, lastAction } = store.getState();
      const after = home?.chores.get(id)?.record;
      if (after && lastAction?.edits[0]?.after !== after)
        store.setStatus({ lastAction: { kind: 'saved', edits: [{ kind: 'chores', before: after, after }] } });
    },
    deleteChore: (id: string) => apply((home) => core.deleteChore(home, id, author()), 'deletion'),

    addPerson: (name: string) => apply((home) => core.addPerson(home, name, context())),
    renamePerson: (id: string, name: string) => apply((home) => core.renamePerson(home, id, name, author())),
    removePerson: (id: string) => void apply((home) => core.removePerson(home, id, author()), 'deletion'),
    /** Says whose device this is, or with no id that it is nobody's. */
    setMe(personId?: string) {
      store.changeSettings({ personId, askedInHousehold: store.getState().home?.household.record.id });
      tidyPeople();
    },
    setWhoInRoom: (roomId: string, who: string[]) =>
      apply((home) => core.setWhoInRoom(home, roomId, who, author()), 'who'),
    giveTurn: (id: string, personId: string) =>
      void apply((home) => core.giveTurn(home, id, personId, author()), 'turn'),

    /** The ids are of `deletedItems`, with the same backup. */
    bringBack: (ids: ReadonlySet<string>, backup?: core.Home) =>
      apply((home) => core.bringBack(home, ids, device.now(), backup)),

    tick: (id: string) => changeTicks(id, core.tick, 'tick'),
    untick: (id: string) => changeTicks(id, core.untick),
    doneYesterday: (id: string) => changeTicks(id, core.doneYesterday, 'doneYesterday'),
    doneBy: (id: string, personId: string) =>
      changeTicks(id, (chore, editor) => core.creditTo(personId, chore, editor), 'tick'),
    postpone: (id: string, kind: core.Postponement) =>
      void apply((home) => core.moveChore(home, id, { putOff: kind }, author()), 'move'),
    spreadOut: () =>
      void apply(
        (home) => core.spreadOut(home, author(), store.getState().settings.spreadWeekdays),
        'spread',
      ),
    undo() {
      const edits = undoableAction(store.getState())?.edits ?? [];
      apply((home) => core.undo(home, edits, device.now()));
      store.setStatus({ lastAction: null });
    },
    expireUndo(action: Undoable) {
      if (store.getState().lastAction === action) store.setStatus({ lastAction: null });
    },
    setOpenChore: (openChoreId: string | null) => store.setStatus({ openChoreId }),

    /** A chore's state is derived from the day, so its return writes nothing. */
    catchUpWithClock() {
      const now = device.now();
      const state = store.getState();
      const inUse = [state.openChoreId, undoableAction(state)?.edits[0]?.after.id].flatMap((id) => id ?? []);
      store.setStatus({ today: core.dayOf(now) });
      store.updateHome((home) => core.tidyHome(home, now, t('rooms.recovered'), inUse));
      tidyPeople();
    },

    changeSettings: store.changeSettings,
    dismissRestoreNews: () => store.setStatus({ restoreNews: null }),
    dismissSetAside: () => store.setStatus({ setAside: { ...store.getState().setAside, unseen: 0 } }),
  };
}
