import { useEffect } from 'react';
import { useSheets } from '@/context/SheetContext';
import type { ScreenProps } from './routes';

/** Draws nothing. It stands for the open sheet in a browser's history, and turns Back into dismissing it. */
export function SheetRoute({ navigation }: ScreenProps<'Sheet'>) {
  const sheets = useSheets();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!['GO_BACK', 'RESET'].includes(event.data.action.type)) return;
        sheets.dismiss();
        if (sheets.isOpen()) event.preventDefault();
      }),
    [navigation, sheets],
  );
  return null;
}
