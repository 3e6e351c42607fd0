import { View } from 'react-native';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  side: number;
  color: string;
  background: string;
  round?: boolean;
}

export function IconSquare({ icon, side, color, background, round }: Props) {
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: side * (round ? 0.5 : 0.3),
        backgroundColor: background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(side * 0.53)} color={color} />
    </View>
  );
}
