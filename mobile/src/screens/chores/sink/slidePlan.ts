import { RULE_HEIGHT } from '@/components/notebook/metrics';
import type { Line } from '../page';
import { SPARE_ROWS } from './listLimits';

/** Where a line is, measured from the top of the paper. */
export interface Place {
  y: number;
  height: number;
}

/** The list as it is laid out now. */
export interface Layout {
  visibleRange(): { startIndex: number; endIndex: number };
  placeAt(index: number): Place | undefined;
}

/** One movement. Every line is laid out where it ends, and eases there from its origin. */
export interface Slide {
  /** By line id. A line without one is new, and fades in if its place has a rule's origin. */
  origins: ReadonlyMap<string, number>;
  /** By index. The paper's rules keep their order whichever lines pass them, so none is lost or doubled. */
  ruleOrigins: ReadonlyMap<number, number>;
  /** The lines that pass over the others. */
  travellers: ReadonlySet<string>;
  /** The lines that fade out where they stood. */
  leaving: { line: Line; y: number }[];
  /** How many lines end up just out of sight, parked or pushed there, and must still be drawn. */
  linesBeyond: number;
}

/** "All done here" with its link and a heading is the most that pushes lines off the screen. */
const MOST_PUSHED = 3;

/** How many more lines the blank paper under a short list may have room for. */
const MOST_BLANK_LINES = 20;

const indexesOf = (lines: Line[]) => new Map(lines.map(({ id }, index) => [id, index]));

/**
 * The order to show during a slide from `lines` to `target`, and how each line gets there. The list draws
 * only what is near the screen, so a line bound for far away parks just out of sight, and one from far away
 * sets off from there.
 */
export function planSlide(lines: Line[], target: Line[], changed: ReadonlySet<string>, layout: Layout) {
  const { startIndex, endIndex } = layout.visibleRange();
  const above = Math.max(0, startIndex - 1);
  const below = endIndex + (endIndex < lines.length - 1 ? SPARE_ROWS : MOST_BLANK_LINES);
  const [oldIndexes, newIndexes] = [indexesOf(lines), indexesOf(target)];
  const inSight = lines.slice(Math.max(0, startIndex), endIndex + 1);

  const boundFor = (isThere: (index: number) => boolean) => {
    const ids = new Set(inSight.map(({ id }) => id).filter((id) => isThere(newIndexes.get(id) ?? NaN)));
    return ids.size > 0 ? target.filter(({ id }) => ids.has(id)) : [];
  };
  const rising = boundFor((index) => index < above);
  const sinking = boundFor((index) => index > below);
  const parked = new Set([...rising, ...sinking]);
  const shown = target.filter((line) => !parked.has(line));
  shown.splice(above - rising.length + 1, 0, ...rising);
  shown.splice(below, 0, ...sinking);

  const end = layout.placeAt(lines.length - 1)?.y ?? 0;
  const topAt = (index: number) =>
    index < lines.length ? (layout.placeAt(index)?.y ?? 0) : end + (index - lines.length + 1) * RULE_HEIGHT;

  const origins = new Map<string, number>();
  const ruleOrigins = new Map<number, number>();
  // Shorter lines may bring a few more into sight than there were.
  const last = Math.min(shown.length - 1, below + parked.size + inSight.length);
  for (let index = Math.max(0, above - parked.size); index <= last; index++) {
    const id = shown[index]?.id ?? '';
    const from = oldIndexes.get(id);
    if (from !== undefined)
      origins.set(id, topAt(changed.has(id) ? Math.min(Math.max(from, above), below) : from));
    // An empty page has nothing that must make way, so its first lines show at once.
    if (lines.length > 0) ruleOrigins.set(index, topAt(index));
  }

  const slide: Slide = {
    origins,
    ruleOrigins,
    travellers: changed,
    leaving: inSight
      .filter(({ id, kind }) => !newIndexes.has(id) && kind !== 'chore')
      .map((line) => ({ line, y: topAt(oldIndexes.get(line.id) ?? 0) })),
    linesBeyond: parked.size + Math.min(ruleOrigins.size - origins.size, MOST_PUSHED),
  };
  return { shown, slide };
}
