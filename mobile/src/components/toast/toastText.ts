import {
  type Chore,
  type Day,
  dueOn,
  findRoom,
  type Home,
  isChore,
  isFinished,
} from '@room-based-chore/core';
import { t } from '@/locales';
import { dayName } from '@/locales/phrases';
import type { Undoable } from '@/services/state';

export function toastText({ kind, changes }: Undoable, home: Home, today: Day) {
  if (!changes[0]) return null;
  const { after: chore } = changes[0];
  const { name } = chore;
  if (kind === 'deletion' || !isChore(chore)) return { title: t('toast.deleted', { name }) };
  const before = changes[0].before as Chore;
  const back = t('toast.back', { day: dayName(dueOn(home, chore), today) });
  const unlessFinished = isFinished(chore) ? undefined : back;
  switch (kind) {
    case 'tick':
      return { title: t('toast.ticked', { name }), detail: unlessFinished };
    case 'doneYesterday':
      return { title: t('toast.doneYesterday', { name }), detail: unlessFinished };
    case 'spread':
      return {
        title: t('spread.action'),
        detail: t('toast.spread', {
          count: changes.filter(({ after }) => isChore(after) && after.dueDate > today).length,
        }),
      };
    case 'move': {
      const room = findRoom(home, chore.roomId)?.name ?? '';
      const moves = [
        chore.roomId !== before.roomId && t('toast.nowIn', { room }),
        chore.dueDate !== before.dueDate && back,
      ];
      return { title: t('toast.moved', { name }), detail: moves.filter(Boolean).join(' · ') };
    }
  }
}
