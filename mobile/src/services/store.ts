import {
  changedFields,
  commit,
  dayOf,
  editsIn,
  type Home,
  initialSettings,
  isEmpty,
  NOT_SHARED,
  type RecordSet,
  type ReminderLog,
  type Settings,
  withMembership,
} from '@room-based-chore/core';
import { createStore } from 'zustand/vanilla';
import {
  type AppState,
  blankStoredState,
  type Revocation,
  type StoredState,
  type Undoable,
  type ClockAndIds,
} from './state';

/** The part of the state that is never stored. */
export type Status = Omit<AppState, keyof StoredState>;

const withRevocation = (revocations: Revocation[], added: Revocation) => [
  ...revocations.filter(({ ownerKey }) => ownerKey !== added.ownerKey),
  added,
];

/** The revocations, with one for the current home if this device ever offered it to the server. */
function withCurrentShare({ home, revocations }: AppState): Revocation[] {
  const { ownerKey, joinCode = null } = home?.membership ?? {};
  return ownerKey ? withRevocation(revocations, { ownerKey, joinCode }) : revocations;
}

export const newSlot = (device: ClockAndIds): string => device.newId().slice(-8);

/** The app's state, and every kind of write to it. */
export function createAppStore(device: ClockAndIds) {
  const { getState, getInitialState, subscribe, setState } = createStore<AppState>(() => ({
    ...blankStoredState(device.newId()),
    phase: 'opening',
    language: null,
    today: dayOf(device.now()),
    lastAction: null,
    openChoreId: null,
    restoreNews: null,
    saveFailed: false,
    setAside: { total: 0, unseen: 0 },
    permission: 'undetermined',
    isAskingPermission: false,
    scheduled: [],
    scheduledCount: 0,
    reminderFailed: false,
    syncFailure: null,
    refused: new Map(),
  }));

  return {
    getState,
    getInitialState,
    subscribe,

    /** Takes what storage holds. */
    load: (stored: StoredState, status?: Partial<Status>) => setState({ ...stored, ...status }),

    /** Takes a user's change. With a `kind`, Undo is offered. */
    commit(changes: RecordSet, kind?: Undoable['kind']) {
      const { home, lastAction } = getState();
      if (!home) return;
      const action = kind && { kind, edits: editsIn(home, changes) };
      setState({
        home: commit(home, changes),
        today: dayOf(device.now()),
        lastAction: action?.edits.length ? action : lastAction,
      });
    },

    /** Takes what sync or the clock did to the home. */
    updateHome(change: (home: Home) => Home) {
      const { home } = getState();
      const next = home && change(home);
      if (next !== home) setState({ home: next });
    },

    /** Starts, joins or restores a home. The share of the one that it replaces ends, unless it is the same. */
    replaceHome: (home: Home, slot = newSlot(device)) =>
      setState((state) => ({
        home,
        slot,
        lastAction: null,
        restoreNews: null,
        revocations:
          home.membership.ownerKey === state.home?.membership.ownerKey
            ? state.revocations
            : withCurrentShare(state),
      })),

    /** Its share ends with it, unless that is left running. Then no code or key stays that isn't still needed. */
    eraseHome: ({ leavesShare = false } = {}) =>
      setState((state) => ({
        home: null,
        slot: null,
        lastAction: null,
        settings: initialSettings(device.newId()),
        setAside: { total: 0, unseen: 0 },
        revocations: leavesShare
          ? state.revocations.filter(({ stoppedAt }) => !stoppedAt)
          : withCurrentShare(state),
      })),

    /** Leaves, or for the owner stops sharing. The local copy stays whole. */
    endSharing: () =>
      setState((state) => ({
        home: state.home && withMembership(state.home, NOT_SHARED),
        revocations: withCurrentShare(state),
      })),

    revoke: (share: Revocation) =>
      setState(({ revocations }) => ({ revocations: withRevocation(revocations, share) })),

    updateRevocations(change: (revocations: Revocation[]) => Revocation[]) {
      const revocations = change(getState().revocations);
      if (revocations !== getState().revocations) setState({ revocations });
    },

    changeSettings: (fields: Partial<Settings>) =>
      setState(({ settings }) => ({ settings: { ...settings, ...fields } })),

    logReminder: (reminderLog: ReminderLog) => setState({ reminderLog }),

    /** Tells nobody if nothing differs. */
    setStatus: (status: Partial<Status>) =>
      setState((state) => (isEmpty(changedFields(state, { ...state, ...status })) ? state : status)),
  };
}

export type AppStore = ReturnType<typeof createAppStore>;
