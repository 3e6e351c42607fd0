import { createContext, type ReactNode, use, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useRequired } from '@/context/required';
import { useIsScreenReaderOn } from '@/context/ScreenReaderContext';
import { createTapGuard, type TapGuard, type TapRules } from './tapGuard';
import { admitsPress, touchProps } from './touches';

const GuardContext = createContext<TapGuard | null>(null);

/** Whether the sheet or screen around a control is in use. One that is on its way out takes no input. */
export const IsLiveContext = createContext<() => boolean>(() => true);

export function TapGuardProvider({ children }: { children: ReactNode }) {
  const [guard] = useState(createTapGuard);
  return <GuardContext value={guard}>{children}</GuardContext>;
}

/** What every control goes through: it gives its view `touchProps`, and acts only if `isMeant`. */
export function useTap(rules: TapRules = {}) {
  const [control] = useState(useRequired(GuardContext).watchControl);
  const isLive = use(IsLiveContext);
  // VoiceOver presses a control by faking a touch on it.
  const isScreenReaderOn = useIsScreenReaderOn();
  return {
    touchProps: isScreenReaderOn ? {} : touchProps(control, rules),
    isMeant: (event?: GestureResponderEvent) => isLive() && admitsPress(control, rules, event),
  };
}
