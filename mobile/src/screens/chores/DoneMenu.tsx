import { type Chore, type Day, dayOf, doneOn, endOfDay, isFinished } from '@room-based-chore/core';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useAppState, useToday } from '@/context/ServicesContext';
import { t } from '@/locales';
import { dayName, timeOfDay } from '@/locales/phrases';
import { uses24HourClock } from '@/services/device/hourCycle';
import { useOpenChore } from './useOpenChore';
import { useTickChoices } from './useTickChoices';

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
  const today = useToday();
  const deviceId = useAppState(({ settings }) => settings.deviceId);
  useOpenChore(chore.id);

  const { notDone, doneYesterday, doneAgain } = useTickChoices(chore, onDoneAgain);
  const yesterday = doneOn(chore, today) === today ? [doneYesterday] : [];
  return (
    <MenuSheet
      title={chore.name}
      note={whenDone(chore, deviceId, today)}
      actions={[notDone, ...yesterday, ...(isFinished(chore) ? [] : [doneAgain])]}
    />
  );
}
