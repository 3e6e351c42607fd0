import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from '../ui/AppText';
import { RowGroup } from './RowGroup';

interface Props {
  title: string;
  /** Small print under the rows. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, footer, children }: Props) {
  return (
    <View style={styles.section}>
      <AppText variant="label" tone="grey" role="heading" style={styles.title}>
        {title}
      </AppText>
      <RowGroup>{children}</RowGroup>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  title: { textTransform: 'uppercase', letterSpacing: 0.4, paddingHorizontal: space.xxs },
  footer: { paddingHorizontal: space.xxs, gap: space.xxs, alignItems: 'flex-start' },
});
