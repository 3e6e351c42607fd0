import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { Icon } from './Icon';

interface Props {
  checked: boolean;
  color: string;
  /** Fills a checked box instead of `color`, where checked should be the quieter state. */
  softFill?: string;
}

/** Only the drawing; the control around it has the role. */
export function CheckMark({ checked, color, softFill }: Props) {
  const { colors } = useTheme();
  const fill = softFill ?? color;
  return (
    <View
      style={[styles.box, checked ? { borderColor: fill, backgroundColor: fill } : { borderColor: color }]}
    >
      {checked && <Icon name="checkmark" size={19} color={softFill ? color : colors.onAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 27,
    height: 27,
    borderRadius: 9,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
