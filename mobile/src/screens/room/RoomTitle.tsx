import { countDue, knownIcon, type Room } from '@room-based-chore/core';
import { StyleSheet, View } from 'react-native';
import { useBoxColumn } from '@/components/notebook/boxSize';
import { BINDING } from '@/components/notebook/metrics';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTrailingState } from '@/context/ServicesContext';
import { t } from '@/locales';
import { space, type Tints } from '@/theme';

const LONG_NAME = 14;

function DueCount({ roomId }: { roomId: string }) {
  const { home, today } = useTrailingState();
  const count = (home && countDue(home, today).get(roomId)) ?? 0;
  return (
    <AppText variant="caption" tone="grey">
      {t('rooms.due', { count })}
    </AppText>
  );
}

export function RoomTitle({ room, tints }: { room: Room; tints: Tints }) {
  return (
    <View style={styles.head}>
      <View style={[styles.rule, { backgroundColor: tints.heavyRule }]} />
      <View style={[styles.icon, { width: useBoxColumn() }]}>
        <Icon name={knownIcon(room.icon)} size={29} color={tints.accent} />
      </View>
      <View style={styles.text}>
        <AppText variant={room.name.length > LONG_NAME ? 'pageHeading' : 'pageTitle'} role="heading">
          {room.name}
        </AppText>
        <DueCount roomId={room.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: BINDING,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  rule: { position: 'absolute', left: BINDING + 4, right: 0, bottom: 0, height: 2 },
  icon: { alignItems: 'center' },
  text: { flex: 1, paddingRight: space.sm },
});
