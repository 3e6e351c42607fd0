import Constants from 'expo-constants';

/** Null when this build has no server to share through. A release build calls HTTPS addresses only. */
export function serverAddress(): string | null {
  const given = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (given) return __DEV__ || /^https:\/\//i.test(given) ? given : null;

  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return __DEV__ && devHost ? `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}` : null;
}
