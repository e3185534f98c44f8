import { z } from 'zod/mini';

/** A file that is read in parts. A read past its end returns fewer bytes. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ByteSource {
  name: string;
  /** Removes the app's temporary copy. */
  release(): void;
}

export interface ByteSink {
  write(bytes: Uint8Array<ArrayBuffer>): void;
}

/** `damaged` includes a wrong passphrase, since the cipher cannot tell the two apart. */
export type BackupProblem = 'not-a-backup' | 'newer-version' | 'too-large' | 'too-costly' | 'damaged';

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup was refused: ${problem}`);
  }
}

export type BackupPhase = 'key' | 'export' | 'check' | 'replace';

/** Told how far a phase has come, from 0 to 1. Throwing from it cancels the work and changes nothing. */
export type OnProgress = (phase: BackupPhase, fraction: number) => void;

/** Part of the file format: two keyboards must give one key. Spaces at either end count. */
export const normalisePassphrase = (passphrase: string) => passphrase.normalize('NFKC');

const PASSPHRASE_MIN_LENGTH = 10;

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string()
      .check(z.refine((text) => [...text.normalize()].length >= PASSPHRASE_MIN_LENGTH, 'passphrase-short')),
    repeated: z.string(),
  })
  .check(
    z.refine(
      ({ passphrase, repeated }) => normalisePassphrase(passphrase) === normalisePassphrase(repeated),
      {
        path: ['repeated'],
        error: 'passphrase-differs',
      },
    ),
  );
