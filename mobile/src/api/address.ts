import { type TurboModule, TurboModuleRegistry } from 'react-native';

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The machine that served this bundle. Expo's `hostUri` would say so only in Expo Go. */
function developmentHost(): string | undefined {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  return /^https?:\/\/(\[.+\]|[^:/]+)/.exec(scriptURL)?.[1];
}

/** Null when this build has no server to share through. A release build calls HTTPS addresses only. */
export function serverAddress(): string | null {
  const given = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (given) return __DEV__ || /^https:\/\//i.test(given) ? given : null;

  const host = __DEV__ && developmentHost();
  return host ? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}` : null;
}
