import { isSameData } from '@room-based-chore/core';
import { createStore } from 'zustand/vanilla';
import { timing } from '@/theme/timing';
import type { Line } from '../page';
import { createAim, type Places } from './aim';
import type { ChoreChanges } from './changes';
import { SPARE_ROWS } from './listLimits';
import { createPace } from './pace';
import { type Layout, type Place, planSlide, type Slide } from './slidePlan';

const TWO_FRAMES_MS = 34;
/** A list that has not scrolled for this long is at rest. */
const SCROLL_PAUSE_MS = 150;
const END: Line = { id: 'end', kind: 'end' };

/** What the sink needs of the list that shows it. */
export interface SinkList extends Layout {
  /** Returns whether it had to scroll. */
  bringIntoView(index: number): boolean;
  slideMs(): number;
}

interface SinkState {
  lines: Line[];
  slide: Slide | null;
  /** Ticked, and yet to sink. */
  fresh: ReadonlySet<string>;
  /** A changed line keeps its height until it moves, so that it pushes no other. */
  heldHeights: ReadonlyMap<string, number | undefined>;
  /** The lines that are showing that a tap was refused. */
  refused: ReadonlySet<string>;
}

const canBeTapped = (line: Line) => line.kind === 'chore' || 'room' in line;

const isQuiet = ({ kind }: Line) => kind === 'quiet';

const isSameOrder = (a: Line[], b: Line[]) =>
  a.length === b.length && a.every(({ id }, index) => id === b[index]?.id);

/**
 * The order on screen, which trails the true one so that lines can be aimed at and seen to move. After a
 * change they hold still for as long as `pace` says, and then all slide at once.
 */
export function createSink(readPage: () => Line[], list: SinkList) {
  /** A line that is as it was keeps its identity, so that the list need not draw it again. */
  function read(known: Line[] = []) {
    const byId = new Map(known.map((line) => [line.id, line]));
    const lines = readPage().map((line) => {
      const old = byId.get(line.id);
      return old && isSameData(old, line) ? old : line;
    });
    return lines.length > 0 ? [...lines, END] : lines;
  }
  const store = createStore<SinkState>(() => ({
    lines: read(),
    slide: null,
    fresh: new Set(),
    heldHeights: new Map(),
    refused: new Set(),
  }));
  const aim = createAim(tappablePlaces);
  const pace = createPace();
  const timers: Partial<Record<'wait' | 'slide' | 'refusal', ReturnType<typeof setTimeout>>> = {};
  /** What has changed since the last slide, and the page that it leads to once that has been read. */
  let pending: { changed: Set<string>; target?: Line[] } | null = null;
  let onLaidOut: (() => void) | null = null;
  let stillUntil = -Infinity;
  let toReveal: string | undefined;

  function after(timer: keyof typeof timers, ms: number, then: () => void) {
    clearTimeout(timers[timer]);
    timers[timer] = setTimeout(then, ms);
  }

  function placesNearScreen(): [Line, Place][] {
    const { startIndex, endIndex } = list.visibleRange();
    const first = Math.max(0, startIndex - 1);
    const { lines, slide } = store.getState();
    return lines
      .slice(first, endIndex + SPARE_ROWS + 1 + (slide?.linesBeyond ?? 0))
      .flatMap((line, index) => {
        const place = list.placeAt(first + index);
        return place ? [[line, { y: place.y, height: place.height }] as [Line, Place]] : [];
      });
  }

  function tappablePlaces(): Places {
    return new Map(
      placesNearScreen().flatMap(([line, place]) => (canBeTapped(line) ? [[line.id, place]] : [])),
    );
  }

  function proceed() {
    if (store.getState().slide) return;
    if (!pending) return revealIfAsked();
    const target = (pending.target ??= read(store.getState().lines));
    const isAnythingDue = !target.some(isQuiet);
    const wait = Math.max(pace.timeLeft(isAnythingDue), stillUntil - performance.now());
    if (wait > 0) return after('wait', wait, proceed);
    const { changed } = pending;
    pending = null;
    slideTo(target, changed);
  }

  function slideTo(target: Line[], changed: Set<string>) {
    const { lines, fresh } = store.getState();
    const places = placesNearScreen();
    if (isSameOrder(lines, target) && !places.some(([{ id }]) => changed.has(id)))
      return store.setState({ lines: target, fresh: new Set(), heldHeights: new Map() });

    // The last due chore may sink far down the page, with the quiet picture above the screen.
    if (!lines.some(isQuiet)) toReveal ??= target.find(isQuiet)?.id;
    const { shown, slide } = planSlide(lines, target, changed, list);
    const from = new Map(tappablePlaces());
    const settle = () => {
      aim.noteRest();
      stillUntil = performance.now() + TWO_FRAMES_MS;
      store.setState(({ fresh: ticked }) => ({
        lines: target,
        slide: null,
        fresh: new Set([...ticked].filter((id) => pending?.changed.has(id))),
      }));
      after('wait', TWO_FRAMES_MS, proceed);
    };
    // It starts when the list has drawn it, which on a slow phone is some frames from now.
    onLaidOut = () => {
      for (const [id, { height }] of tappablePlaces()) {
        const y = slide.origins.get(id);
        if (y !== undefined) from.set(id, { y, height: from.get(id)?.height ?? height });
      }
      aim.noteMovement(list.slideMs(), from, fresh);
      after('slide', timing.sink + TWO_FRAMES_MS, settle);
    };
    after('slide', timing.sink + TWO_FRAMES_MS, settle);
    store.setState({ lines: shown, slide, heldHeights: new Map() });
  }

  function revealIfAsked() {
    const index = toReveal ? store.getState().lines.findIndex(({ id }) => id === toReveal) : -1;
    toReveal = undefined;
    if (index >= 0 && list.bringIntoView(index)) aim.blur(timing.sink);
  }

  return {
    store,
    judge: aim.judge,
    noteJump: () => aim.blur(0),

    /** Whatever changes during a hold joins it, so that nothing moves under someone who is ticking. */
    follow({ changed, ticked, flipped }: ChoreChanges) {
      const ids = (pending = { changed: new Set([...(pending?.changed ?? []), ...changed]) }).changed;
      const near = placesNearScreen().filter(([{ id }]) => ids.has(id));
      const ticksInSight = near.map(([{ id }]) => id).filter((id) => ticked.includes(id));
      if (ticksInSight.length > 0) pace.noteTick();
      aim.noteFlips(flipped);
      store.setState(({ fresh, heldHeights }) => ({
        fresh: new Set([...fresh, ...ticksInSight]),
        heldHeights: new Map([...heldHeights, ...near.map(([{ id }, { height }]) => [id, height] as const)]),
      }));
      // A large page is sorted halfway through the hold, in neither the tick's frame nor the slide's.
      if (ticked.length > 0) after('wait', timing.hold / 2, proceed);
      else proceed();
    },

    refuse(ids: string[]) {
      aim.noteRefusal();
      pace.noteRefusal();
      store.setState({ refused: new Set(ids) });
      after('refusal', timing.shake, () => store.setState({ refused: new Set() }));
    },

    noteLayout() {
      onLaidOut?.();
      onLaidOut = null;
    },

    /** A slide waits for a scroll to end, which would otherwise catch up with the parked lines. */
    noteScroll() {
      stillUntil = performance.now() + SCROLL_PAUSE_MS;
      if (aim.hasJustMoved()) aim.blur(0);
    },

    /** Scrolls to a chore that was just saved, if it comes to rest out of view. */
    reveal(id: string) {
      toReveal = id;
      proceed();
    },

    stop: () => Object.values(timers).forEach(clearTimeout),
  };
}

export type Sink = ReturnType<typeof createSink>;
