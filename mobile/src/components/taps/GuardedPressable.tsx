import { Pressable, type PressableProps } from 'react-native';
import type { TapRules } from './tapGuard';
import { useTap } from './useTap';

export interface GuardedPressableProps
  extends Omit<PressableProps, 'onPress' | 'onLongPress'>, Omit<TapRules, 'isTaken'> {
  onPress: () => void;
  onLongPress?: () => void;
}

export function GuardedPressable({ subject, repeats, onPress, onLongPress, ...rest }: GuardedPressableProps) {
  const { touchProps, isMeant } = useTap({ subject, repeats });
  return (
    <Pressable
      {...rest}
      {...touchProps}
      onPress={(event) => isMeant(event) && onPress()}
      onLongPress={onLongPress && (() => isMeant() && onLongPress())}
    />
  );
}
