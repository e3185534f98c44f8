import { getDocumentAsync } from 'expo-document-picker';
import type { ByteSink, PickedFile } from '@/domain/backup';

/** A browser keeps no temporary files. */
export function sweepBackupFiles(): void {}

export async function writeBackupFile<Result>(name: string, fill: (sink: ByteSink) => Promise<Result>) {
  // Blobs, which the browser can move out of memory.
  const parts: Blob[] = [];
  const written = await fill({ write: (bytes) => parts.push(new Blob([bytes])) });

  async function share(): Promise<void> {
    const href = URL.createObjectURL(new Blob(parts, { type: 'application/octet-stream' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  }
  return { written, share };
}

export async function pickBackupFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
  if (!picked?.file) return undefined;
  const { file, uri } = picked;
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
