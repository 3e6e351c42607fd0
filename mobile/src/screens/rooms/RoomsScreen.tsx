import { useNavigation } from '@react-navigation/native';
import { type Room, summariseRooms, totalDue } from '@room-based-chore/core';
import { useCallback } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/ui/Backdrop';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSheets } from '@/context/SheetContext';
import { useHomeWhileFocused } from '@/hooks/useHomeWhileFocused';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { t } from '@/locales';
import { roomStatus } from '@/locales/phrases';
import { size, space, useTextScale } from '@/theme';
import { later } from '../later';
import { AddRoomTile } from './AddRoomTile';
import { Offers } from './Offers';
import { RoomsHeader } from './RoomsHeader';
import { RoomTile } from './RoomTile';

const AddRoomSheet = later('AddRoomSheet');
const RoomMenu = later('RoomMenu');

const ADD_ROOM = 'add' as const;
const HALF_GAP = space.xxs + 3;
const ONE_COLUMN_FROM_SCALE = 1.4;

export function RoomsScreen() {
  const navigation = useNavigation();
  const { open } = useSheets();
  const { home, today } = useHomeWhileFocused();
  const refreshControl = usePullToRefresh();
  const aboveTabBar = useSafeAreaInsets().bottom + size.tabBar + space.md;
  const columns = useTextScale() < ONE_COLUMN_FROM_SCALE ? 2 : 1;
  const tileWidth =
    (Math.min(useWindowDimensions().width, size.column) - 2 * space.lg + 2 * HALF_GAP) / columns -
    2 * HALF_GAP;

  const openRoom = useCallback(
    (room: Room) => navigation.navigate('Room', { roomId: room.id }),
    [navigation],
  );
  const openMenu = useCallback((room: Room) => open(<RoomMenu room={room} />), [open]);
  if (!home) return null;

  const tiles = summariseRooms(home, today);
  const addRoom = () => open(<AddRoomSheet home={home} />);

  return (
    <Backdrop>
      <FlatList
        key={columns}
        data={tiles.length > 0 ? [...tiles, ADD_ROOM] : []}
        numColumns={columns}
        initialNumToRender={6}
        keyExtractor={(tile) => (tile === ADD_ROOM ? tile : tile.room.id)}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            {item !== ADD_ROOM ? (
              <RoomTile
                {...item}
                width={tileWidth}
                status={roomStatus(item, today)}
                onOpen={openRoom}
                onOptions={openMenu}
              />
            ) : (
              <AddRoomTile onPress={addRoom} />
            )}
          </View>
        )}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: aboveTabBar }]}
        ListHeaderComponent={
          <RoomsHeader dueCount={tiles.length > 0 ? totalDue(tiles) : null}>
            <Offers home={home} today={today} />
          </RoomsHeader>
        }
        ListEmptyComponent={
          <Card style={styles.empty}>
            <EmptyState icon="grid-outline" title={t('rooms.emptyTitle')} message={t('rooms.emptyMessage')}>
              <Button label={t('rooms.add')} onPress={addRoom} />
            </EmptyState>
          </Card>
        }
      />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - HALF_GAP },
  cell: { padding: HALF_GAP },
  empty: { margin: HALF_GAP, marginTop: space.xl },
});
