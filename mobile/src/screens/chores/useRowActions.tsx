import { type Chore, findChore } from '@room-based-chore/core';
import { useMemo } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { confirmTick } from '@/services/device/feedback';
import { ChoreEditor } from './ChoreEditor';
import { DoneMenu } from './DoneMenu';
import type { ChoreLine } from './page';
import { PostponeMenu } from './PostponeMenu';
import { rowState } from './rowState';
import type { Sink } from './sink/sink';

export function useRowActions({ reveal }: Sink) {
  const { store, actions } = useServices();
  const { open } = useSheets();

  return useMemo(() => {
    const onChore =
      (act: (chore: Chore, isDone: boolean) => void) =>
      ({ id, isByDay }: ChoreLine) => {
        const { home, today } = store.getState();
        const chore = home && findChore(home, id, today);
        if (chore) act(chore, rowState(home, chore, today, isByDay) === 'done');
      };
    function tick(chore: Chore) {
      actions.tick(chore.id);
      confirmTick(t('room.tickedAloud', { name: chore.name }));
    }
    const openDoneMenu = (chore: Chore) => open(<DoneMenu chore={chore} onDoneAgain={() => tick(chore)} />);
    return {
      pressBox: onChore((chore, isDone) => (isDone ? openDoneMenu(chore) : tick(chore))),
      holdRow: onChore((chore, isDone) =>
        isDone ? openDoneMenu(chore) : open(<PostponeMenu chore={chore} />),
      ),
      pressRow: onChore((chore) =>
        open(<ChoreEditor roomId={chore.roomId} chore={chore} onSaved={reveal} />),
      ),
    };
  }, [store, actions, open, reveal]);
}

export type RowActions = ReturnType<typeof useRowActions>;
