import { use, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { IsLiveContext, useTapGuard } from './useTap';

/**
 * Around one of the platform's own inputs, which hear a touch before JavaScript can refuse it. So one that a
 * tap has just brought up, or uncovered, takes no touches until that tap's second half can no longer come.
 */
export function GuardedInput(props: ViewProps) {
  const { secondHalfLeft } = useTapGuard();
  const isLive = use(IsLiveContext);
  const [shield, setShield] = useState(() => ({ isLive, ms: secondHalfLeft() }));
  if (shield.isLive !== isLive) setShield({ isLive, ms: secondHalfLeft() });

  useEffect(() => {
    if (shield.ms <= 0) return;
    const lowering = setTimeout(() => setShield({ ...shield, ms: 0 }), shield.ms);
    return () => clearTimeout(lowering);
  }, [shield]);

  return <View collapsable={false} {...props} pointerEvents={shield.ms > 0 ? 'box-only' : 'auto'} />;
}
