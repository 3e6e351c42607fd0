import {
  type Chore,
  choresInRoom,
  choreState,
  compareVersions,
  type Home,
  orderChores,
} from '@room-based-chore/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { AppState } from '../../services/state';
import { createSink, type RoomPage } from './sink';

function pageOf({ home, today }: AppState, roomId: string): RoomPage {
  const chores = home ? orderChores(choresInRoom(home, roomId, today), today) : [];
  const [first] = chores;
  return {
    choreIds: chores.map(({ id }) => id),
    isQuiet: first !== undefined && choreState(first, today) !== 'due',
  };
}

/** The room's chores that differ, and whether all of that is ticking. */
function changesIn(roomId: string, before: Home['chores'], after: Home['chores']) {
  const ids: string[] = [];
  let onlyTicks = before.size === after.size;
  const isTick = (old: Chore, chore: Chore) =>
    chore.lastDoneAt !== null && chore.lastDoneAt > (old.lastDoneAt ?? '');
  after.forEach(({ record }, id) => {
    const old = before.get(id)?.record;
    if (old === record || (record.roomId !== roomId && old?.roomId !== roomId)) return;
    // Another window's write reloads every record, changed or not.
    if (old && compareVersions(old, record) === 0) return;
    ids.push(id);
    onlyTicks &&= old !== undefined && !record.deleted && isTick(old, record);
  });
  return { ids, onlyTicks };
}

/** Returns the sink for a room, and the ref to give its list. */
export function useSink(roomId: string) {
  const { store } = useServices();
  const [{ sink, attachList }] = useState(() => {
    let list: FlashListRef<string> | null = null;
    return {
      sink: createSink(
        () => pageOf(store.getState(), roomId),
        () => list?.computeVisibleIndices() ?? { startIndex: 0, endIndex: 0 },
      ),
      attachList: (mounted: FlashListRef<string> | null) => void (list = mounted),
    };
  });

  useLayoutEffect(() => {
    const unsubscribe = store.subscribe(({ home, today }, previous) => {
      if (!home || !previous.home || (home.chores === previous.home.chores && today === previous.today))
        return;
      const { ids, onlyTicks } = changesIn(roomId, previous.home.chores, home.chores);
      const otherwiseChanged = today !== previous.today || home.chores.size !== previous.home.chores.size;
      if (ids.length > 0 || otherwiseChanged) sink.follow(ids, onlyTicks && ids.length > 0);
    });
    return () => {
      unsubscribe();
      sink.stop();
    };
  }, [store, sink, roomId]);

  return { sink, attachList };
}
