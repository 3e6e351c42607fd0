import { type Author, type Home, isShared, noonOf } from '@room-based-chore/core';
import { createContext, startTransition, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/services/createServices';
import type { AppState } from '@/services/state';
import { useRequired } from './required';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useRequired(ServicesContext);

/** Re-renders only when what `select` returns changes, so it must not build a new object each time. */
export const useAppState = <T>(select: (state: AppState) => T): T => useStore(useServices().store, select);

/** Undefined for the moment between deleting a home and its screens going. */
export const useHome = <T>(select: (home: Home, today: string) => T): T | undefined =>
  useAppState(({ home, today }) => (home ? select(home, today) : undefined));

export const useToday = () => useAppState((state) => state.today);

/** This device today, for trying a change out to say where it would lead. */
export const useAuthor = (): Author => ({
  by: useAppState(({ settings }) => settings.deviceId),
  now: noonOf(useToday()),
});

/** Who this device's user has said that they are. */
export const usePersonId = () => useAppState(({ settings }) => settings.personId);

export const useIsShared = () => useHome(isShared) ?? false;

/** The state, a moment late, for parts that need not hold up a tick's own frame. */
export function useTrailingState(): AppState {
  const { store } = useServices();
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    const catchUp = () => startTransition(() => setState(store.getState));
    catchUp();
    return store.subscribe(catchUp);
  }, [store]);
  return state;
}

export const useLanguage = () => useAppState((state) => state.language ?? 'en');
