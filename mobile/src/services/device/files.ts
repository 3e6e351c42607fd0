import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
  /** Removes any copy that picking it made. */
  discard(): void;
}

/** Through the share sheet. The file stays until the next, since the chosen app may read it later. */
export async function handOverFile(name: string, text: string): Promise<void> {
  const folder = new Directory(Paths.cache, 'backup');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Of any type, since a mail app may have renamed it. Null if the user chose none. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { size: file.size, text: () => file.text(), discard: () => file.delete() };
}
