import { type Chore, choreState } from '@room-based-chore/core';
import { useMemo } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { confirmTick } from '@/services/device/feedback';
import { ChoreEditor } from './ChoreEditor';
import { DoneMenu } from './DoneMenu';
import { PostponeMenu } from './PostponeMenu';
import type { Sink } from './sink/sink';

export function useRowActions({ isSteady, reveal }: Sink) {
  const { store, actions } = useServices();
  const { open } = useSheets();

  return useMemo(() => {
    function tick(chore: Chore) {
      actions.tick(chore.id);
      confirmTick(t('room.tickedAloud', { name: chore.name }));
    }
    const isDone = (chore: Chore) => choreState(chore, store.getState().today) === 'done';
    const openDoneMenu = (chore: Chore) => open(<DoneMenu chore={chore} onDoneAgain={() => tick(chore)} />);
    return {
      isSteady,
      pressBox: (chore: Chore) => (isDone(chore) ? openDoneMenu(chore) : tick(chore)),
      holdRow: (chore: Chore) => (isDone(chore) ? openDoneMenu(chore) : open(<PostponeMenu chore={chore} />)),
      pressRow: (chore: Chore) => open(<ChoreEditor roomId={chore.roomId} chore={chore} onSaved={reveal} />),
    };
  }, [store, actions, open, isSteady, reveal]);
}

export type RowActions = ReturnType<typeof useRowActions>;
