import { knownIcon, type Room, type RoomSummary } from '@room-based-chore/core';
import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconSquare } from '@/components/ui/IconSquare';
import { Tappable } from '@/components/ui/Tappable';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { radius, shadow, space, type, useTextScale, WHITE } from '@/theme';

const CAPTION_LINE = 19;
const NAME_SIZE = 18;
const SMALLEST_NAME = 12;
/** A bold letter's width on average, with some to spare, in parts of the font's size. */
const LETTER_WIDTH = 0.6;

/** Makes a name smaller where its longest word would otherwise break. */
function fitting(name: string, width: number, textScale: number) {
  const letters = Math.max(...name.split(/[\s-]/).map(({ length }) => length));
  const shrink = Math.max(width / (letters * LETTER_WIDTH), SMALLEST_NAME) / (NAME_SIZE * textScale);
  return shrink < 1 && { fontSize: type.tileName.style.fontSize * shrink };
}

interface Props extends Omit<RoomSummary, 'due' | 'pausedUntil'> {
  status: string;
  width: number;
  onOpen: (room: Room) => void;
  onOptions: (room: Room) => void;
}

export const RoomTile = memo(function RoomTile({
  room,
  status,
  width,
  mostOverdue,
  isQuiet,
  onOpen,
  onOptions,
}: Props) {
  const { colors, tints } = useTheme();
  const { tile, accent, wash, faint } = tints[room.color];
  const icon = knownIcon(room.icon);
  const textScale = useTextScale();
  const textColor = isQuiet ? colors.grey : WHITE;

  return (
    <View style={styles.slot}>
      <Tappable
        aria-label={t('rooms.tile', { name: room.name, status })}
        onPress={() => onOpen(room)}
        onLongPress={() => onOptions(room)}
        style={[
          tileShape,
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
          <AppText
            variant="tileName"
            color={textColor}
            style={fitting(room.name, width - 2 * space.md, textScale)}
          >
            {room.name}
          </AppText>
          <AppText variant="caption" color={textColor}>
            {status}
          </AppText>
          {mostOverdue && <View style={{ height: CAPTION_LINE * textScale }} />}
        </View>
      </Tappable>
      {/* Outside the button, whose name must hold all of its text. */}
      {mostOverdue && (
        <View style={styles.chore}>
          <AppText variant="caption" color={textColor} numberOfLines={1}>
            {mostOverdue}
          </AppText>
        </View>
      )}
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

export const tileShape: ViewStyle = {
  flexGrow: 1,
  minHeight: 148,
  justifyContent: 'space-between',
  gap: space.xs,
  padding: space.md - 1,
  borderRadius: radius.card,
  borderWidth: 1,
};

const styles = StyleSheet.create({
  slot: { flexGrow: 1 },
  chore: { position: 'absolute', left: space.md, right: space.md, bottom: space.md, pointerEvents: 'none' },
  options: { position: 'absolute', top: space.xxs, right: space.xxs },
});
