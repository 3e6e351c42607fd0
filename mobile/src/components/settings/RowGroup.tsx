import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { Card } from '../ui/Card';

/** Rows on one card, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card flush>
      {rows.map((row, index) => (
        <View key={index} style={index > 0 && [styles.divided, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ divided: { borderTopWidth: StyleSheet.hairlineWidth } });
