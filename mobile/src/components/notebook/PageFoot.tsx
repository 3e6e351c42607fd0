import { transparentize } from 'color2k';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { size, space } from '@/theme';
import { FloatingButton } from '../ui/FloatingButton';

interface Props {
  addLabel: string;
  color: string;
  onAdd?: () => void;
}

/** The page's bottom margin. The + and the toast stand in it, so that neither ever covers a chore. */
export const PageFoot = memo(function PageFoot({ addLabel, color, onAdd }: Props) {
  const { paper } = useTheme().colors;
  return (
    <View style={styles.foot}>
      <LinearGradient colors={[transparentize(paper, 1), paper]} style={styles.fade} />
      {onAdd && <FloatingButton label={addLabel} color={color} onPress={onAdd} />}
    </View>
  );
});

const styles = StyleSheet.create({
  foot: { height: size.floatingButton + space.xs + space.xxs },
  fade: { position: 'absolute', left: 0, right: 0, top: -space.sm, height: space.sm, pointerEvents: 'none' },
});
