import { choresInRoom, firstDueDate } from '@room-based-chore/core';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BINDING, RULE_HEIGHT } from '@/components/notebook/metrics';
import { QuietPicture } from '@/components/notebook/QuietPicture';
import { AppText } from '@/components/ui/AppText';
import { MotionView, play } from '@/components/ui/motion';
import { useHome, useToday } from '@/context/ServicesContext';
import { t } from '@/locales';
import { dayName } from '@/locales/phrases';
import { space, timing, type Tints } from '@/theme';
import { NextRoomButton } from './NextRoomButton';
import { QUIET_ROW } from './sink/order';
import type { Sink } from './sink/sink';

const FADE_IN = play({ opacity: 0 }, { opacity: 1 }, timing.sink * 1.5);
const FADE_OUT = play({ opacity: 1 }, { opacity: 0 }, timing.strike);

/** While it leaves it takes no height, so the chores slide up over it as it fades. */
export function QuietRow({ roomId, tints, sink }: { roomId: string; tints: Tints; sink: Sink }) {
  const today = useToday();
  const isLeaving = useStore(sink.store, (state) => state.isQuietLeaving);
  const nextUp = useHome((home) => firstDueDate(choresInRoom(home, roomId, today)));
  return (
    <View>
      <MotionView
        style={[styles.block, { borderColor: tints.rule }, isLeaving ? [styles.leaving, FADE_OUT] : FADE_IN]}
      >
        <QuietPicture tints={tints} />
        <AppText variant="pageHeading" role="heading" centered>
          {t('room.quiet')}
        </AppText>
        <AppText variant="caption" tone="grey" centered>
          {nextUp && nextUp > today ? t('room.nextUp', { day: dayName(nextUp, today) }) : ' '}
        </AppText>
        <NextRoomButton roomId={roomId} tints={tints} isSteady={() => sink.isSteady(QUIET_ROW)} />
      </MotionView>
    </View>
  );
}

const styles = StyleSheet.create({
  // A whole number of lines, so that the blank rules below stay where they were.
  block: {
    minHeight: RULE_HEIGHT * 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    paddingRight: space.md,
    paddingLeft: BINDING,
    borderBottomWidth: 1,
  },
  leaving: { position: 'absolute', left: 0, right: 0 },
});
