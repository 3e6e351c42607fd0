import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useLanguage } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { radius, shadow, space } from '@/theme';

const TABS = [
  { route: 'Rooms', icon: 'grid', label: 'rooms.title' },
  { route: 'Settings', icon: 'settings', label: 'settings.title' },
] as const;

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors, brand, isDark } = useTheme();
  useLanguage();

  function press(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          bottom: insets.bottom + space.md,
          backgroundColor: colors.card,
          borderColor: isDark ? colors.fieldBorder : colors.border,
        },
      ]}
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
            onPress={() => press(route)}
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
    padding: 5,
    borderWidth: 1,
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
