import { type Day, findRoom, type Home, isFinished } from '@room-based-chore/core';
import { t } from '@/locales';
import { dayName } from '@/locales/phrases';
import type { Undoable } from '@/services/state';

export function toastText({ kind, changes }: Undoable, home: Home, today: Day) {
  if (!changes[0]) return null;
  const { before, after: chore } = changes[0];
  const { name } = chore;
  const back = t('toast.back', { day: dayName(chore.dueDate, today) });
  switch (kind) {
    case 'tick':
      return {
        title: t('toast.ticked', { name }),
        detail: isFinished(chore) ? undefined : back,
      };
    case 'doneYesterday':
      return { title: t('toast.doneYesterday', { name }), detail: back };
    case 'spread':
      return {
        title: t('spread.action'),
        detail: t('toast.spread', { count: changes.filter(({ after }) => after.dueDate > today).length }),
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
