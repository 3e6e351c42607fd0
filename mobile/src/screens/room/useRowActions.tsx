import { type Chore, choreState } from '@room-based-chore/core';
import { useEffect, useMemo, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { t } from '../../locales';
import { confirmTick } from '../../services/device/feedback';
import { undoableTick } from '../../services/state';
import { ChoreEditor } from './ChoreEditor';
import { DoneMenu } from './DoneMenu';
import { createTapGuard, type Tap } from './tapGuard';

const tapOn = (chore: Chore, event?: GestureResponderEvent): Tap => ({
  choreId: chore.id,
  pageX: event?.nativeEvent.pageX,
  pageY: event?.nativeEvent.pageY,
  detail: (event?.nativeEvent as Pick<Tap, 'detail'> | undefined)?.detail,
});

export function useRowActions() {
  const { store, actions } = useServices();
  const sheets = useSheets();
  const [guard] = useState(createTapGuard);

  // After an Undo, a tap on the same spot is meant.
  useEffect(() => store.subscribe((state) => undoableTick(state) ?? guard.forget()), [store, guard]);

  return useMemo(() => {
    function tick(chore: Chore) {
      actions.tick(chore.id);
      confirmTick(t('room.tickedAloud', { name: chore.name }));
    }
    return {
      pressBox(chore: Chore, event?: GestureResponderEvent) {
        const tap = tapOn(chore, event);
        if (guard.isRepeat(tap)) return;
        if (choreState(chore, store.getState().today) === 'done') {
          return sheets.open(<DoneMenu chore={chore} onDoneAgain={() => tick(chore)} />);
        }
        tick(chore);
        guard.note(tap);
      },
      pressRow(chore: Chore, event?: GestureResponderEvent) {
        const isStrayTap = guard.isRepeat({ ...tapOn(chore, event), choreId: '' });
        if (!isStrayTap) sheets.open(<ChoreEditor roomId={chore.roomId} chore={chore} />);
      },
    };
  }, [store, actions, sheets, guard]);
}

export type RowActions = ReturnType<typeof useRowActions>;
