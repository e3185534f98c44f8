import { gcm } from '@noble/ciphers/aes.js';
import { BackupError, type ByteSink, type ByteSource } from '@/domain/backup';
import { HEADER_BYTES, MAX_FILE_BYTES, noncePrefixOf } from './header';

const MAX_FRAME_BYTES = 2 ** 20;
const LENGTH_BYTES = 4;

export interface Sealing {
  header: Uint8Array;
  key: Uint8Array;
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The nonce holds a frame's place and whether it is the last, so no frame can be moved, dropped or added. */
function cipherFor({ header, key }: Sealing, index: number, last: boolean) {
  const nonce = new Uint8Array(12);
  nonce.set(noncePrefixOf(header));
  viewOf(nonce).setUint32(7, index);
  nonce[11] = Number(last);
  return gcm(key, nonce, header);
}

/** Holds to the limits of `readFrames`, so that whatever is written can be read. */
export function frameWriter(sink: ByteSink, sealing: Sealing) {
  const encoder = new TextEncoder();
  let index = 0;
  let size = HEADER_BYTES;
  sink.write(sealing.header.slice());

  function write(text: string, last: boolean) {
    const sealed = cipherFor(sealing, index++, last).encrypt(encoder.encode(text));
    const frame = new Uint8Array(LENGTH_BYTES + sealed.length);
    size += frame.length;
    if (sealed.length > MAX_FRAME_BYTES || size > MAX_FILE_BYTES) throw new BackupError('too-large');
    viewOf(frame).setUint32(0, sealed.length);
    frame.set(sealed, LENGTH_BYTES);
    sink.write(frame);
  }

  return { write: (json: string) => write(json, false), finish: () => write('', true) };
}

/** Passes on the JSON of each frame once it is authenticated. It resolves only if the file is whole. */
export async function readFrames(
  source: ByteSource,
  sealing: Sealing,
  onFrame: (content: unknown, fractionRead: number) => Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let offset = HEADER_BYTES;

  async function take(length: number) {
    if (length > MAX_FRAME_BYTES || offset + length > source.size) throw new BackupError('damaged');
    const bytes = await source.read(offset, length);
    offset += length;
    return bytes;
  }

  for (let index = 0; ; index++) {
    const sealed = await take(viewOf(await take(LENGTH_BYTES)).getUint32(0));
    const last = offset === source.size;
    let content: unknown;
    try {
      const text = decoder.decode(cipherFor(sealing, index, last).decrypt(sealed));
      if (last && text === '') return;
      content = JSON.parse(text);
    } catch {
      throw new BackupError('damaged');
    }
    await onFrame(content, offset / source.size);
  }
}
