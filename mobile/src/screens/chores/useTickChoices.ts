import {
  asOf,
  canBeDoneYesterday,
  type Chore,
  doneYesterday,
  dueOn,
  isFinished,
  tick,
  tickTerms,
  untick,
} from '@room-based-chore/core';
import type { MenuAction } from '@/components/sheets/MenuSheet';
import type { IconName } from '@/components/ui/Icon';
import { useAppState, useAuthor, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { dueText } from '@/locales/phrases';

/** The menus' ways to change a chore's ticks. Each is tried out, to say the date that it leads to. */
export function useTickChoices(chore: Chore, onDoneAgain?: () => void) {
  const { actions } = useServices();
  const { closeThen } = useSheets();
  const home = useAppState((state) => state.home);
  const author = useAuthor();
  const today = useToday();

  function choice(icon: IconName, label: string, change: typeof doneYesterday, act?: () => void): MenuAction {
    const after = asOf(change(chore, author, home ? tickTerms(home, chore, today) : {}), today);
    const detail = home && !isFinished(after) ? dueText(dueOn(home, after), today) : undefined;
    return { icon, label, detail, onPress: closeThen(act) };
  }
  return {
    notDone: choice('arrow-undo-outline', t('room.notDone'), untick, () => actions.untick(chore.id)),
    /** Empty where it would not be true or useful. */
    doneYesterday:
      home && canBeDoneYesterday(home, chore, today)
        ? [
            choice('moon-outline', t('room.doneYesterday'), doneYesterday, () =>
              actions.doneYesterday(chore.id),
            ),
          ]
        : [],
    doneAgain: choice('checkmark-done-outline', t('room.doneAgain'), tick, onDoneAgain),
  };
}
