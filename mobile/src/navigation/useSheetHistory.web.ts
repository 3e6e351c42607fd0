import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSheets } from '@/context/SheetContext';
import { afterPaint } from '@/services/afterPaint';
import type { StackRoutes } from './routes';

/** Keeps a Sheet route on top while a sheet is open, so that Back has an entry to take. */
export function useSheetHistory(navigation: NavigationContainerRef<StackRoutes>): void {
  const sheets = useSheets();

  useEffect(() => {
    let cancel = () => {};
    function align() {
      const hasRoute = navigation.getCurrentRoute()?.name === 'Sheet';
      if (sheets.isOpen() && !hasRoute) navigation.navigate('Sheet');
      if (!sheets.isOpen() && hasRoute) navigation.goBack();
    }
    // A moment later, so that drawing the sheet doesn't wait for the screens.
    function alignSoon() {
      cancel();
      cancel = afterPaint(align);
    }
    const askBeforeUnloading = (event: Event) => sheets.hasUnsavedInput() && event.preventDefault();

    const stops = [sheets.store.subscribe(alignSoon), navigation.addListener('state', alignSoon)];
    window.addEventListener('beforeunload', askBeforeUnloading);
    return () => {
      cancel();
      stops.forEach((stop) => stop());
      window.removeEventListener('beforeunload', askBeforeUnloading);
    };
  }, [navigation, sheets]);
}
