import { createCipheriv, createDecipheriv, randomBytes, scryptSync } from 'node:crypto';
import { exportBackup } from '@/data/backup/export';
import { checkBackup } from '@/data/backup/import';

export const PASSPHRASE = 'correct horse battery';
const CHEAP_KEY = { logN: 2, r: 8, p: 1 };
export const ignoreProgress = () => undefined;

export const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

export async function exportBytes(store, options = {}) {
  const parts = [];
  await exportBackup(store, {
    passphrase: PASSPHRASE,
    sink: { write: (bytes) => parts.push(bytes) },
    randomBytes: async (count) => randomBytes(count),
    onProgress: ignoreProgress,
    cost: CHEAP_KEY,
    ...options,
  });
  return Buffer.concat(parts);
}

export async function importBytes(
  store,
  bytes,
  { passphrase = PASSPHRASE, onProgress = ignoreProgress } = {},
) {
  const backup = await checkBackup(sourceOf(bytes), passphrase, onProgress);
  await backup.replace(store, onProgress);
  return backup;
}

/** Every row of every table that the database has, whatever the backup knows of. */
export async function contentsOf(connection) {
  const contents = {};
  for (const [table] of await connection.query("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    contents[table] = await connection.query(`SELECT * FROM ${table} ORDER BY rowid`);
  }
  return contents;
}

// What follows is written from docs/backup-format.md, with node:crypto and none of the app's code.

/** The header, and each frame with its length. */
export function splitFile(file) {
  const frames = [];
  for (let offset = 35; offset < file.length; offset += frames.at(-1).length) {
    frames.push(file.subarray(offset, offset + 4 + file.readUInt32BE(offset)));
  }
  return { header: file.subarray(0, 35), frames };
}

function keyOf(header, passphrase) {
  const cost = { N: 2 ** header[9], r: header[10], p: header[11], maxmem: 160 * 2 ** 20 };
  return scryptSync(passphrase.normalize('NFKC'), header.subarray(12, 28), 32, cost);
}

function nonceOf(header, index, frameCount) {
  const nonce = Buffer.concat([header.subarray(28, 35)], 12);
  nonce.writeUInt32BE(index, 7);
  nonce[11] = index === frameCount - 1 ? 1 : 0;
  return nonce;
}

/** The JSON of each frame but the last, which is empty. */
export function decryptFile(file, passphrase = PASSPHRASE) {
  const { header, frames } = splitFile(file);
  const key = keyOf(header, passphrase);
  const texts = frames.map((frame, index) => {
    const decipher = createDecipheriv('aes-256-gcm', key, nonceOf(header, index, frames.length));
    decipher.setAAD(header).setAuthTag(frame.subarray(-16));
    return Buffer.concat([decipher.update(frame.subarray(4, -16)), decipher.final()]).toString();
  });
  return texts.slice(0, -1).map((text) => JSON.parse(text));
}

/** A properly sealed file whose frames' JSON has been changed by `edit`. */
export function editFile(file, edit) {
  const { header } = splitFile(file);
  const key = keyOf(header, PASSPHRASE);
  const contents = decryptFile(file);
  edit(contents);
  const texts = [...contents.map((content) => JSON.stringify(content)), ''];
  const frames = texts.map((text, index) => {
    const cipher = createCipheriv('aes-256-gcm', key, nonceOf(header, index, texts.length)).setAAD(header);
    const frame = Buffer.concat([Buffer.alloc(4), cipher.update(text), cipher.final(), cipher.getAuthTag()]);
    frame.writeUInt32BE(frame.length - 4);
    return frame;
  });
  return Buffer.concat([header, ...frames]);
}
