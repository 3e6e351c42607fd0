import { useCallback, useEffect, useRef } from 'react';
import { timing } from '@/theme';

const CELL = '[data-row]';

export const readingOrderProps = (index: number, id: string) => ({ dataSet: { row: index, id } });

const placeOf = (cell: Element) => Number(cell.getAttribute('data-row'));

const comesBefore = (a: Element, b: Element) =>
  (a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;

/** Moves only the cells that are out of order, and never the focused one, which would lose its focus. */
function sortCells(list: Element) {
  const cells = [...list.querySelectorAll(CELL)].sort((a, b) => placeOf(a) - placeOf(b));
  const focused = cells.findIndex((cell) => cell.matches(':focus-within'));
  const fixed = focused < 0 ? Math.floor(cells.length / 2) : focused;
  cells.slice(fixed).reduce((previous, cell) => {
    if (!comesBefore(previous, cell)) previous.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((next, cell) => {
    if (!comesBefore(cell, next)) next.before(cell);
    return cell;
  });
}

function sortLists() {
  const lists = new Set([...document.querySelectorAll(CELL)].map((cell) => cell.parentElement));
  for (const list of lists) if (list) sortCells(list);
}

/**
 * A recycled list keeps its nodes in any order and only positions them, but Tab and screen readers follow
 * the nodes. They are sorted once the list is at rest, since moving one starts its animation again.
 */
export function useReadingOrder() {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const focused = useRef<{ cell: HTMLElement; id?: string; row?: string }>(null);

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const noteFocus = ({ target }: FocusEvent) => {
      const cell = (target as Element).closest<HTMLElement>(CELL);
      focused.current = cell && { cell, ...cell.dataset };
    };
    document.addEventListener('keydown', ({ key }) => key === 'Tab' && sortLists(), options);
    document.addEventListener('focusin', noteFocus, options);
    return () => {
      listening.abort();
      clearTimeout(timer.current);
    };
  }, []);

  return useCallback(() => {
    // A focused cell that was recycled now holds some other chore, so focus goes back to where it was.
    const { cell, id, row } = focused.current ?? {};
    if (cell?.matches(':focus-within') && cell.dataset.id !== id) {
      (document.activeElement as HTMLElement).blur();
      cell.parentElement
        ?.querySelector<HTMLElement>(`[data-row="${row}"] [tabindex="0"]`)
        ?.focus({ preventScroll: true });
    }
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => document.querySelector(`${CELL}:active`) ?? sortLists(),
      timing.sink + 50,
    );
  }, []);
}
