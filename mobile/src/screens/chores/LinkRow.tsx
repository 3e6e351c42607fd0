import { StyleSheet } from 'react-native';
import { BINDING, RULE_HEIGHT } from '@/components/notebook/metrics';
import { Button } from '@/components/ui/Button';
import { space, type Tints } from '@/theme';

export function LinkRow({ title, tints, onPress }: { title: string; tints: Tints; onPress: () => void }) {
  return <Button kind="plain" tints={tints} label={title} onPress={onPress} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { minHeight: RULE_HEIGHT, marginLeft: BINDING, paddingVertical: space.xs },
});
