import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { IsLiveContext } from '../components/taps/useTap';
import { UndoToast } from '../components/toast/UndoToast';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RoomScreen } from '../screens/room/RoomScreen';
import { RoomsScreen } from '../screens/rooms/RoomsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { JoinScreen } from '../screens/sharing/JoinScreen';
import { ShareScreen } from '../screens/sharing/ShareScreen';
import { PillTabBar } from './PillTabBar';
import type { StackRoutes, TabRoutes } from './routes';

// Phones do this by default. Without it, the web leaves the hidden tab within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const NO_HEADER = { headerShown: false };

function Tabs() {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <PillTabBar {...props} />}>
      <Tab.Screen name="Rooms" component={RoomsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function AppNavigator({ hasHome }: { hasHome: boolean }) {
  const { reminders } = useServices();
  const { isDark } = useTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [showsTabBar, setShowsTabBar] = useState(true);

  useEffect(() => {
    if (!hasHome) return;
    return reminders.onOpened(() => navigation.navigate('Tabs', { screen: 'Rooms' }, { pop: true }));
  }, [reminders, navigation, hasHome]);

  return (
    <>
      <NavigationContainer
        ref={navigation}
        theme={isDark ? DarkTheme : DefaultTheme}
        documentTitle={{ enabled: false }}
        onStateChange={(state) => setShowsTabBar(state?.index === 0)}
      >
        <Stack.Navigator
          screenOptions={NO_HEADER}
          screenLayout={(screen) => (
            <IsLiveContext value={screen.navigation.isFocused}>{screen.children}</IsLiveContext>
          )}
        >
          {hasHome ? (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Room" component={RoomScreen} />
              <Stack.Screen name="Share" component={ShareScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          <Stack.Screen name="Join" component={JoinScreen} />
        </Stack.Navigator>
      </NavigationContainer>
      <UndoToast aboveTabBar={showsTabBar} />
    </>
  );
}
