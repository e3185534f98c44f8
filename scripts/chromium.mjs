import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => [join(folder, 'chromium'), join(folder, 'google-chrome')]);
  return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );
}

/** The path of a Chromium, installed first if there is none. Throws if that fails: browser tests never skip. */
export function ensureChromium() {
  if (!findChromium()) {
    const canUseApt = process.getuid?.() === 0 && existsSync('/etc/debian_version');
    const install = canUseApt
      ? '(apt-get update && apt-get install -y chromium) || npx playwright install --with-deps chromium'
      : 'npx playwright install chromium';
    execSync(install, { stdio: 'inherit' });
  }
  const path = findChromium();
  if (!path) throw new Error('No Chromium was found. Install one, or set CHROMIUM_PATH.');
  return path;
}

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
];
