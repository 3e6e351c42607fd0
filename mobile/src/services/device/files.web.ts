import type { PickedFile } from './files';

const TIME_TO_DOWNLOAD_MS = 60_000;

export async function handOverFile(name: string, text: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_DOWNLOAD_MS);
  return false;
}

/** Unlike `File.text`, a reader follows a byte order mark. */
const textOf = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });

export function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  return new Promise<PickedFile | null>((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files ?? [];
      resolve(file ? { size: file.size, text: () => textOf(file), discard() {} } : null);
    };
    // Safari tells only an input that is on the page of the choice.
    document.body.appendChild(input).click();
  }).finally(() => input.remove());
}
