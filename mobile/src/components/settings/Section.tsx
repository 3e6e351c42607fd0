import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { space } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface Props {
  title: string;
  /** Small print under the rows. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, footer, children }: Props) {
  const { colors } = useTheme();
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      <AppText variant="label" tone="grey" role="heading" style={styles.title}>
        {title}
      </AppText>
      {rows.length > 0 && (
        <Card flush>
          {rows.map((row, index) => (
            <View key={index} style={index > 0 && [styles.divided, { borderColor: colors.border }]}>
              {row}
            </View>
          ))}
        </Card>
      )}
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  title: { textTransform: 'uppercase', letterSpacing: 0.4, paddingHorizontal: space.xxs },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { paddingHorizontal: space.xxs, gap: space.xxs, alignItems: 'flex-start' },
});
