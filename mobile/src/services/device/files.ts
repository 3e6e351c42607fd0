import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
  /** Removes any copy that picking it made. */
  discard(): void;
}

const TYPE = 'application/json';
/** Where Android's picker starts. From Android 11 it refuses the storage's root and Download. */
const DOCUMENTS = 'content://com.android.externalstorage.documents/document/primary%3ADocuments';

/** Many Android phones have nothing in their share sheet that saves a file. */
async function saveToFolder(name: string, text: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync(DOCUMENTS).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  folder?.createFile(name, TYPE).write(text);
  return folder !== undefined;
}

/** Resolves to true if it went into a folder that the user picked, which gives no sign of its own. */
export async function handOverFile(name: string, text: string): Promise<boolean> {
  if (Platform.OS === 'android') return saveToFolder(name, text);
  // The file stays until the next, since the app chosen in the share sheet may read it later.
  const folder = new Directory(Paths.cache, 'backup');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: TYPE, UTI: 'public.json' });
  return false;
}

/** Of any type, since a mail app may have renamed it. Null if the user chose none. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android would copy even a video on its main thread, and can read the original. iOS always gives a copy.
  const isCopy = Platform.OS !== 'android';
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: isCopy })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { size: asset.size ?? file.size, text: () => file.text(), discard: () => isCopy && file.delete() };
}
