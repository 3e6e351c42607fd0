import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTrailingState } from '../../context/ServicesContext';
import { useReducedMotion, useTheme } from '../../context/ThemeContext';
import { undoableTick } from '../../services/state';
import { radius, shadow, size, space, timing } from '../../theme';
import { Icon } from './Icon';
import { glide, MotionView } from './motion';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  color: string;
  bottom: number;
  onPress: () => void;
}

/** Steps up out of the Undo toast's way. */
export const FloatingButton = memo(function FloatingButton({ label, color, bottom, onPress }: Props) {
  const { colors } = useTheme();
  const isToastShown = undoableTick(useTrailingState()) !== null;
  const motion = glide(useReducedMotion() ? 0 : timing.sheet);
  return (
    <MotionView
      style={[styles.place, motion, { bottom, transform: [{ translateY: isToastShown ? -size.toast : 0 }] }]}
    >
      <Tappable aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor: color }]}>
        <Icon name="add" size={30} color={colors.onAccent} />
      </Tappable>
    </MotionView>
  );
});

const styles = StyleSheet.create({
  place: { position: 'absolute', right: space.xl },
  button: {
    width: size.floatingButton,
    height: size.floatingButton,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadow.floating,
  },
});
