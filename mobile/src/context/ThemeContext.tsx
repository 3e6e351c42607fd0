import { PALETTE, type RoomColor } from '@room-based-chore/core';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { BRAND, type Colors, dark, light, type Tints, tintsOf } from '@/theme/colors';

function createTheme(colors: Colors, isDark: boolean) {
  const entries = Object.values(PALETTE).map((color) => [color, tintsOf(color, colors, isDark)]);
  const tints = Object.fromEntries(entries) as Record<RoomColor, Tints>;
  return { colors, isDark, tints, brand: tints[BRAND] };
}

const lightTheme = createTheme(light, false);
const darkTheme = createTheme(dark, true);

const ThemeContext = createContext(lightTheme);
const ReducedMotionContext = createContext(false);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const scheme = useColorScheme();
  const [reducedMotion, setReducedMotion] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
    return () => changes.remove();
  }, []);

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      <ReducedMotionContext value={reducedMotion}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}

export const useTheme = () => use(ThemeContext);

export const useReducedMotion = () => use(ReducedMotionContext);
