import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { SpareFile } from '../backup/spareCopy';

const spare = () => new File(Paths.document, 'spare.json');
const draft = () => new File(Paths.document, 'spare.draft');

const inAppFolder: SpareFile = {
  read: async () => (spare().exists ? spare().text() : null),
  write(text) {
    // Moved into place once whole, since the app may be stopped at any moment after it is left.
    const written = draft();
    written.write(text);
    written.moveSync(spare(), { overwrite: true });
  },
  remove: () => [spare(), draft()].forEach((file) => file.exists && file.delete()),
};

/** Android's AsyncStorage deletes its database if it fails to open it. iOS's doesn't, and would send the file to iCloud. */
export const spareFile = Platform.OS === 'android' ? inAppFolder : null;
