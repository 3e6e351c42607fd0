import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { size } from '@/theme';
import { GuardedPressable, type GuardedPressableProps } from '../taps/GuardedPressable';
import { spaceKeyProps } from './spaceKey';

export interface TappableProps extends Omit<GuardedPressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ role = 'button', style, disabled, ...rest }: TappableProps) {
  return (
    <GuardedPressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...spaceKeyProps(role)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // In WebKit, a long press would otherwise select the text.
  target: { minWidth: size.touch, minHeight: size.touch, userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
