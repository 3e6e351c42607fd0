import { findRoom, knownIcon, summariseRoom } from '@room-based-chore/core';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useMemo } from 'react';
import { Notebook } from '@/components/notebook/Notebook';
import { PageTitle } from '@/components/notebook/PageTitle';
import { RefreshButton } from '@/components/RefreshButton';
import { IconButton } from '@/components/ui/IconButton';
import { TopBar } from '@/components/ui/TopBar';
import { useHome } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { roomStatus } from '@/locales/phrases';
import type { ScreenProps } from '@/navigation/routes';
import { WHITE } from '@/theme';
import { ChoreList } from '../chores/ChoreList';
import { SuggestionsSheet } from '../suggestions/SuggestionsSheet';
import { EmptyRoom } from './EmptyRoom';
import { roomPage } from './roomPage';

export function RoomScreen({ route, navigation }: ScreenProps<'Room'>) {
  const { roomId } = route.params;
  const { open } = useSheets();
  const theme = useTheme();
  const room = useHome((home) => findRoom(home, roomId));
  const source = useMemo(() => roomPage(roomId), [roomId]);
  // The next room takes this one's place, so that Back still leads to where the first was opened from.
  const openRoom = useCallback((id: string) => navigation.replace('Room', { roomId: id }), [navigation]);

  // Someone else in the household deleted it.
  useEffect(() => {
    if (!room) navigation.popToTop();
  }, [room, navigation]);
  if (!room) return null;

  const tints = theme.tints[room.color];
  const topBar = (
    <TopBar color={WHITE}>
      <RefreshButton color={WHITE} />
      <IconButton
        icon="bulb-outline"
        label={t('suggestions.title')}
        color={WHITE}
        onPress={() => open(<SuggestionsSheet roomId={roomId} />)}
      />
    </TopBar>
  );

  return (
    <Notebook tints={tints} topBar={topBar}>
      <StatusBar style="light" />
      <PageTitle
        icon={knownIcon(room.icon)}
        title={room.name}
        tints={tints}
        status={(home, today) => roomStatus(summariseRoom(home, roomId, today), today)}
      />
      <ChoreList
        key={roomId}
        source={source}
        tints={tints}
        roomId={roomId}
        onOpenRoom={openRoom}
        renderEmpty={(refreshControl) => (
          <EmptyRoom roomId={roomId} tints={tints} refreshControl={refreshControl} />
        )}
      />
    </Notebook>
  );
}
