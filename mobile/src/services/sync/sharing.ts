import {
  cleanJoinCode,
  initialSettings,
  joinCodeSchema,
  joinedHome,
  type JoinReply,
  markSent,
  NOT_SHARED,
  queuedRecords,
  wholeHome,
  withMembership,
} from '@room-based-chore/core';
import { type FailureKind, failureKind } from '../../api/client';
import type { HouseholdsApi } from '../../api/households';
import { type AppStore, inNewSlot, updateHome, type World } from '../state';
import { withCurrentShare } from './revocations';
import type { Sync } from './sync';

export type ShareFailure = FailureKind | 'notSetUp' | 'notSaved';
export type JoinFailure = FailureKind | 'notSetUp' | 'malformed' | 'ownCode';

export interface Invitation {
  code: string;
  reply: JoinReply;
  /** Changes to the current shared home that joining would leave unsent. */
  unsent: number;
}

/** Starting, joining, leaving and ending a household's sharing. */
export function createSharing(
  store: AppStore,
  api: HouseholdsApi | null,
  world: World,
  sync: Sync,
  flush: () => Promise<boolean>,
) {
  /** Resolves to null once the home is shared. */
  async function share(): Promise<ShareFailure | null> {
    const { home, slot } = store.getState();
    if (!api || !home) return 'notSetUp';

    // The key is stored before it is used, so a retry after a lost reply finds the same share.
    const ownerKey = home.membership.ownerKey ?? `${world.newId()}${world.newId()}`;
    updateHome(store, (current) => withMembership(current, { ownerKey }));
    if (!(await flush())) return 'notSaved';

    const sent = wholeHome(home);
    try {
      const { joinCode } = await api.share(ownerKey, sent);
      const now = store.getState();
      if (now.slot !== slot || now.home?.membership.ownerKey !== ownerKey) return null;
      updateHome(store, (current) =>
        withMembership(markSent(current, sent), { joinCode, sharingLost: false }),
      );
      return null;
    } catch (error) {
      return failureKind(error);
    }
  }

  /** Checks a code, and leaves the home in place. */
  async function lookUp(typed: string): Promise<Invitation | JoinFailure> {
    const code = cleanJoinCode(typed);
    if (!api) return 'notSetUp';
    if (!joinCodeSchema.safeParse(code).success) return 'malformed';
    if (code === store.getState().home?.membership.joinCode) return 'ownCode';
    return api
      .join(code)
      .then(async (reply) => ({ code, reply, unsent: await sendWhatIsLeft() }), failureKind);
  }

  /** Syncs, and resolves to how many changes the others would still miss. */
  async function sendWhatIsLeft(): Promise<number> {
    await sync.refresh();
    return queuedRecords(store.getState().home).length;
  }

  return {
    isSetUp: api !== null,
    share,
    lookUp,
    sendWhatIsLeft,

    join: ({ code, reply }: Invitation) =>
      store.setState((state) => ({
        ...inNewSlot(joinedHome(code, reply, world.now()), world),
        revocations: withCurrentShare(state),
      })),

    /** Leaves, or for the owner stops sharing. The local copy stays whole. */
    disconnect: () =>
      store.setState((state) => ({
        home: state.home && withMembership(state.home, NOT_SHARED),
        revocations: withCurrentShare(state),
      })),

    deleteHousehold: () =>
      store.setState((state) => ({
        home: null,
        slot: null,
        lastAction: null,
        settings: initialSettings(world.newId()),
        setAside: { total: 0, unseen: 0 },
        revocations: withCurrentShare(state),
      })),
  };
}
