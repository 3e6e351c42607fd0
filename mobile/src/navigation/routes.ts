import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const MINE = 'mine';

export type TabRoutes = { Rooms: undefined; Settings: undefined };

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Room: { roomId: string };
  /** `MINE` or a person's id. Without it, everyone's chores. */
  Today: { whose?: string } | undefined;
  Share: undefined;
  Join: undefined;
  Sheet: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library is typed
    interface RootParamList extends StackRoutes {}
  }
}
