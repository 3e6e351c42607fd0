import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { BlankRules } from '@/components/notebook/BlankRules';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { useSheets } from '@/context/SheetContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useReadingOrder } from '@/hooks/useReadingOrder';
import { t } from '@/locales';
import { size, space, type Tints } from '@/theme';
import { ChoreEditor } from './ChoreEditor';
import { ChoreRow } from './ChoreRow';
import { EmptyRoom } from './EmptyRoom';
import { QuietRow } from './QuietRow';
import { drawDistanceFor, FIRST_DRAW } from './sink/listLimits';
import { QUIET_ROW } from './sink/order';
import { SinkContext, SlidingCell } from './sink/SlidingCell';
import { useSink } from './sink/useSink';
import { useRowActions } from './useRowActions';

// The list would otherwise follow a ticked top row down the page.
const HOLD_STILL = { disabled: true };

const keyOf = (id: string) => id;
const typeOf = (id: string) => (id === QUIET_ROW ? 'quiet' : 'chore');

interface Props {
  roomId: string;
  tints: Tints;
}

export const ChoreList = memo(function ChoreList({ roomId, tints }: Props) {
  const { sink, attachList } = useSink(roomId);
  const rows = useStore(sink.store, (state) => state.rows);
  const travellers = useStore(sink.store, (state) => state.travelling.size);
  const { open } = useSheets();
  const addChore = useCallback(
    () => open(<ChoreEditor roomId={roomId} onSaved={sink.reveal} />),
    [open, roomId, sink],
  );
  const actions = useRowActions(sink);
  const refreshControl = usePullToRefresh();
  const afterLayout = useReadingOrder();

  // A notice or a longer title above the list moves every row.
  const height = useRef<number>(undefined);
  function noteResize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height !== (height.current ?? layout.height)) sink.noteShift(0, 0);
    height.current = layout.height;
  }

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
        drawDistance={drawDistanceFor(travellers)}
        onCommitLayoutEffect={afterLayout}
        onLayout={noteResize}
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
    minHeight: size.floatingButton + space.xl * 2,
    overflow: 'hidden',
    zIndex: -1,
  },
});
