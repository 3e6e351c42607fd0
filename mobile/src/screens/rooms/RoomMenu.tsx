import { choresInRoom, countDue, type Direction, neighbourOf, type Room } from '@room-based-chore/core';
import { useState } from 'react';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useServices } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { t } from '../../locales';
import { RenameRoomSheet } from './RenameRoomSheet';

export function RoomMenu({ room }: { room: Room }) {
  const { store, actions } = useServices();
  const { open, ask, closeThen } = useSheets();
  const [{ home, today }] = useState(store.getState);
  if (!home) return null;

  const move = (label: string, direction: Direction) => ({
    label,
    disabled: !neighbourOf(home, room.id, direction, today),
    onPress: closeThen(() => actions.moveRoom(room.id, direction)),
  });

  const askToDelete = () =>
    ask({
      title: t('rooms.deleteTitle', { name: room.name }),
      message: t('rooms.deleteMessage', {
        count: choresInRoom(store.getState().home ?? home, room.id, today).length,
      }),
      confirmLabel: t('common.delete'),
      onConfirm: () => actions.deleteRoom(room.id),
    });

  return (
    <MenuSheet
      title={room.name}
      note={t(countDue(home, today).has(room.id) ? 'rooms.orderAmongDue' : 'rooms.orderAmongQuiet')}
      actions={[
        move(t('rooms.moveUp'), -1),
        move(t('rooms.moveDown'), 1),
        { label: t('rooms.rename'), onPress: () => open(<RenameRoomSheet room={room} />) },
        { label: t('common.delete'), onPress: askToDelete, destructive: true },
      ]}
    />
  );
}
