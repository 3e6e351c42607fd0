import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { watchScreenReader } from '@/services/device/screenReader';

const ScreenReaderContext = createContext(false);

export function ScreenReaderProvider({ children }: { children: ReactNode }) {
  const [isOn, setOn] = useState(false);
  useEffect(() => watchScreenReader(setOn), []);
  return <ScreenReaderContext value={isOn}>{children}</ScreenReaderContext>;
}

export const useIsScreenReaderOn = () => use(ScreenReaderContext);
