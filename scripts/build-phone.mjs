// Builds the app and puts it on a connected phone. It needs Android Studio or Xcode.
import { ensureInstalled } from './lib/install.mjs';
import { EXPO, EXPO_ENV, inRoot, node } from './lib/shell.mjs';
import { ensureSigningKey } from './lib/signingKey.mjs';

const RELEASE = { android: ['--variant', 'release'], ios: ['--configuration', 'Release'] };

const [platform] = process.argv.slice(2);
const address = process.env.EXPO_PUBLIC_API_URL?.trim();

function refuse(reason) {
  console.error(reason);
  process.exit(1);
}

if (!Object.hasOwn(RELEASE, platform)) refuse('Name the platform: npm run build:phone android, or ios.');
if (address && !/^https:\/\//i.test(address)) refuse('EXPO_PUBLIC_API_URL must start with https://.');

ensureInstalled();
// With CI set, Expo keeps Metro's cache, and the last build's address with it.
const options = {
  cwd: inRoot('mobile'),
  env: {
    CI: undefined,
    EXPO_NO_TELEMETRY: EXPO_ENV.EXPO_NO_TELEMETRY,
    ANDROID_KEYSTORE: platform === 'android' ? ensureSigningKey() : undefined,
  },
};
// Expo reuses a native project, and Gradle a bundle, whatever APP_ID and the address have become since.
node([EXPO, 'prebuild', '--clean', '--platform', platform], options);
node([EXPO, `run:${platform}`, ...RELEASE[platform], '--device', '--no-bundler'], options);
