import { knownIcon, type Room, type RoomSummary } from '@room-based-chore/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconSquare } from '@/components/ui/IconSquare';
import { Tappable } from '@/components/ui/Tappable';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { radius, shadow, space, WHITE } from '@/theme';

interface Props extends RoomSummary {
  onOpen: (room: Room) => void;
  onOptions: (room: Room) => void;
}

export const RoomTile = memo(function RoomTile({ room, due, isQuiet, onOpen, onOptions }: Props) {
  const { colors, tints } = useTheme();
  const { tile, accent, wash, faint } = tints[room.color];
  const icon = knownIcon(room.icon);
  const status = t('rooms.due', { count: due });
  const textColor = isQuiet ? colors.grey : WHITE;

  return (
    <View style={styles.slot}>
      <Tappable
        aria-label={t('rooms.tile', { name: room.name, status })}
        onPress={() => onOpen(room)}
        onLongPress={() => onOptions(room)}
        style={[
          styles.tile,
          isQuiet
            ? { backgroundColor: faint, borderColor: colors.border }
            : [shadow.raised, { backgroundColor: tile, borderColor: tile }],
        ]}
      >
        {isQuiet ? (
          <IconSquare icon={`${icon}-outline`} side={44} color={accent} background={wash} />
        ) : (
          <IconSquare icon={icon} side={44} color={WHITE} background="rgba(255, 255, 255, 0.2)" />
        )}
        <View>
          <AppText variant="tileName" color={textColor}>
            {room.name}
          </AppText>
          <AppText variant="caption" color={textColor}>
            {status}
          </AppText>
        </View>
      </Tappable>
      <IconButton
        icon="ellipsis-horizontal"
        size={18}
        label={t('rooms.options', { name: room.name })}
        color={textColor}
        onPress={() => onOptions(room)}
        style={styles.options}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 140,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md - 1,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  options: { position: 'absolute', top: space.xxs, right: space.xxs },
});
