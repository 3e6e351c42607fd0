import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/ThemeContext';
import { radius, space, type Tints } from '@/theme';
import { PAGE_LEFT, PAGE_RIGHT } from './metrics';
import { Spiral } from './Spiral';

interface Props {
  tints: Tints;
  topBar: ReactNode;
  children: ReactNode;
}

/** A cover in the room's colour, a page with another peeping from under it, and the spiral. */
export function Notebook({ tints, topBar, children }: Props) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: tints.cover,
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, space.sm),
        },
      ]}
    >
      {topBar}
      <View style={styles.fill}>
        <View style={[styles.page, styles.pageBeneath, { backgroundColor: tints.rule }]} />
        <View style={[styles.page, { backgroundColor: colors.paper }]}>{children}</View>
        <Spiral holeColor={isDark ? colors.onAccent : tints.cover} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    position: 'absolute',
    top: 0,
    bottom: 4,
    left: PAGE_LEFT,
    right: PAGE_RIGHT,
    borderRadius: 4,
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
    overflow: 'hidden',
  },
  pageBeneath: { top: 6, bottom: 0, right: 7 },
});
