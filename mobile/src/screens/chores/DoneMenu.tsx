import {
  type Author,
  type Chore,
  type Day,
  dayOfTick,
  hasHousehold,
  hasTime,
  type Home,
  isFinished,
  livePeople,
  strikingTick,
  type Tick,
  ticksTakenBack,
} from '@room-based-chore/core';
import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import { useAppState, useAuthor, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { dayName, timeOfDay } from '@/locales/dates';
import { doerName } from '@/locales/people';
import { uses24HourClock } from '@/services/device/hourCycle';
import { NamesMenu } from '../people/NamesMenu';
import { useOpenChore } from './useOpenChore';
import { useTickChoices } from './useTickChoices';

const isElsewhere = ({ by }: Tick, author: Author) => by !== null && by !== author.by;

function whenDone(home: Home, made: Tick, author: Author, today: Day): string {
  const [day, name] = [dayName(dayOfTick(made), today), doerName(home, made)];
  const time = hasTime(made) && timeOfDay(new Date(made.at), uses24HourClock());
  if (name) return time ? t('who.doneAtBy', { day, time, name }) : t('who.doneOnBy', { day, name });
  const done = time ? t('room.doneAt', { day, time }) : t('room.doneOn', { day });
  return isElsewhere(made, author) ? t('room.elsewhere', { done }) : done;
}

/** If Not done would take back someone else's tick along with another, it names them all. */
function noteOn(home: Home, chore: Chore, author: Author, today: Day): string {
  const ticks = ticksTakenBack(chore, author);
  const lines = ticks.map((made) => whenDone(home, made, author, today));
  const namesAll = ticks.length > 1 && ticks.some((made) => isElsewhere(made, author));
  return namesAll ? [...lines, t('room.takesBackAll')].join('\n') : (lines[0] ?? '');
}

export function DoneMenu({ chore, onDoneAgain }: { chore: Chore; onDoneAgain: () => void }) {
  const { actions } = useServices();
  const { open } = useSheets();
  const home = useAppState((state) => state.home);
  const today = useToday();
  const author = useAuthor();
  useOpenChore(chore.id);

  const { notDone, doneYesterday, doneAgain } = useTickChoices(chore, onDoneAgain);
  if (!home) return null;

  const others = livePeople(home).filter(({ id }) => id !== strikingTick(chore, today)?.doneBy);
  const doneBy: MenuAction = {
    icon: 'person-outline',
    label: t('who.doneBy'),
    onPress: () =>
      open(
        <NamesMenu title={t('who.doneBy')} people={others} onChoose={(id) => actions.doneBy(chore.id, id)} />,
      ),
  };
  return (
    <MenuSheet
      title={chore.name}
      note={noteOn(home, chore, author, today)}
      actions={[
        notDone,
        ...doneYesterday,
        ...(isFinished(chore) ? [] : [doneAgain]),
        ...(hasHousehold(home) ? [doneBy] : []),
      ]}
    />
  );
}
