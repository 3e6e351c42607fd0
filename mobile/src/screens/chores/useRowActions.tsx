import { type Chore, findChore } from '@room-based-chore/core';
import { useMemo } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { confirmTick } from '@/services/device/feedback';
import { ChoreEditor } from './ChoreEditor';
import { DoneMenu } from './DoneMenu';
import type { ChoreLine, PageSource } from './page';
import { PostponeMenu } from './PostponeMenu';
import { rowState } from './rowState';
import type { Sink } from './sink/sink';

export function useRowActions({ reveal }: Sink, source: PageSource) {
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
    function showSaved(id: string) {
      const { home, today } = store.getState();
      if (home && source(home, today).some((line) => line.id === id)) reveal(id);
      else actions.sayWhereSaved(id);
    }
    return {
      add: (roomId: string) => open(<ChoreEditor roomId={roomId} onSaved={showSaved} />),
      resumeHome: () => actions.resume(),
      pressBox: onChore((chore, isDone) => (isDone ? openDoneMenu(chore) : tick(chore))),
      holdRow: onChore((chore, isDone) =>
        isDone ? openDoneMenu(chore) : open(<PostponeMenu chore={chore} />),
      ),
      pressRow: onChore((chore) =>
        open(<ChoreEditor roomId={chore.roomId} chore={chore} onSaved={showSaved} />),
      ),
    };
  }, [store, actions, open, reveal, source]);
}

export type RowActions = ReturnType<typeof useRowActions>;
