import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ByteSink, PickedFile } from '@/domain/backup';

const EXPORTS = 'backups';
/** Where the document picker leaves its copies. */
const PICKED = 'DocumentPicker';

/** A failure is left to the next sweep: these files are encrypted, and in a cache that the system also clears. */
function discard(item: File | Directory) {
  try {
    if (item.exists) item.delete();
  } catch {}
}

export function sweepBackupFiles(): void {
  for (const name of [EXPORTS, PICKED]) discard(new Directory(Paths.cache, name));
}

async function share(file: File): Promise<void> {
  // On Android the receiving app may read the file later, so it stays until the next export or launch.
  if (Platform.OS === 'android') await shareAsync(file.uri, { mimeType: 'application/octet-stream' });
  else await shareAsync(file.uri).finally(() => discard(file));
}

/** Only a finished file can be shared. If `fill` fails, no file is left. */
export async function writeBackupFile<Result>(name: string, fill: (sink: ByteSink) => Promise<Result>) {
  discard(new Directory(Paths.cache, EXPORTS));
  const file = new File(Paths.cache, EXPORTS, name);
  try {
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    const written = await fill({ write: (bytes) => handle.writeBytes(bytes) }).finally(() => handle.close());
    return { written, share: () => share(file) };
  } catch (error) {
    discard(file);
    throw error;
  }
}

/** Offers any type of file, since iOS hides those whose extension it does not know. */
export async function pickBackupFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  if (!picked) return undefined;
  const copy = new File(picked.uri);
  return {
    name: picked.name,
    size: copy.size,
    async read(offset, length) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release: () => discard(copy),
  };
}
