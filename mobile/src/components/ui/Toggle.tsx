import { Switch } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { WHITE } from '../../theme';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  const { colors, brand } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={10}
      thumbColor={WHITE}
      trackColor={{ true: brand.tile, false: colors.fieldBorder }}
    />
  );
}
