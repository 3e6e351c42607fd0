import { findRoom } from '@room-based-chore/core';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Notebook } from '@/components/notebook/Notebook';
import { RefreshButton } from '@/components/RefreshButton';
import { IconButton } from '@/components/ui/IconButton';
import { TopBar } from '@/components/ui/TopBar';
import { useHome } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import type { ScreenProps } from '@/navigation/routes';
import { WHITE } from '@/theme';
import { SuggestionsSheet } from '../suggestions/SuggestionsSheet';
import { ChoreList } from './ChoreList';
import { RoomTitle } from './RoomTitle';

export function RoomScreen({ route, navigation }: ScreenProps<'Room'>) {
  const { roomId } = route.params;
  const { open } = useSheets();
  const theme = useTheme();
  const room = useHome((home) => findRoom(home, roomId));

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
      <RoomTitle room={room} tints={tints} />
      <ChoreList key={roomId} roomId={roomId} tints={tints} />
    </Notebook>
  );
}
