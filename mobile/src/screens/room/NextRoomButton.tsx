import { StackActions, useNavigation } from '@react-navigation/native';
import { nextDueRoom } from '@room-based-chore/core';
import { Button } from '@/components/ui/Button';
import { useTrailingState } from '@/context/ServicesContext';
import { t } from '@/locales';
import type { Tints } from '@/theme';

interface Props {
  roomId: string;
  tints: Tints;
  isSteady: () => boolean;
}

/** It takes this room's place, so that Back still leads to Rooms. */
export function NextRoomButton({ roomId, tints, isSteady }: Props) {
  const navigation = useNavigation();
  const { home, today } = useTrailingState();
  const next = home && nextDueRoom(home, roomId, today);
  if (!next) return null;
  return (
    <Button
      kind="plain"
      tints={tints}
      isSteady={isSteady}
      label={t('room.nextRoom', { name: next.room.name, status: t('rooms.due', { count: next.due }) })}
      onPress={() => navigation.dispatch(StackActions.replace('Room', { roomId: next.room.id }))}
    />
  );
}
