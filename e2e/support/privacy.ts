import { readFileSync } from 'node:fs';
import { byId, fill, tap } from './app';
import { expect } from './test';

export const PASSPHRASE = 'correct horse battery';

/** Gives the page a platform authenticator. Returns the function that says whether the owner is at the device. */
export async function addAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  return (isUserVerified) => session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
}

export async function turnLockOn(page) {
  await tap(page, 'tab-settings');
  await tap(page, 'lock-true');
  await byId(page, 'lock-true').and(page.locator('[aria-checked=true]')).waitFor();
}

/** Hides the page, moves its wall clock on, and shows it again. */
export function beAway(page, ms) {
  return page.evaluate((away) => {
    function become(value) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
    become('hidden');
    const { now } = Date;
    Date.now = () => now() + away;
    become('visible');
  }, ms);
}

/** From the export screen. Returns the downloaded file. */
export async function exportFile(page) {
  await fill(page, 'export-passphrase', PASSPHRASE);
  await fill(page, 'export-repeated', PASSPHRASE);
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'export-create')]);
  await byId(page, 'export-done').waitFor();
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

export async function chooseFile(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'import-choose')]);
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

export async function enterPassphrase(page, passphrase = PASSPHRASE) {
  await fill(page, 'import-passphrase', passphrase);
  await tap(page, 'import-check');
}

export async function confirmReplace(page) {
  await tap(page, 'import-replace');
  await tap(page, 'confirm-yes');
  await byId(page, 'add-patient').waitFor();
}

/** Closes the app, overwrites the start of its database, and opens it again. */
export async function damageStore(page) {
  await page.goto('/metadata.json');
  const overwrite = async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    // SQLite's bytes follow a header of the library's own.
    const position = 4096;
    for await (const handle of folder.values()) {
      if ((await handle.getFile()).size <= position) continue;
      const writer = await handle.createWritable({ keepExistingData: true });
      await writer.write({ type: 'write', position, data: 'Not a database'.repeat(10) });
      await writer.close();
    }
  };
  // The closed app's worker holds the files for a moment longer.
  await expect(() => page.evaluate(overwrite)).toPass();
  await page.goto('/');
  await byId(page, 'recovery-erase').waitFor();
}
