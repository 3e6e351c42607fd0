import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';

/** A screen that another covers stops following the home, so that it costs a tick nothing. A sheet covers none. */
export function useHomeWhileFocused() {
  const { store } = useServices();
  const { isOpen } = useSheets();
  const [isInSight, setInSight] = useState(useNavigation().isFocused);
  useFocusEffect(
    useCallback(() => {
      setInSight(true);
      return () => setInSight(isOpen());
    }, [isOpen]),
  );
  const subscribe = useCallback(
    (onChange: () => void) => (isInSight ? store.subscribe(onChange) : () => {}),
    [store, isInSight],
  );
  return {
    home: useSyncExternalStore(subscribe, () => store.getState().home),
    today: useSyncExternalStore(subscribe, () => store.getState().today),
  };
}
