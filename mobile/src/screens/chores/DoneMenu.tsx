import {
  type Author,
  type Chore,
  type Day,
  dayOfTick,
  hasTime,
  isFinished,
  type Tick,
  ticksTakenBack,
} from '@room-based-chore/core';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useAuthor, useToday } from '@/context/ServicesContext';
import { t } from '@/locales';
import { dayName, timeOfDay } from '@/locales/dates';
import { uses24HourClock } from '@/services/device/hourCycle';
import { useOpenChore } from './useOpenChore';
import { useTickChoices } from './useTickChoices';

const isElsewhere = ({ by }: Tick, author: Author) => by !== null && by !== author.by;

function whenDone(made: Tick, author: Author, today: Day): string {
  const day = dayName(dayOfTick(made), today);
  const done = hasTime(made)
    ? t('room.doneAt', { day, time: timeOfDay(new Date(made.at), uses24HourClock()) })
    : t('room.doneOn', { day });
  return isElsewhere(made, author) ? t('room.elsewhere', { done }) : done;
}

/** If Not done would take back someone else's tick along with another, it names them all. */
function noteOn(chore: Chore, author: Author, today: Day): string {
  const ticks = ticksTakenBack(chore, author);
  const lines = ticks.map((made) => whenDone(made, author, today));
  const namesAll = ticks.length > 1 && ticks.some((made) => isElsewhere(made, author));
  return namesAll ? [...lines, t('room.takesBackAll')].join('\n') : (lines[0] ?? '');
}

export function DoneMenu({ chore, onDoneAgain }: { chore: Chore; onDoneAgain: () => void }) {
  const today = useToday();
  const author = useAuthor();
  useOpenChore(chore.id);

  const { notDone, doneYesterday, doneAgain } = useTickChoices(chore, onDoneAgain);
  return (
    <MenuSheet
      title={chore.name}
      note={noteOn(chore, author, today)}
      actions={[notDone, ...doneYesterday, ...(isFinished(chore) ? [] : [doneAgain])]}
    />
  );
}
