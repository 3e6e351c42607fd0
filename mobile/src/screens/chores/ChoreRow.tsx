import { daysLate, dueOn, findChore } from '@room-based-chore/core';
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
import { useHome, usePersonId, useToday } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useJustChanged } from '@/hooks/useJustChanged';
import { t } from '@/locales';
import { space, timing, type Tints } from '@/theme';
import type { ChoreLine } from './page';
import { rowState } from './rowState';
import { smallPrintOf, whoOf } from './smallPrint';
import type { Sink } from './sink/sink';
import type { RowActions } from './useRowActions';

interface Props extends ChoreLine {
  tints: Tints;
  sink: Sink;
  actions: RowActions;
}

/** Follows its own chore, so a tick re-renders this row and not the list. */
export const ChoreRow = memo(function ChoreRow({ tints: pageTints, sink, actions, ...line }: Props) {
  const { id, color, roomName, isByDay } = line;
  const { tints: roomTints } = useTheme();
  const today = useToday();
  const personId = usePersonId();
  const chore = useHome((home) => findChore(home, id, today));
  const state = useHome((home) => chore && rowState(home, chore, today, isByDay));
  const lateBy = useHome((home) => chore && state === 'due' && daysLate(home, chore, today));
  // These run in every row at each change, so wording and dates are left to the row that is drawn.
  const dueDay = useHome((home) => chore && dueOn(home, chore));
  const who = useHome((home) => chore && state && whoOf(home, chore, state, today, personId));
  const isFresh = useStore(sink.store, ({ fresh }) => fresh.has(id));
  const hasJustSunk = useJustChanged(id, isFresh, timing.fade);
  const boxColumn = useBoxColumn();
  if (!chore || !state || !dueDay) return null;

  const tints = color ? roomTints[color] : pageTints;
  const isDone = state === 'done';
  const look: TickLook = isDone && isFresh ? 'fresh' : isDone && hasJustSunk ? 'fading' : state;
  const late = lateBy ? t('room.late', { count: lateBy }) : null;
  const schedule = smallPrintOf(chore, state, { today, dueDay, who, roomName });
  const details = [late, schedule, chore.note].filter(Boolean).join(' · ');
  const smallPrint = isDone ? 'faded' : 'grey';

  return (
    <View style={styles.row}>
      <Tappable
        role="checkbox"
        aria-label={chore.name}
        aria-checked={isDone}
        subject={id}
        onPress={() => actions.pressBox(line)}
        style={[styles.box, { width: boxColumn }]}
      >
        <TickBox look={look} tints={tints} />
      </Tappable>
      <Tappable
        aria-label={t('room.edit', { name: chore.name, details })}
        subject={id}
        onPress={() => actions.pressRow(line)}
        onLongPress={() => actions.holdRow(line)}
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
  },
  note: { fontStyle: 'italic' },
});
