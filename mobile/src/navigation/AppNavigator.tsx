import { hasHousehold } from '@room-based-chore/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { IsLiveContext } from '@/components/taps/useTap';
import { useAppState, useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { later, useLaterParts } from '@/screens/later';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { RoomsScreen } from '@/screens/rooms/RoomsScreen';
import { linkingFor } from './addresses';
import { inLanguage } from './inLanguage';
import { PillTabBar } from './PillTabBar';
import { MINE, type StackRoutes, type TabRoutes } from './routes';
import { SheetRoute } from './SheetRoute';
import { useSheetHistory } from './useSheetHistory';

// Phones do this by default. Without it, the web leaves the hidden tab within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Onboarding = inLanguage(OnboardingScreen);
const Rooms = inLanguage(RoomsScreen);
const RoomScreen = inLanguage(later('RoomScreen'));
const TodayScreen = inLanguage(later('TodayScreen'));
const SettingsScreen = later('SettingsScreen');
const ShareScreen = inLanguage(later('ShareScreen'));
const JoinScreen = inLanguage(later('JoinScreen'));
const UndoToast = inLanguage(later('UndoToast'));

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const NO_HEADER = { headerShown: false };
const UNSEEN = {
  presentation: 'transparentModal',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function Tabs() {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <PillTabBar {...props} />}>
      <Tab.Screen name="Rooms" component={Rooms} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** It follows the screen by itself, so that opening one doesn't draw the whole navigator a second time. */
function Toast({ navigation }: { navigation: NavigationContainerRef<StackRoutes> }) {
  const showsTabBar = useSyncExternalStore(
    useCallback((onChange: () => void) => navigation.addListener('state', onChange), [navigation]),
    () =>
      !navigation.isReady() ||
      navigation.getRootState()?.routes.filter(({ name }) => name !== 'Sheet').length === 1,
  );
  return <UndoToast aboveTabBar={showsTabBar} />;
}

export function AppNavigator() {
  const slot = useAppState((state) => state.slot);
  const hasHome = slot !== null;
  const linking = useMemo(() => linkingFor(hasHome), [hasHome]);
  const { reminders, store } = useServices();
  const { isDark } = useTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();

  useSheetHistory(navigation);
  useLaterParts();

  useEffect(() => {
    if (!hasHome) return;
    return reminders.onOpened(() => {
      navigation.navigate('Tabs', { screen: 'Rooms' }, { pop: true });
      const { home } = store.getState();
      navigation.navigate('Today', home && hasHousehold(home) ? { whose: MINE } : undefined);
    });
  }, [reminders, store, navigation, hasHome]);

  return (
    <>
      <NavigationContainer
        ref={navigation}
        linking={linking}
        theme={isDark ? DarkTheme : DefaultTheme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator
          screenOptions={NO_HEADER}
          screenLayout={(screen) => (
            <IsLiveContext value={screen.navigation.isFocused}>{screen.children}</IsLiveContext>
          )}
        >
          {/* Starting, joining, restoring or deleting a home starts the screens afresh. */}
          <Stack.Group navigationKey={slot ?? 'none'}>
            {hasHome ? (
              <>
                <Stack.Screen name="Tabs" component={Tabs} />
                <Stack.Screen name="Room" component={RoomScreen} />
                <Stack.Screen name="Today" component={TodayScreen} />
                <Stack.Screen name="Share" component={ShareScreen} />
              </>
            ) : (
              <Stack.Screen name="Onboarding" component={Onboarding} />
            )}
            <Stack.Screen name="Join" component={JoinScreen} />
            <Stack.Screen name="Sheet" component={SheetRoute} options={UNSEEN} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
      <Toast navigation={navigation} />
    </>
  );
}
