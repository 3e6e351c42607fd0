import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { Icon } from './Icon';

interface Props {
  checked: boolean;
  color: string;
}

/** Only the drawing; the control around it has the role. */
export function CheckMark({ checked, color }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { borderColor: color }, checked && { backgroundColor: color }]}>
      {checked && <Icon name="checkmark" size={19} color={colors.onAccent} />}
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
