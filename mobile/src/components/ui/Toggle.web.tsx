import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, WHITE } from '@/theme';
import { Tappable } from './Tappable';
import type { ToggleProps } from './Toggle';

/** The web's stock switch is only 20 px tall. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  const { colors, brand } = useTheme();
  return (
    <Tappable
      role="switch"
      repeats
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          {
            backgroundColor: value ? brand.tile : colors.fieldBorder,
            alignItems: value ? 'flex-end' : 'flex-start',
          },
        ]}
      >
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 50, padding: 2, borderRadius: radius.pill },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: WHITE },
});
