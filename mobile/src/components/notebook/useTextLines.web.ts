import { useEffect, useRef, useState } from 'react';
import type { TextProps } from 'react-native';
import { afterPaint } from '@/services/afterPaint';
import type { TextLine } from './useTextLines';

/** A line can come in pieces: its trailing space, and each run of another direction. */
function linesOf(element: HTMLElement): TextLine[] {
  const range = document.createRange();
  range.selectNodeContents(element);
  const frame = element.getBoundingClientRect();
  const height = parseFloat(getComputedStyle(element).lineHeight);
  const lines: TextLine[] = [];
  for (const { left, right, top, bottom } of range.getClientRects()) {
    const index = Math.floor(((top + bottom) / 2 - frame.top) / height);
    const line = (lines[index] ??= { x: left - frame.left, y: index * height, width: 0, height });
    const end = Math.max(line.x + line.width, right - frame.left);
    line.x = Math.min(line.x, left - frame.left);
    line.width = end - line.x;
  }
  return lines.filter(Boolean);
}

export function useTextLines(text: string, isWanted: boolean): [TextLine[], TextProps] {
  const ref = useRef<HTMLElement>(null);
  const [lines, setLines] = useState<TextLine[]>([]);
  // Measuring forces a layout, which the tick's own frame has no time for.
  useEffect(() => {
    if (isWanted) return afterPaint(() => ref.current && setLines(linesOf(ref.current)));
  }, [text, isWanted]);
  return [lines, { ref } as TextProps];
}
