import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { useTheme } from '../context/ThemeContext';
import { t } from '../locales';
import { radius, shadow, space } from '../theme';

const TABS = [
  { route: 'Rooms', icon: 'grid', label: 'rooms.title' },
  { route: 'Settings', icon: 'settings', label: 'settings.title' },
] as const;

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors, brand } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom: insets.bottom + space.md, backgroundColor: colors.card }]}
    >
      {TABS.map(({ route, icon, label }) => {
        const isCurrent = state.routeNames[state.index] === route;
        const color = isCurrent ? brand.strong : colors.grey;
        return (
          <Tappable
            key={route}
            role="tab"
            aria-label={t(label)}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route)}
            style={[styles.tab, isCurrent && { backgroundColor: brand.wash }]}
          >
            <Icon name={isCurrent ? icon : `${icon}-outline`} size={20} color={color} />
            <AppText variant="bar" color={color}>
              {t(label)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    padding: 6,
    borderRadius: radius.pill,
    ...shadow.raised,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 132,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
});
