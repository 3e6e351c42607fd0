import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { BlankRules } from '../../components/notebook/BlankRules';
import { RULE_HEIGHT } from '../../components/notebook/metrics';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { useSheets } from '../../context/SheetContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useReadingOrder } from '../../hooks/useReadingOrder';
import { t } from '../../locales';
import { size, space, type Tints } from '../../theme';
import { ChoreEditor } from './ChoreEditor';
import { ChoreRow } from './ChoreRow';
import { EmptyRoom } from './EmptyRoom';
import { QuietRow } from './QuietRow';
import { QUIET_ROW } from './sink';
import { SinkContext, SlidingCell } from './SlidingCell';
import { useRowActions } from './useRowActions';
import { useSink } from './useSink';

// The list would otherwise follow a ticked top row down the page.
const HOLD_STILL = { disabled: true };

// Each batch costs a layout, so a screenful is drawn in one.
const FIRST_DRAW = { initialDrawBatchSize: 12 };

const keyOf = (id: string) => id;
const typeOf = (id: string) => (id === QUIET_ROW ? 'quiet' : 'chore');

/** Sinking rows park just out of sight and must still be drawn there. As little as 0.6 of this lies below. */
const drawDistanceFor = (travellers: number) => (5 + 2 * Math.max(0, travellers - 1)) * RULE_HEIGHT;

interface Props {
  roomId: string;
  tints: Tints;
}

export const ChoreList = memo(function ChoreList({ roomId, tints }: Props) {
  const { sink, attachList } = useSink(roomId);
  const { rows, travelling } = useStore(sink.store);
  const { open } = useSheets();
  const addChore = useCallback(() => open(<ChoreEditor roomId={roomId} />), [open, roomId]);
  const actions = useRowActions();
  const refreshControl = usePullToRefresh();
  const afterLayout = useReadingOrder();

  const blankRules = useMemo(() => <BlankRules color={tints.rule} />, [tints]);
  const renderRow = useCallback(
    ({ item }: { item: string }) =>
      item === QUIET_ROW ? (
        <QuietRow roomId={roomId} tints={tints} sink={sink} />
      ) : (
        <ChoreRow id={item} tints={tints} actions={actions} />
      ),
    [roomId, tints, sink, actions],
  );

  if (rows.length === 0) return <EmptyRoom roomId={roomId} tints={tints} refreshControl={refreshControl} />;
  return (
    <SinkContext value={sink}>
      <FlashList
        ref={attachList}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        CellRendererComponent={SlidingCell}
        maintainVisibleContentPosition={HOLD_STILL}
        overrideProps={FIRST_DRAW}
        drawDistance={drawDistanceFor(travelling.size)}
        onCommitLayoutEffect={afterLayout}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListFooterComponent={blankRules}
        ListFooterComponentStyle={styles.footer}
      />
      <FloatingButton label={t('room.addChore')} color={tints.accent} bottom={space.lg} onPress={addChore} />
    </SinkContext>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: {
    flexGrow: 1,
    minHeight: size.floatingButton + size.toast + space.xl,
    overflow: 'hidden',
    zIndex: -1,
  },
});
