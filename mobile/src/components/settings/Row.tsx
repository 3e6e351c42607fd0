import type { RoomColor } from '@room-based-chore/core';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { space, useTextScale } from '@/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconSquare } from '../ui/IconSquare';
import { Remark } from '../ui/Remark';
import { Tappable } from '../ui/Tappable';

interface RowProps {
  icon: IconName;
  color: RoomColor;
  label: string;
  hint?: string;
  error?: string;
  destructive?: boolean;
}

/** A label with its control, which drops below it when the text is too large for both. */
export function Row({
  icon,
  color,
  label,
  hint,
  error,
  destructive,
  children,
}: RowProps & { children?: ReactNode }) {
  const { accent, wash } = useTheme().tints[color];
  const labelWidth = 100 * useTextScale();
  return (
    <View style={styles.row}>
      <IconSquare icon={icon} side={36} color={accent} background={wash} />
      <View style={styles.main}>
        <View style={[styles.label, { flexBasis: labelWidth }]}>
          <AppText tone={destructive ? 'late' : 'ink'}>{label}</AppText>
          <Remark text={error ?? hint} isError={error !== undefined} />
        </View>
        {children}
      </View>
    </View>
  );
}

export function ActionRow({ onPress, busy, ...row }: RowProps & { onPress: () => void; busy?: boolean }) {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={row.label} aria-busy={busy} disabled={busy} onPress={onPress} style={styles.action}>
      <Row {...row} />
      {busy && <ActivityIndicator color={colors.grey} aria-hidden />}
      {!row.destructive && <Icon name="chevron-forward" size={18} color={colors.grey} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 60,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  main: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
});
