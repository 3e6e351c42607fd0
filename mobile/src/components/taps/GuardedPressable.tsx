import { Pressable, type PressableProps } from 'react-native';
import type { TapRules } from './tapGuard';
import { useTap } from './useTap';

export interface GuardedPressableProps extends Omit<PressableProps, 'onPress' | 'onLongPress'>, TapRules {
  onPress: () => void;
  onLongPress?: () => void;
}

export function GuardedPressable({
  subject,
  repeats,
  isSteady,
  onPress,
  onLongPress,
  ...rest
}: GuardedPressableProps) {
  const { touchProps, isMeant } = useTap({ subject, repeats, isSteady });
  return (
    <Pressable
      {...rest}
      {...touchProps}
      onPress={(event) => isMeant(event) && onPress()}
      onLongPress={onLongPress && (() => isMeant() && onLongPress())}
    />
  );
}
