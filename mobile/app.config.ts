import type { ExpoConfig } from 'expo/config';
import {
  type ConfigPlugin,
  withAppBuildGradle,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'app.roombasedchore';
const GREEN = '#2F7A4B';

/** Added by Expo's template, or by what expo-notifications links for push and launcher badges. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** expo-notifications adds the push entitlement, which local reminders don't need. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Android's default of 6 MB is too little for a full shared home beside the one that it replaces. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = mod.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...mod, modResults: [...others, { type: 'property', key, value: '64' }] };
  });

/** Expo's template signs even a release with a key that everyone has, and so anyone could sign an update. */
const withOwnKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    const publicKey = "file('debug.keystore')";
    const ownKey = "file(System.getenv('ANDROID_KEYSTORE') ?: 'debug.keystore')";
    const contents = mod.modResults.contents.replace(publicKey, ownKey);
    if (!contents.includes(ownKey))
      throw new Error('Expo’s template no longer names its key in the same way.');
    return { ...mod, modResults: { ...mod.modResults, contents } };
  });

const config: ExpoConfig = {
  name: 'Room Based Chore',
  slug: 'room-based-chore',
  version: '1.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, infoPlist: { RCTAsyncStorageExcludeFromBackup: true } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/silhouette.png',
      backgroundColor: GREEN,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/icon.png', lang: 'en' },
  plugins: [
    ['expo-notifications', { icon: './assets/notification.png', color: GREEN }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: GREEN,
        dark: { backgroundColor: '#1E3A26' },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'en-US', 'de', 'es', 'fr', 'tr'] }],
  ],
};

// Applied before the list above, and the earliest plugin has the last word.
export default withoutPush(withOwnKey(withRoomyStorage(config)));
