import { createStore } from 'zustand/vanilla';
import { timing } from '../../theme/timing';

/** The row that says "All done here". */
export const QUIET_ROW = 'quiet';

const TIME_TO_LAY_OUT_MS = 34;
/** The list always draws at least this many rows below the screen. */
const SPARE_ROWS = 2;
/** Rows scrolled in one slide, above which the eye follows no single row. */
const FLING_ROWS = 4;

export interface RoomPage {
  choreIds: string[];
  isQuiet: boolean;
}

interface SinkState {
  rows: string[];
  travelling: ReadonlySet<string>;
  isQuietLeaving: boolean;
}

const rowsOf = ({ choreIds, isQuiet }: RoomPage) => (isQuiet ? [QUIET_ROW, ...choreIds] : choreIds);

function placeAt(rows: string[], ids: string[], index: number): string[] {
  const moved = new Set(ids);
  const rest = rows.filter((id) => !moved.has(id));
  return [...rest.slice(0, index), ...ids, ...rest.slice(index)];
}

/**
 * The order on screen, which trails the true one so that rows can be seen to move. A recycled list draws
 * only the rows near the screen, so one bound for far below slides to just past the last visible row and
 * takes its true place unseen; one coming back is put there first.
 */
export function createSink(
  readPage: () => RoomPage,
  readVisibleRange: () => { startIndex: number; endIndex: number },
) {
  const store = createStore<SinkState>(() => ({
    rows: rowsOf(readPage()),
    travelling: new Set(),
    isQuietLeaving: false,
  }));
  const waiting = new Set<string>();
  let holding: ReturnType<typeof setTimeout> | undefined;
  let nextStep: ReturnType<typeof setTimeout> | undefined;
  let isMoving = false;

  const justOutOfSight = () => readVisibleRange().endIndex + SPARE_ROWS;

  function step(state: Partial<SinkState>, ms: number, then: () => void) {
    isMoving = true;
    clearTimeout(nextStep);
    nextStep = setTimeout(then, ms);
    store.setState(state);
  }

  function slide(page: RoomPage, movers: string[], lead = 0) {
    const { rows } = store.getState();
    const hasQuietRow = rows[0] === QUIET_ROW && page.choreIds.length > 0;
    const target = rowsOf({ ...page, isQuiet: hasQuietRow });
    const startEdge = justOutOfSight();
    const edge = startEdge + lead;
    const nearby = new Set(rows.slice(0, edge + movers.length));
    const parked = movers.filter((id) => nearby.has(id) && target.indexOf(id) > edge);
    step(
      {
        rows: placeAt(target, parked, edge),
        travelling: new Set(movers),
        isQuietLeaving: hasQuietRow && !page.isQuiet,
      },
      timing.sink,
      () => settle(page, parked, justOutOfSight() - startEdge),
    );
  }

  function settle(page: RoomPage, parked: string[], rowsScrolled: number) {
    const { startIndex, endIndex } = readVisibleRange();
    const visible = store.getState().rows.slice(startIndex, endIndex + 1);
    // Scrolling has caught up with a parked row, so it moves on, this time ahead of the scroll.
    const isCaught =
      rowsScrolled > 0 && rowsScrolled <= FLING_ROWS && parked.some((id) => visible.includes(id));
    if (isCaught) return slide(page, parked, rowsScrolled);
    step(
      { rows: rowsOf(page), travelling: new Set(), isQuietLeaving: false },
      timing.sink,
      () => (isMoving = false),
    );
  }

  function depart(page: RoomPage) {
    const { rows, travelling } = store.getState();
    const edge = justOutOfSight();
    const present = new Set(rows);
    const movers = [...new Set([...travelling, ...waiting])].filter((id) => present.has(id));
    waiting.clear();

    const boundForSight = new Set(page.choreIds.slice(0, edge));
    const rising = movers.filter((id) => boundForSight.has(id) && rows.indexOf(id) >= edge + movers.length);
    if (rising.length === 0 && movers.length <= SPARE_ROWS) return slide(page, movers);
    // Rows about to come into sight must be drawn first, or they would appear rather than arrive.
    step({ rows: placeAt(rows, rising, edge), travelling: new Set(movers) }, TIME_TO_LAY_OUT_MS, () =>
      slide(page, movers),
    );
  }

  return {
    store,
    /** While false, cells snap to their places, as they must when scrolling recycles them. */
    isMoving: () => isMoving,

    /** After a tick the rows wait, so that the line is seen and the next quick tap finds its row unmoved. */
    follow(changedIds: string[], afterTick: boolean) {
      const edge = justOutOfSight();
      // Only a screenful can be seen to travel, however much a sync brings.
      for (const id of changedIds.slice(0, edge)) waiting.add(id);
      clearTimeout(holding);
      if (!afterTick) return depart(readPage());
      isMoving = true;
      // A large room is sorted halfway through the wait, in neither the tick's frame nor the slide's.
      holding = setTimeout(() => {
        const page = readPage();
        holding = setTimeout(() => depart(page), timing.beforeSink / 2);
      }, timing.beforeSink / 2);
    },

    stop() {
      clearTimeout(holding);
      clearTimeout(nextStep);
    },
  };
}

export type Sink = ReturnType<typeof createSink>;
