import { knownIcon, type Room } from '@room-based-chore/core';
import { StyleSheet, View } from 'react-native';
import { useBoxColumn } from '@/components/notebook/boxSize';
import { BINDING } from '@/components/notebook/metrics';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useTheme } from '@/context/ThemeContext';
import { space } from '@/theme';

export function RoomHeadingRow({ room, onPress }: { room: Room; onPress: () => void }) {
  const { accent } = useTheme().tints[room.color];
  return (
    <View role="heading" aria-label={room.name}>
      <Tappable aria-label={room.name} subject={room.id} onPress={onPress} style={styles.row}>
        <View style={[styles.icon, { width: useBoxColumn() }]}>
          <Icon name={knownIcon(room.icon)} size={18} color={accent} />
        </View>
        <AppText variant="pageSection" color={accent} style={styles.name}>
          {room.name}
        </AppText>
        <Icon name="chevron-forward" size={14} color={accent} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: BINDING,
    paddingTop: space.md,
    paddingBottom: space.xxs + 2,
    paddingRight: space.sm,
  },
  icon: { alignItems: 'center' },
  name: { flexShrink: 1, marginRight: space.xxs },
});
