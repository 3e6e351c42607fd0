import { useState } from 'react';
import type { TextProps } from 'react-native';

export interface TextLine {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where a text's lines fall, measured only while that is wanted. Spread the props on the text. */
export function useTextLines(_text: string, isWanted: boolean): [TextLine[], TextProps] {
  const [lines, setLines] = useState<TextLine[]>([]);
  return [lines, isWanted ? { onTextLayout: ({ nativeEvent }) => setLines(nativeEvent.lines) } : {}];
}
