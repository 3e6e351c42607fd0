import { StyleSheet, View } from 'react-native';
import { useBoxColumn } from '@/components/notebook/boxSize';
import { BINDING } from '@/components/notebook/metrics';
import { AppText } from '@/components/ui/AppText';
import { size, space } from '@/theme';

export function NoteRow({ text }: { text: string }) {
  return (
    <View style={[styles.row, { paddingLeft: BINDING + useBoxColumn() }]}>
      <AppText variant="caption" tone="grey">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, justifyContent: 'center', paddingVertical: space.xs, paddingRight: space.xs },
});
