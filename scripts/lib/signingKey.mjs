import { existsSync, mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { run } from './shell.mjs';

// The alias and passwords are those that Expo's Gradle file expects. The file itself is the secret.
const KEY_OPTIONS =
  '-genkeypair -keyalg RSA -keysize 3072 -validity 20000 -dname CN=chores -alias androiddebugkey -storepass android -keypass android';

/** The path of the user's own Android key, which is made once. It is outside the clone, since every update needs it. */
export function ensureSigningKey() {
  const javaHome = process.env.JAVA_HOME;
  const path = resolve(
    process.env.ANDROID_KEYSTORE || join(homedir(), '.room-based-chore', 'android.keystore'),
  );
  if (!existsSync(path)) {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    run(javaHome ? join(javaHome, 'bin', 'keytool') : 'keytool', [
      ...KEY_OPTIONS.split(' '),
      '-keystore',
      path,
    ]);
  }
  return path;
}
