import { createStore } from 'zustand/vanilla';
import { timing } from '@/theme/timing';
import { SPARE_ROWS } from './listLimits';
import { firstPlaceTaken, placeAt, QUIET_ROW, type RoomPage, rowsOf } from './order';
import { createSteadiness } from './steadiness';

const TIME_TO_LAY_OUT_MS = 34;
/** Rows scrolled in one slide, above which the eye follows no single row. */
const FLING_ROWS = 4;

/**
 * - `resting`: the rows stand in their true order.
 * - `holding`: after a tick they keep their places and heights, so the next tap finds its row unmoved.
 * - `staging`: rows about to come into sight are drawn just below it.
 * - `sliding`: the rows travel. One bound for far below stops just out of sight.
 * - `settling`: those take their true places unseen, and "All done here" comes in.
 */
export type Phase = 'resting' | 'holding' | 'staging' | 'sliding' | 'settling';

export interface RoomChange {
  ids: readonly string[];
  /** Those of them that came from another device. */
  surprises: readonly string[];
  isTick: boolean;
}

/** What the sink needs of the list that shows it. */
export interface SinkList {
  visibleRange(): { startIndex: number; endIndex: number };
  heightAt(index: number): number | undefined;
  /** Returns whether it had to scroll. */
  bringIntoView(index: number): boolean;
}

interface SinkState {
  rows: string[];
  travelling: ReadonlySet<string>;
  heldHeights: ReadonlyMap<string, number | undefined>;
  isQuietLeaving: boolean;
}

/** The order on screen, which trails the true one so that rows can be aimed at and seen to move. */
export function createSink(readPage: () => RoomPage, list: SinkList) {
  const store = createStore<SinkState>(() => ({
    rows: rowsOf(readPage()),
    travelling: new Set(),
    heldHeights: new Map(),
    isQuietLeaving: false,
  }));
  const steadiness = createSteadiness();
  const waiting = new Set<string>();
  let movement: Exclude<Phase, 'holding'> = 'resting';
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let stepTimer: ReturnType<typeof setTimeout> | undefined;
  let toReveal: string | undefined;

  const justOutOfSight = () => list.visibleRange().endIndex + SPARE_ROWS;

  function hold(ids: readonly string[]) {
    const { rows, heldHeights } = store.getState();
    const changed = new Set(ids);
    const heights = new Map(heldHeights);
    rows.forEach((id, index) => changed.has(id) && heights.set(id, list.heightAt(index)));
    store.setState({ heldHeights: heights });

    clearTimeout(holdTimer);
    // A large room is sorted halfway through the wait, in neither the tick's frame nor the slide's.
    holdTimer = setTimeout(() => {
      const page = readPage();
      holdTimer = setTimeout(() => depart(page), timing.beforeSink / 2);
    }, timing.beforeSink / 2);
  }

  function enter(phase: typeof movement, state: Partial<SinkState>, ms: number, then: () => void) {
    const from = state.rows ? firstPlaceTaken(store.getState().rows, state.rows) : -1;
    if (from >= 0) steadiness.noteShift(from, ms);
    movement = phase;
    clearTimeout(stepTimer);
    stepTimer = setTimeout(then, ms);
    store.setState(state);
  }

  function depart(page: RoomPage) {
    const { rows, travelling } = store.getState();
    const edge = justOutOfSight();
    const present = new Set(rows);
    // Only a screenful can be seen to travel, however much a sync brings.
    const movers = [...new Set([...travelling, ...waiting])].filter((id) => present.has(id)).slice(0, edge);
    waiting.clear();
    holdTimer = undefined;

    const boundForSight = new Set(page.choreIds.slice(0, edge));
    const rising = movers.filter((id) => boundForSight.has(id) && rows.indexOf(id) >= edge + movers.length);
    if (rising.length === 0 && movers.length <= SPARE_ROWS) return slide(page, movers);
    const staged = { rows: placeAt(rows, rising, edge), travelling: new Set(movers) };
    enter('staging', staged, TIME_TO_LAY_OUT_MS, () => slide(page, movers));
  }

  function slide(page: RoomPage, movers: string[], lead = 0) {
    const { rows, heldHeights } = store.getState();
    const hasQuietRow = rows[0] === QUIET_ROW && page.choreIds.length > 0;
    const target = rowsOf({ ...page, isQuiet: hasQuietRow });
    const startEdge = justOutOfSight();
    const edge = startEdge + lead;
    const nearby = new Set(rows.slice(0, edge + movers.length));
    const parked = movers.filter((id) => nearby.has(id) && target.indexOf(id) > edge);
    const underWay = {
      rows: placeAt(target, parked, edge),
      travelling: new Set(movers),
      heldHeights: new Map([...heldHeights].filter(([id]) => waiting.has(id))),
      isQuietLeaving: hasQuietRow && !page.isQuiet,
    };
    enter('sliding', underWay, timing.sink, () => settle(page, parked, justOutOfSight() - startEdge));
  }

  function settle(page: RoomPage, parked: string[], rowsScrolled: number) {
    const { startIndex, endIndex } = list.visibleRange();
    const visible = store.getState().rows.slice(startIndex, endIndex + 1);
    // Scrolling has caught up with a parked row, so it moves on, this time ahead of the scroll.
    const isCaught =
      rowsScrolled > 0 && rowsScrolled <= FLING_ROWS && parked.some((id) => visible.includes(id));
    if (isCaught) return slide(page, parked, rowsScrolled);
    enter(
      'settling',
      { rows: rowsOf(page), travelling: new Set(), isQuietLeaving: false },
      timing.sink,
      rest,
    );
  }

  function rest() {
    movement = 'resting';
    if (holdTimer !== undefined || toReveal === undefined) return;
    const index = store.getState().rows.indexOf(toReveal);
    toReveal = undefined;
    if (index >= 0 && list.bringIntoView(index)) steadiness.noteShift(0, timing.sink);
  }

  return {
    store,
    phase: (): Phase => (movement === 'resting' && holdTimer !== undefined ? 'holding' : movement),
    noteShift: steadiness.noteShift,
    /** Whether this row stood where it stands when a tap that lands now was aimed. */
    isSteady: (id: string) => steadiness.isSteady(id, store.getState().rows.indexOf(id)),

    /** Whatever changes during a wait joins it, so that nothing moves under someone who is ticking. */
    follow({ ids, surprises, isTick }: RoomChange) {
      for (const id of ids) waiting.add(id);
      steadiness.noteSurprise(surprises);
      if (isTick || holdTimer !== undefined) hold(ids);
      else depart(readPage());
    },

    /** Scrolls to a chore that was just changed, if it comes to rest out of view. */
    reveal(id: string) {
      toReveal = id;
      if (movement === 'resting') rest();
    },

    stop() {
      clearTimeout(holdTimer);
      clearTimeout(stepTimer);
    },
  };
}

export type Sink = ReturnType<typeof createSink>;
