import { useEffect, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useStore } from 'zustand';
import { useSheets } from '@/context/SheetContext';

/** The props that focus a sheet's first field. Android raises no keyboard until the modal's window is up. */
export function useFirstFocus(isWanted: boolean): TextInputProps {
  const ref = useRef<TextInput>(null);
  const isShown = useStore(useSheets().store, (state) => state.isShown);
  useEffect(() => {
    if (isWanted && isShown) ref.current?.focus();
  }, [isWanted, isShown]);
  return { ref } as TextInputProps;
}
