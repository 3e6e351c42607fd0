import * as core from '@room-based-chore/core';
import { t } from '../locales';
import { type AppStore, inNewSlot, type LastTick, undoableTick, updateHome, type World } from './state';

/** What a tap can do to the home. `core` works out the changed records, and they are committed here. */
export function createActions(store: AppStore, world: World) {
  const moment = (): core.Moment => ({ now: world.now(), newId: world.newId });

  /** Returns null once the edit is committed, or else why it was refused. */
  function apply(edit: (home: core.Home) => core.Outcome): core.Problems | null {
    const { home } = store.getState();
    if (!home) return { form: { kind: 'roomGone' } };
    const { changes, problems } = edit(home);
    if (problems) return problems;
    store.setState({ home: core.commit(home, changes), today: core.dayOf(world.now()) });
    return null;
  }

  function changeChore(id: string, change: (chore: core.Chore, now: Date) => core.Chore, undoable = false) {
    const { home } = store.getState();
    const before = home && core.findChore(home, id);
    if (!home || !before) return;
    const now = world.now();
    const after = change(before, now);
    store.setState({
      home: core.commit(home, { chores: [after] }),
      today: core.dayOf(now),
      ...(undoable && { lastTick: { before, after } }),
    });
  }

  return {
    startHome: () =>
      store.setState((state) =>
        state.home ? state : inNewSlot(core.startHome(t('onboarding.firstName'), moment()), world),
      ),
    renameHousehold: (name: string) => apply((home) => core.renameHousehold(home, name, world.now())),

    addRoom: (id: string, draft: core.RoomDraft) =>
      apply((home) => core.addRoom(home, id, draft, world.now())),
    editRoom: (id: string, edited: Partial<core.RoomDraft>) =>
      apply((home) => core.editRoom(home, id, edited, world.now())),
    moveRoom: (id: string, direction: core.Direction) =>
      apply((home) => core.moveRoom(home, id, direction, world.now())),
    deleteRoom: (id: string) => apply((home) => core.deleteRoom(home, id, world.now())),

    addChore: (draft: core.ChoreDraft) => apply((home) => core.addChores(home, [draft], moment())),
    addSuggestions: (roomId: string, picked: core.Suggestion[]) =>
      apply((home) => core.addSuggestions(home, roomId, picked, moment())),
    editChore: (id: string, edited: Partial<core.ChoreDraft>) =>
      apply((home) => core.editChore(home, id, edited, world.now())),
    deleteChore: (id: string) => apply((home) => core.deleteChore(home, id, world.now())),

    tick: (id: string) =>
      changeChore(id, (chore, now) => core.tick(chore, store.getState().settings.deviceId, now), true),
    untick: (id: string) => changeChore(id, core.untick),
    undoLastTick() {
      const before = undoableTick(store.getState())?.before;
      if (before) changeChore(before.id, (chore, now) => core.undoTick(chore, before, now));
    },
    expireUndo: (tick: LastTick) =>
      store.setState((state) => (state.lastTick === tick ? { lastTick: null } : state)),

    /** A chore's state is derived from the day, so its return writes nothing. */
    catchUpWithClock() {
      const now = world.now();
      store.setState({ today: core.dayOf(now) });
      updateHome(store, (home) => core.tidyHome(home, now));
    },

    changeSettings: (fields: Partial<core.Settings>) =>
      store.setState(({ settings }) => ({ settings: { ...settings, ...fields } })),
    dismissLostSharing: () => updateHome(store, (home) => core.withMembership(home, { sharingLost: false })),
    dismissSetAside: () => store.setState(({ setAside }) => ({ setAside: { ...setAside, unseen: 0 } })),
  };
}
