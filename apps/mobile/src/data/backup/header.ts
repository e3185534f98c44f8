import { scryptAsync } from '@noble/hashes/scrypt.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { BackupError, normalisePassphrase, type ByteSource, type OnProgress } from '@/domain/backup';
import { SLICE_MS } from './pace';

export const MAX_FILE_BYTES = 2 ** 30;
export const HEADER_BYTES = 35;
/** The salt, then the nonce prefix. */
export const RANDOM_BYTES = 23;

const MAGIC = utf8ToBytes('GICCBKUP');
const FORMAT_VERSION = 1;
const AT = { version: 8, cost: 9, salt: 12, noncePrefix: 28 };
const MAX_KEY_MEMORY = 160 * 2 ** 20;

export interface KeyCost {
  logN: number;
  r: number;
  p: number;
}

/** One of OWASP's equivalent minimum settings for scrypt. */
export const KEY_COST: KeyCost = { logN: 15, r: 8, p: 3 };

export function createHeader({ logN, r, p }: KeyCost, random: Uint8Array): Uint8Array<ArrayBuffer> {
  if (random.length !== RANDOM_BYTES) throw new Error('The salt and the nonce prefix are incomplete');
  return Uint8Array.of(...MAGIC, FORMAT_VERSION, logN, r, p, ...random);
}

function costOf(header: Uint8Array): KeyCost {
  const [logN = 0, r = 0, p = 0] = header.subarray(AT.cost, AT.salt);
  return { logN, r, p };
}

export const noncePrefixOf = (header: Uint8Array) => header.subarray(AT.noncePrefix, HEADER_BYTES);

/** Refuses all that can be refused without the passphrase. */
export async function readHeader(source: ByteSource): Promise<Uint8Array> {
  const header = await source.read(0, HEADER_BYTES);
  if (MAGIC.some((byte, index) => header[index] !== byte)) throw new BackupError('not-a-backup');
  const version = header[AT.version] ?? 0;
  if (version > FORMAT_VERSION) throw new BackupError('newer-version');
  if (source.size > MAX_FILE_BYTES) throw new BackupError('too-large');
  const { logN, r, p } = costOf(header);
  if (source.size <= HEADER_BYTES || version < 1 || logN < 1 || r !== 8 || p < 1) {
    throw new BackupError('damaged');
  }
  if (logN > 17 || p > 10 || 2 ** logN * p > 2 ** 18) throw new BackupError('too-costly');
  return header;
}

export function deriveKey(passphrase: string, header: Uint8Array, onProgress: OnProgress) {
  const { logN, r, p } = costOf(header);
  return scryptAsync(normalisePassphrase(passphrase), header.subarray(AT.salt, AT.noncePrefix), {
    N: 2 ** logN,
    r,
    p,
    dkLen: 32,
    maxmem: MAX_KEY_MEMORY,
    asyncTick: SLICE_MS,
    onProgress: (fraction) => onProgress('key', fraction),
  });
}
