import { liveRooms, pausedUntil, summariseRooms, totalDue } from '@room-based-chore/core';
import { StatusBar } from 'expo-status-bar';
import { useCallback } from 'react';
import { Notebook } from '@/components/notebook/Notebook';
import { PageTitle } from '@/components/notebook/PageTitle';
import { RefreshButton } from '@/components/RefreshButton';
import { TopBar } from '@/components/ui/TopBar';
import { useHome } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { shortDate } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';
import { WHITE } from '@/theme';
import { ChoreList } from '../chores/ChoreList';
import { SpreadButton } from './SpreadButton';
import { todayPage } from './todayPage';

export function TodayScreen({ navigation }: ScreenProps<'Today'>) {
  const { brand } = useTheme();
  const firstRoomId = useHome((home, today) => {
    const rooms = liveRooms(home);
    return (rooms.find(({ id }) => !pausedUntil(home, today, id)) ?? rooms[0])?.id;
  });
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
          `${t('rooms.due', { count: totalDue(summariseRooms(home, today)) })} · ${shortDate(today, today)}`
        }
      />
      <ChoreList source={todayPage} tints={brand} roomId={firstRoomId} onOpenRoom={openRoom} />
    </Notebook>
  );
}
