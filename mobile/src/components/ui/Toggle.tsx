import { Switch } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { WHITE } from '@/theme';
import { useTap } from '../taps/useTap';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  const { colors, brand } = useTheme();
  const { touchProps, isMeant } = useTap({ repeats: true });
  return (
    <Switch
      // Unlike other views, a Switch doesn't translate `aria-label`.
      accessibilityLabel={label}
      value={value}
      {...touchProps}
      onValueChange={(isOn) => {
        if (isMeant()) onChange(isOn);
      }}
      hitSlop={10}
      thumbColor={WHITE}
      trackColor={{ true: brand.tile, false: colors.fieldBorder }}
    />
  );
}
