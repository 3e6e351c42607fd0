import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { space, type Tints } from '@/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tints?: Tints;
  /** The buttons for what to do next. */
  children: ReactNode;
}

export function EmptyState({ icon, title, message, tints, children }: Props) {
  const { brand } = useTheme();
  const { accent, wash } = tints ?? brand;
  return (
    <View style={styles.block}>
      <IconSquare icon={icon} side={88} round color={accent} background={wash} />
      <AppText variant="heading" role="heading" centered>
        {title}
      </AppText>
      <AppText tone="grey" centered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg },
  actions: { width: '100%', maxWidth: 280, gap: space.sm, marginTop: space.xs },
});
