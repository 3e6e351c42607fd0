import {
  backdateTick,
  type Chore,
  type Day,
  dayOf,
  endOfDay,
  isFinished,
  noonOf,
  tick,
  untick,
} from '@room-based-chore/core';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import type { IconName } from '@/components/ui/Icon';
import { useAppState, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { dayName, dueText, timeOfDay } from '@/locales/phrases';
import { uses24HourClock } from '@/services/device/hourCycle';
import { useOpenChore } from './useOpenChore';

function whenDone({ lastDoneAt, lastDoneBy }: Chore, deviceId: string, today: Day): string | false {
  if (lastDoneAt === null) return false;
  const at = new Date(lastDoneAt);
  const day = dayName(dayOf(at), today);
  const hasTime = at.getTime() !== endOfDay(dayOf(at)).getTime();
  const done = hasTime
    ? t('room.doneAt', { day, time: timeOfDay(at, uses24HourClock()) })
    : t('room.doneOn', { day });
  return lastDoneBy === null || lastDoneBy === deviceId ? done : t('room.elsewhere', { done });
}

export function DoneMenu({ chore, onDoneAgain }: { chore: Chore; onDoneAgain: () => void }) {
  const { actions } = useServices();
  const { closeThen } = useSheets();
  const today = useToday();
  const deviceId = useAppState(({ settings }) => settings.deviceId);
  useOpenChore(chore.id);

  // Each choice is tried out, to say the date that it leads to.
  const now = noonOf(today);
  const choice = (icon: IconName, label: string, day: Day, act: () => void) => ({
    icon,
    label,
    detail: dueText(day, today),
    onPress: closeThen(act),
  });
  const notDone = choice('arrow-undo-outline', t('room.notDone'), untick(chore, deviceId, now).dueDate, () =>
    actions.untick(chore.id),
  );
  const doneAgain = choice(
    'checkmark-done-outline',
    t('room.doneAgain'),
    tick(chore, deviceId, now).dueDate,
    onDoneAgain,
  );
  const earlierDate = backdateTick(chore, now)?.dueDate;
  const yesterday = earlierDate
    ? [choice('moon-outline', t('room.doneYesterday'), earlierDate, () => actions.doneYesterday(chore.id))]
    : [];

  return (
    <MenuSheet
      title={chore.name}
      note={whenDone(chore, deviceId, today)}
      actions={isFinished(chore) ? [notDone] : [notDone, ...yesterday, doneAgain]}
    />
  );
}
