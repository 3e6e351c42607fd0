import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useBoxColumn } from '@/components/notebook/boxSize';
import { BINDING } from '@/components/notebook/metrics';
import { PageFoot } from '@/components/notebook/PageFoot';
import { IsTakenContext } from '@/components/taps/useTap';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useReadingOrder } from '@/hooks/useReadingOrder';
import { t } from '@/locales';
import { space, type Tints } from '@/theme';
import { ChoreRow } from './ChoreRow';
import { HeadingRow } from './HeadingRow';
import { LinkRow } from './LinkRow';
import { NoteRow } from './NoteRow';
import type { Line, PageSource } from './page';
import { QuietRow } from './QuietRow';
import { RoomHeadingRow } from './RoomHeadingRow';
import { LeavingLines } from './sink/LeavingLines';
import { drawDistanceFor, FIRST_DRAW } from './sink/listLimits';
import { PageContext, SlidingCell } from './sink/SlidingCell';
import { useAimedTaps } from './sink/useAimedTaps';
import { useSink } from './sink/useSink';
import { useRowActions } from './useRowActions';

// The list would otherwise follow a ticked top row down the page.
const HOLD_STILL = { disabled: true };

const keyOf = ({ id }: Line) => id;
const typeOf = ({ kind }: Line) => kind;

interface Props {
  source: PageSource;
  tints: Tints;
  /** Where the + puts a new chore, unless the user chooses otherwise. */
  roomId?: string;
  onOpenRoom: (roomId: string) => void;
  renderEmpty?: (refreshControl: ScrollViewProps['refreshControl']) => ReactElement;
}

/** The lines of a notebook page, from any source, with the tick and the sink. */
export const ChoreList = memo(function ChoreList({ source, tints, roomId, onOpenRoom, renderEmpty }: Props) {
  const { sink, attachList, scrollOffset } = useSink(source);
  const lines = useStore(sink.store, (state) => state.lines);
  const linesBeyond = useStore(sink.store, ({ slide }) => slide?.linesBeyond ?? 0);
  const page = useMemo(() => ({ sink, tints }), [sink, tints]);
  const actions = useRowActions(sink, source);
  const refreshControl = usePullToRefresh();
  const keepReadingOrder = useReadingOrder();
  const boxesEnd = BINDING + useBoxColumn();

  const { isTaken, viewProps } = useAimedTaps(sink, scrollOffset, ({ id, x, isHeld }) => {
    const line = sink.store.getState().lines.find((each) => each.id === id);
    if (line && 'room' in line) onOpenRoom(line.room.id);
    if (line?.kind !== 'chore') return;
    if (x < boxesEnd) actions.pressBox(line);
    else if (isHeld) actions.holdRow(line);
    else actions.pressRow(line);
  });

  const draw = useCallback(
    (line: Line) => {
      switch (line.kind) {
        case 'chore':
          return <ChoreRow {...line} tints={tints} sink={sink} actions={actions} />;
        case 'heading':
          return <HeadingRow title={line.title} />;
        case 'room':
          return <RoomHeadingRow room={line.room} onPress={() => onOpenRoom(line.room.id)} />;
        case 'link':
          return <LinkRow title={line.title} tints={tints} onPress={() => onOpenRoom(line.room.id)} />;
        case 'quiet':
          return <QuietRow title={line.title} detail={line.detail} tints={tints} />;
        case 'note':
          return <NoteRow text={line.text} />;
        case 'resume':
          return <LinkRow title={t('pause.resume')} tints={tints} onPress={actions.resumeHome} />;
        case 'end':
          return <View style={styles.end} />;
      }
    },
    [tints, sink, actions, onOpenRoom],
  );
  const renderItem = useCallback(({ item }: { item: Line }) => draw(item), [draw]);
  const leavingLines = useMemo(() => <LeavingLines sink={sink} draw={draw} />, [sink, draw]);
  const addChore = useMemo(() => (roomId ? () => actions.add(roomId) : undefined), [actions, roomId]);

  function afterLayout() {
    sink.noteLayout();
    keepReadingOrder?.();
  }

  if (lines.length === 0) return renderEmpty?.(refreshControl);
  return (
    <PageContext value={page}>
      <View collapsable={false} style={styles.fill} {...viewProps}>
        <IsTakenContext value={isTaken}>
          <FlashList
            ref={attachList}
            data={lines}
            keyExtractor={keyOf}
            getItemType={typeOf}
            renderItem={renderItem}
            CellRendererComponent={SlidingCell}
            maintainVisibleContentPosition={HOLD_STILL}
            overrideProps={FIRST_DRAW}
            drawDistance={drawDistanceFor(linesBeyond)}
            onCommitLayoutEffect={afterLayout}
            onScroll={sink.noteScroll}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
            ListHeaderComponent={leavingLines}
          />
        </IsTakenContext>
      </View>
      <PageFoot addLabel={t('room.addChore')} color={tints.accent} onAdd={addChore} />
    </PageContext>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The blank rules run on past the last line, and must not lengthen the scroll.
  content: { flexGrow: 1, overflow: 'hidden' },
  end: { height: space.md },
});
