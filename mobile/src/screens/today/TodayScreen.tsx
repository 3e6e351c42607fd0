import {
  countDue,
  hasHousehold,
  livePeople,
  liveRooms,
  mineOf,
  pausedUntil,
  type TurnFilter,
} from '@room-based-chore/core';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useMemo } from 'react';
import { Notebook } from '@/components/notebook/Notebook';
import { PageTitle } from '@/components/notebook/PageTitle';
import { RefreshButton } from '@/components/RefreshButton';
import { TopBar } from '@/components/ui/TopBar';
import { useHome, usePersonId } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { shortDate } from '@/locales/dates';
import { MINE, type ScreenProps } from '@/navigation/routes';
import { WHITE } from '@/theme';
import { ChoreList } from '../chores/ChoreList';
import { SpreadButton } from './SpreadButton';
import { todayPage } from './todayPage';
import { WhoseChores } from './WhoseChores';

export function TodayScreen({ navigation, route }: ScreenProps<'Today'>) {
  const { brand } = useTheme();
  const firstRoomId = useHome((home, today) => {
    const rooms = liveRooms(home);
    return (rooms.find(({ id }) => !pausedUntil(home, today, id)) ?? rooms[0])?.id;
  });
  const personId = usePersonId();
  const people = useHome((home) => (hasHousehold(home) ? livePeople(home) : undefined));
  const others = people?.filter(({ id }) => id !== personId);
  const asked = route.params?.whose;
  const whose = others && (asked === MINE || others.some(({ id }) => id === asked)) ? asked : undefined;
  const isWanted = useMemo((): TurnFilter | undefined => {
    if (whose === MINE) return mineOf(personId);
    return whose === undefined ? undefined : (person) => person?.id === whose;
  }, [whose, personId]);
  const source = useMemo(() => todayPage(isWanted), [isWanted]);
  const openRoom = useCallback((roomId: string) => navigation.navigate('Room', { roomId }), [navigation]);
  const topBar = (
    <TopBar color={WHITE}>
      <SpreadButton />
      <RefreshButton color={WHITE} />
    </TopBar>
  );

  return (
    <Notebook tints={brand} topBar={topBar}>
      <StatusBar style="light" />
      <PageTitle
        icon="sunny"
        title={t('today.title')}
        tints={brand}
        status={(home, today) =>
          `${t('rooms.due', { count: countDue(home, today, isWanted) })} · ${shortDate(today, today)}`
        }
      />
      {others && (
        <WhoseChores
          others={others}
          value={whose}
          onChange={(chosen) => navigation.setParams({ whose: chosen })}
        />
      )}
      <ChoreList key={whose} source={source} tints={brand} roomId={firstRoomId} onOpenRoom={openRoom} />
    </Notebook>
  );
}
