import { choreState, findChore } from '@room-based-chore/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useBoxColumn } from '@/components/notebook/boxSize';
import { BINDING, RULE_HEIGHT } from '@/components/notebook/metrics';
import { StruckName } from '@/components/notebook/StruckName';
import { TickBox } from '@/components/notebook/TickBox';
import type { TickLook } from '@/components/notebook/tickLook';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useHome, useToday } from '@/context/ServicesContext';
import { useJustChanged } from '@/hooks/useJustChanged';
import { t } from '@/locales';
import { lateness, scheduleOf } from '@/locales/phrases';
import { space, timing, type Tints } from '@/theme';
import type { Sink } from './sink/sink';
import type { RowActions } from './useRowActions';

interface Props {
  id: string;
  tints: Tints;
  sink: Sink;
  actions: RowActions;
}

/** Follows its own chore, so a tick re-renders this row and not the list. */
export const ChoreRow = memo(function ChoreRow({ id, tints, sink, actions }: Props) {
  const today = useToday();
  const chore = useHome((home) => findChore(home, id));
  const isFresh = useStore(sink.store, ({ fresh }) => fresh.has(id));
  const hasJustSunk = useJustChanged(id, isFresh, timing.fade);
  const boxColumn = useBoxColumn();
  if (!chore) return null;

  const state = choreState(chore, today);
  const isDone = state === 'done';
  const look: TickLook = isDone && isFresh ? 'fresh' : isDone && hasJustSunk ? 'fading' : state;
  const late = lateness(chore, today);
  const schedule = scheduleOf(chore, today);
  const details = [late, schedule, chore.note].filter(Boolean).join(' · ');
  const smallPrint = isDone ? 'faded' : 'grey';

  return (
    <View style={styles.row}>
      <Tappable
        role="checkbox"
        aria-label={chore.name}
        aria-checked={isDone}
        subject={id}
        onPress={() => actions.pressBox(id)}
        style={[styles.box, { width: boxColumn }]}
      >
        <TickBox look={look} tints={tints} />
      </Tappable>
      <Tappable
        aria-label={t('room.edit', { name: chore.name, details })}
        subject={id}
        onPress={() => actions.pressRow(id)}
        onLongPress={() => actions.holdRow(id)}
        style={styles.text}
      >
        <StruckName name={chore.name} look={look} tints={tints} />
        <AppText variant="caption" tone={smallPrint}>
          {late && (
            <>
              <AppText variant="caption" tone="late">
                {late}
              </AppText>
              {' · '}
            </>
          )}
          {schedule}
        </AppText>
        {chore.note && (
          <AppText variant="caption" tone={smallPrint} numberOfLines={1} style={styles.note}>
            {chore.note}
          </AppText>
        )}
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', minHeight: RULE_HEIGHT, paddingLeft: BINDING },
  box: { alignItems: 'center', justifyContent: 'center' },
  text: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingVertical: space.xs + 2,
    paddingRight: space.xs,
    userSelect: 'none',
  },
  note: { fontStyle: 'italic' },
});
