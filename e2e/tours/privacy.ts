import { byId, fill, openApp, tap } from '../support/app';
import { addPatient } from '../support/patients';
import {
  addAuthenticator,
  beAway,
  chooseFile,
  damageStore,
  enterPassphrase,
  exportFile,
  turnLockOn,
} from '../support/privacy';

/** Keeps a key derivation waiting at its first pause, until `resumeKey` is called. */
function holdKey() {
  const { now } = Date;
  const held = new Promise((resolve) => (window.resumeKey = resolve));
  let skipped = 0;
  // It pauses by the clock, so a fast machine gets a faster clock.
  Date.now = () => now() + skipped++;
  scheduler.yield = () => {
    Date.now = now;
    return held;
  };
}

export async function tour(page, { language, stop }) {
  await openApp(page, { language });
  await addPatient(page);

  await tap(page, 'tab-settings');
  await tap(page, 'open-export');
  await fill(page, 'export-passphrase', 'short');
  await tap(page, 'export-create');
  await stop('export');
  const file = await exportFile(page);
  await stop('exported');
  await tap(page, 'export-done');

  await tap(page, 'open-import');
  await byId(page, 'import-choose').waitFor();
  await stop('import');
  await chooseFile(page, file);
  await page.evaluate(holdKey);
  await enterPassphrase(page, 'not the passphrase');
  await byId(page, 'backup-cancel').waitFor();
  await stop('progress');
  await page.evaluate(() => window.resumeKey());
  await byId(page, 'backup-problem').waitFor();
  await stop('wrong-passphrase');
  await enterPassphrase(page);
  await byId(page, 'import-replace').waitFor();
  await stop('preview');
  await tap(page, 'import-replace');
  await stop('replace');
  await tap(page, 'confirm-no');

  await damageStore(page);
  await stop('recovery');
  await tap(page, 'recovery-erase');
  await stop('erase');
  await tap(page, 'confirm-yes');

  const setOwnerPresent = await addAuthenticator(page);
  await turnLockOn(page);
  await stop('settings');
  await setOwnerPresent(false);
  await beAway(page, 120_000);
  await byId(page, 'lock-screen').waitFor();
  await stop('locked');
}
