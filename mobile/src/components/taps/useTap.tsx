import { createContext, type ReactNode, use, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { useRequired } from '@/context/required';
import { useIsScreenReaderOn } from '@/context/ScreenReaderContext';
import { createTapGuard, type TapGuard, type TapRules, type WatchedControl } from './tapGuard';
import { admitsPress, touchProps } from './touches';

const GuardContext = createContext<TapGuard | null>(null);

/** Whether the sheet or screen around a control is in use. One that is on its way out takes no input. */
export const IsLiveContext = createContext<() => boolean>(() => true);

export const IsTakenContext = createContext<TapRules['isTaken']>(undefined);

export function TapGuardProvider({ children }: { children: ReactNode }) {
  const [guard] = useState(createTapGuard);
  return <GuardContext value={guard}>{children}</GuardContext>;
}

export const useTapGuard = () => useRequired(GuardContext);

export const useWatchedControl = () => useState(useTapGuard().watchControl)[0];

/** The props that report a view's touches. VoiceOver presses a control by faking a touch, so it gets none. */
export const useTouchProps = (control: WatchedControl, rules: TapRules = {}): ViewProps =>
  useIsScreenReaderOn() ? {} : touchProps(control, rules);

/** What every control goes through: it gives its view `touchProps`, and acts only if `isMeant`. */
export function useTap(own: Omit<TapRules, 'isTaken'> = {}) {
  const control = useWatchedControl();
  const isLive = use(IsLiveContext);
  const rules = { ...own, isTaken: use(IsTakenContext) };
  return {
    touchProps: useTouchProps(control, rules),
    isMeant: (event?: GestureResponderEvent) => isLive() && admitsPress(control, rules, event),
  };
}
