import * as core from '@room-based-chore/core';
import { t } from '../locales';
import { type AppStore, inNewSlot, type Undoable, undoableAction, updateHome, type World } from './state';
import { withCurrentShare } from './sync/revocations';

type NewChore = Omit<core.ChoreDraft, 'dueDate'> & Partial<Pick<core.Chore, 'id' | 'dueDate'>>;

/** What a tap can do to the home. `core` works out the changed records, and they are committed here. */
export function createActions(store: AppStore, world: World) {
  const moment = (): core.Moment => ({ now: world.now(), newId: world.newId });

  /** Returns null once the edit is committed, or else why it was refused. With a `kind`, Undo is offered. */
  function apply(edit: (home: core.Home) => core.Outcome, kind?: Undoable['kind']): core.Problems | null {
    const { home } = store.getState();
    if (!home) return { form: { kind: 'roomGone' } };
    const { changes, problems } = edit(home);
    if (problems) return problems;
    const pairs = (kind ? (changes.chores ?? []) : []).flatMap((after) => {
      const before = core.findChore(home, after.id);
      return before ? { before, after } : [];
    });
    store.setState({
      home: core.commit(home, changes),
      today: core.dayOf(world.now()),
      ...(kind && pairs.length > 0 && { lastAction: { kind, changes: pairs } }),
    });
    return null;
  }

  function changeChore(
    id: string,
    change: (chore: core.Chore, now: Date) => core.Chore | null,
    kind?: Undoable['kind'],
  ) {
    apply((home) => {
      const chore = core.findChore(home, id);
      const changed = chore && change(chore, world.now());
      return { changes: { chores: changed ? [changed] : [] } };
    }, kind);
  }

  return {
    startHome: () =>
      store.setState((state) =>
        state.home ? state : inNewSlot(core.startHome(t('onboarding.firstName'), moment()), world),
      ),
    deleteHousehold: () =>
      store.setState((state) => ({
        home: null,
        slot: null,
        lastAction: null,
        settings: core.initialSettings(world.newId()),
        setAside: { total: 0, unseen: 0 },
        revocations: withCurrentShare(state),
      })),
    renameHousehold: (name: string) => apply((home) => core.renameHousehold(home, name, world.now())),

    addRoom: (id: string, draft: core.RoomDraft) =>
      apply((home) => core.addRoom(home, id, draft, world.now())),
    editRoom: (id: string, edited: Partial<core.RoomDraft>) =>
      apply((home) => core.editRoom(home, id, edited, world.now())),
    moveRoom: (id: string, direction: core.Direction) =>
      apply((home) => core.moveRoom(home, id, direction, world.now())),
    deleteRoom: (id: string) => apply((home) => core.deleteRoom(home, id, world.now())),

    /** Without a date, it is due on the day that it is saved. */
    addChore: ({ dueDate = core.dayOf(world.now()), ...draft }: NewChore) =>
      apply((home) => core.addChores(home, [{ ...draft, dueDate }], moment())),
    addSuggestions: (roomId: string, picked: core.Suggestion[]) =>
      apply((home) => core.addSuggestions(home, roomId, picked, moment())),
    editChore: (id: string, edited: Partial<core.ChoreDraft>) =>
      apply(
        (home) => core.editChore(home, id, edited, world.now()),
        edited.roomId ? 'changeOfRoom' : undefined,
      ),
    deleteChore: (id: string) => apply((home) => core.deleteChore(home, id, world.now())),

    tick: (id: string) =>
      changeChore(id, (chore, now) => core.tick(chore, store.getState().settings.deviceId, now), 'tick'),
    untick: (id: string) => changeChore(id, core.untick),
    doneYesterday: (id: string) => changeChore(id, core.backdateTick, 'doneYesterday'),
    postpone: (id: string, kind: core.Postponement) =>
      changeChore(id, (chore, now) => core.postpone(chore, kind, now), 'postponement'),
    spreadOut: () => void apply((home) => core.spreadOut(home, world.now()), 'spread'),
    undo() {
      const changes = undoableAction(store.getState())?.changes ?? [];
      const chores = changes.map(({ before, after }) => core.revertTo(before, after, world.now()));
      apply(() => ({ changes: { chores } }));
    },
    expireUndo: (action: Undoable) =>
      store.setState((state) => (state.lastAction === action ? { lastAction: null } : state)),
    setOpenChore: (openChoreId: string | null) => store.setState({ openChoreId }),

    /** A chore's state is derived from the day, so its return writes nothing. */
    catchUpWithClock() {
      const now = world.now();
      const state = store.getState();
      const inUse = [state.openChoreId, undoableAction(state)?.changes[0]?.after.id].flatMap(
        (id) => id ?? [],
      );
      if (state.today !== core.dayOf(now)) store.setState({ today: core.dayOf(now) });
      updateHome(store, (home) =>
        core.withStandInRooms(core.tidyHome(home, now, inUse), t('rooms.recovered')),
      );
    },

    changeSettings: (fields: Partial<core.Settings>) =>
      store.setState(({ settings }) => ({ settings: { ...settings, ...fields } })),
    dismissRestored: () => store.setState({ isJustRestored: false }),
    dismissSetAside: () => store.setState(({ setAside }) => ({ setAside: { ...setAside, unseen: 0 } })),
  };
}
