import { StyleSheet, View } from 'react-native';
import { useBoxColumn } from '@/components/notebook/boxSize';
import { BINDING } from '@/components/notebook/metrics';
import { AppText } from '@/components/ui/AppText';
import { size, space } from '@/theme';

export function HeadingRow({ title }: { title: string }) {
  return (
    <View style={[styles.row, { paddingLeft: BINDING + useBoxColumn() }]}>
      <AppText variant="pageSection" tone="grey" role="heading">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    justifyContent: 'flex-end',
    paddingBottom: space.xxs + 2,
    paddingTop: space.xs,
  },
});
