import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, shadow, size } from '@/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  color: string;
  right: number;
  bottom: number;
  onPress: () => void;
}

export const FloatingButton = memo(function FloatingButton({ label, color, right, bottom, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: color, right, bottom }]}
    >
      <Icon name="add" size={30} color={colors.onAccent} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: size.floatingButton,
    height: size.floatingButton,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadow.floating,
  },
});
