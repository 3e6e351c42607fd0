import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGE_CODES } from '../../src/locales/languageList';

const mobile = join(__dirname, '../..');
let config, android, ios;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(
    execFileSync(process.execPath, args, {
      cwd: mobile,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }),
  );
  ({ android, ios } = config._internal.modResults);
});

test('the app has its own name and pictures', () => {
  const options = (name) => config.plugins.find(([plugin]) => plugin === name)[1];
  const pictures = [
    config.icon,
    config.android.adaptiveIcon.foregroundImage,
    options('expo-splash-screen').image,
    options('expo-notifications').icon,
  ];
  expect(ios.infoPlist.CFBundleDisplayName).toBe('Room Based Chore');
  expect(pictures.filter((path) => existsSync(join(mobile, path)))).toHaveLength(4);
});

test('Android asks only for what is used, including the restart permission that re-arms the reminder', () => {
  const granted = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(granted.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ]);
});

test('nothing goes to a cloud backup', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('iOS has no push entitlement, asks for nothing private, and may run the background task', () => {
  expect(ios.entitlements).toEqual({});
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('remote-notification');
});

test('Android storage has room for the largest shared home', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
});

describe('building for a phone', () => {
  const build = (platform, env) =>
    spawnSync(
      process.execPath,
      ['-r', './test/support/recordCommands.cjs', '../scripts/build-phone.mjs', platform],
      {
        cwd: mobile,
        env: { ...process.env, ANDROID_KEYSTORE: join(tmpdir(), 'never-made.keystore'), ...env },
        encoding: 'utf8',
      },
    );

  test.each([
    ['android', '--variant release'],
    ['ios', '--configuration Release'],
  ])('%s starts from a clean native project', (platform, release) => {
    expect(build(platform).stdout.trim().split('\n').slice(-2)).toEqual([
      `prebuild --clean --platform ${platform}`,
      `run:${platform} ${release} --device --no-bundler`,
    ]);
  });

  test('Android’s key is made once, and only for Android', () => {
    const makesKey = (...args) => build(...args).stdout.includes('-keystore');
    expect([
      makesKey('android'),
      makesKey('android', { ANDROID_KEYSTORE: __filename }),
      makesKey('ios'),
    ]).toEqual([true, false, false]);
  });

  test('CI is not passed on, since Expo would then keep the last build’s address', () => {
    expect(build('android', { CI: 'true' })).toMatchObject({
      status: 0,
      stdout: expect.not.stringContaining('CI='),
    });
  });

  test('an address that a release build could not call is refused first', () => {
    expect(build('ios', { EXPO_PUBLIC_API_URL: 'http://chores.example' })).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('https://'),
    });
  });
});

test('the system offers each language for the app alone', () => {
  expect([...ios.infoPlist.CFBundleLocalizations].sort()).toEqual([...LANGUAGE_CODES].sort());
  expect(android.manifest.manifest.application[0].$).toHaveProperty('android:localeConfig');
});
