import { type Day, findRoom, type Home, isFinished } from '@room-based-chore/core';
import { t } from '@/locales';
import { dayName } from '@/locales/phrases';
import type { Undoable } from '@/services/state';

export function toastText({ kind, changes }: Undoable, home: Home, today: Day) {
  const chore = changes[0]?.after;
  if (!chore) return null;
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
    case 'postponement':
      return { title: t('toast.moved', { name }), detail: back };
    case 'spread':
      return {
        title: t('spread.action'),
        detail: t('toast.spread', { count: changes.filter(({ after }) => after.dueDate > today).length }),
      };
    case 'changeOfRoom':
      return {
        title: t('toast.moved', { name }),
        detail: t('toast.nowIn', { room: findRoom(home, chore.roomId)?.name ?? '' }),
      };
  }
}
