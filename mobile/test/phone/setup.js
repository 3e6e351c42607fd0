import { resetSystem } from './system';

const mockNative = (name) => ({ __esModule: true, default: require('./system').nativeModules[name] });

// Only the native side of expo-notifications is replaced, so its own JavaScript checks our calls.
jest.mock('expo-notifications/build/NotificationScheduler', () => mockNative('scheduler'));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => mockNative('permissions'));
jest.mock('expo-notifications/build/NotificationChannelManager', () => mockNative('channels'));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => mockNative('emitter'));
jest.mock('expo-notifications/build/NotificationPresenterModule', () => mockNative('presenter'));
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => mockNative('handler'));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => require('./system').system.backgroundTasks.add(name),
  unregisterTaskAsync: async (name) => require('./system').system.backgroundTasks.delete(name),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [require('./system').system],
  getLocales: () => require('./system').system.locales,
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(async () => {}),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const mockDialog = () => ({ __esModule: true, default: { open: jest.fn() } });
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () =>
  mockDialog(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () =>
  mockDialog(),
);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Jest lays nothing out, so the list is told the sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(64),
  };
});

// React Native's views have this, and its mock of them does not.
require('react-native').View.prototype.getBoundingClientRect = () => ({ left: 0, top: 0 });

beforeEach(async () => {
  resetSystem();
  jest.clearAllMocks();
  require('react-native').AppState.currentState = 'active';
  require('react-native').AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 10) });
  await require('@react-native-async-storage/async-storage').clear();
  require('../../src/services/device/spareFile').spareFile?.remove();
});
