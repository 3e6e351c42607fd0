import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, shadow, size, space } from '@/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  color: string;
  onPress: () => void;
}

export const FloatingButton = memo(function FloatingButton({ label, color, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor: color }]}>
      <Icon name="add" size={30} color={colors.onAccent} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    width: size.floatingButton,
    height: size.floatingButton,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadow.floating,
  },
});
