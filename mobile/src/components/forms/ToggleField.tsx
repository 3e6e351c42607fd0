import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from '../ui/AppText';
import { Toggle, type ToggleProps } from '../ui/Toggle';

export function ToggleField(toggle: ToggleProps) {
  return (
    <View style={styles.row}>
      <AppText aria-hidden style={styles.label}>
        {toggle.label}
      </AppText>
      <Toggle {...toggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
