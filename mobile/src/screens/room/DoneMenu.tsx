import { type Chore, dateBeforeTick, type Day, dayOf, isFinished, nextDueDate } from '@room-based-chore/core';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useAppState, useServices, useToday } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { t } from '../../locales';
import { dayName, dueText, timeOfDay } from '../../locales/phrases';
import { uses24HourClock } from '../../services/device/hourCycle';
import { useOpenChore } from './useOpenChore';

function whenDone({ lastDoneAt, lastDoneBy }: Chore, deviceId: string, today: Day): string | false {
  if (lastDoneAt === null) return false;
  const at = new Date(lastDoneAt);
  return t(lastDoneBy === null || lastDoneBy === deviceId ? 'room.doneAt' : 'room.doneElsewhereAt', {
    day: dayName(dayOf(at), today),
    time: timeOfDay(at, uses24HourClock()),
  });
}

export function DoneMenu({ chore, onDoneAgain }: { chore: Chore; onDoneAgain: () => void }) {
  const { actions } = useServices();
  const { closeThen } = useSheets();
  const today = useToday();
  const deviceId = useAppState(({ settings }) => settings.deviceId);
  useOpenChore(chore.id);

  const choice = (label: string, day: Day, act: () => void) => ({
    label,
    detail: dueText(day, today),
    onPress: closeThen(act),
  });
  const notDone = choice(t('room.notDone'), dateBeforeTick(chore), () => actions.untick(chore.id));
  const doneAgain = choice(t('room.doneAgain'), nextDueDate(chore, today), onDoneAgain);

  return (
    <MenuSheet
      title={chore.name}
      note={whenDone(chore, deviceId, today)}
      actions={isFinished(chore) ? [notDone] : [notDone, doneAgain]}
    />
  );
}
