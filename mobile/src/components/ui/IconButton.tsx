import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Pick<TappableProps, 'style'> {
  icon: IconName;
  label: string;
  color: string;
  size?: number;
  onPress: () => void;
}

export function IconButton({ icon, label, color, size = 23, onPress, style }: Props) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
