import type { NavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** Android gives its back button to the sheet's own window. */
export function useSheetHistory(_navigation: NavigationContainerRef<StackRoutes>): void {}
