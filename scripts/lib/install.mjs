import { npm } from './shell.mjs';
import { stamp } from './stamp.mjs';

export const installStamp = () => stamp('node_modules/.installed-from', ['package-lock.json']);

export function ensureInstalled() {
  if (installStamp().isFresh) return;
  console.log('Installing packages. The first time takes a few minutes.');
  npm(['ci', '--include=dev', '--no-audit', '--no-fund']);
  installStamp().save();
}
