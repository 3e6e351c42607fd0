import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** A screen that another covers stops following the home, so that it costs a tick nothing. */
export function useHomeWhileFocused() {
  const { store } = useServices();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (isFocused ? store.subscribe(onChange) : () => {}),
    [store, isFocused],
  );
  return {
    home: useSyncExternalStore(subscribe, () => store.getState().home),
    today: useSyncExternalStore(subscribe, () => store.getState().today),
  };
}
