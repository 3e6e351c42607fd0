import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** A phone's screens have no addresses. */
export const linkingFor = (_hasHome: boolean): LinkingOptions<StackRoutes> | undefined => undefined;

/** So that starting afresh opens Rooms. */
export function resetAddress(): void {}

/** Gives the join code in the link that the app was opened by, now and if it changes. Returns how to stop. */
export const watchLinkedCode = (_listener: (code: string) => void) => (): void => {};
