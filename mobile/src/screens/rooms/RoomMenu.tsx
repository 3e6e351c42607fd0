import {
  canResume,
  choresInRoom,
  type Direction,
  hasHousehold,
  neighbourOf,
  type Room,
  summariseRooms,
} from '@room-based-chore/core';
import { useState } from 'react';
import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import { useAppState, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { forEveryone, sentences } from '@/locales/phrases';
import { RoomWhoSheet } from '../people/RoomWhoSheet';
import { EditRoomSheet } from './EditRoomSheet';
import { PauseSheet } from './PauseSheet';

/** It stays open while the room is moved, and says where the room now stands. */
export function RoomMenu({ room }: { room: Room }) {
  const { actions } = useServices();
  const { open, ask, closeThen } = useSheets();
  const home = useAppState((state) => state.home);
  const today = useToday();
  const [hasMoved, setMoved] = useState(false);
  if (!home) return null;

  const tiles = summariseRooms(home, today);
  const index = tiles.findIndex((tile) => tile.room.id === room.id);

  const move = (label: string, direction: Direction): MenuAction => ({
    icon: direction < 0 ? 'arrow-up-outline' : 'arrow-down-outline',
    label,
    repeats: true,
    disabled: !neighbourOf(home, room.id, direction, today),
    onPress() {
      setMoved(true);
      actions.moveRoom(room.id, direction);
    },
  });

  const choreCount = choresInRoom(home, room.id, today).length;
  const who: MenuAction = {
    icon: 'person-outline',
    label: t('who.room'),
    onPress: () => open(<RoomWhoSheet room={room} />),
  };
  const pause: MenuAction = {
    icon: 'pause-outline',
    label: t('pause.room'),
    onPress: () => open(<PauseSheet room={room} />),
  };
  const resume: MenuAction = {
    icon: 'play-outline',
    label: t('pause.resume'),
    onPress: closeThen(() => actions.resume(room.id)),
  };

  const askToDelete = () =>
    ask({
      title: t('rooms.deleteTitle', { name: room.name }),
      message: sentences(t('rooms.deleteMessage', { count: choreCount }), forEveryone(home)),
      confirmLabel: t('common.delete'),
      onConfirm: () => actions.deleteRoom(room.id),
    });

  return (
    <MenuSheet
      title={room.name}
      note={t('rooms.place', { place: index + 1, total: tiles.length })}
      closeLabel={hasMoved ? t('common.done') : undefined}
      actions={[
        move(t('rooms.moveUp'), -1),
        move(t('rooms.moveDown'), 1),
        {
          icon: 'pencil-outline',
          label: t('rooms.edit'),
          onPress: () => open(<EditRoomSheet room={room} />),
        },
        ...(hasHousehold(home) && choreCount > 0 ? [who] : []),
        pause,
        ...(canResume(home, room.id, today) ? [resume] : []),
        { icon: 'trash-outline', label: t('common.delete'), onPress: askToDelete, destructive: true },
      ]}
    />
  );
}
