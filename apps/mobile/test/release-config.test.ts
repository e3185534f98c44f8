import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { AndroidConfig, XML } from 'expo/config-plugins.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

// Inside the repository, so that the copy finds the same packages.
const COPY = '.cache/release-config';
const { resolve } = createRequire(import.meta.url);
const textOf = (path) => readFileSync(`${COPY}/${path}`, 'utf8').replace(/>\s+</g, '><');
const manifestOf = (variant) =>
  AndroidConfig.Manifest.readAndroidManifestAsync(`${COPY}/android/app/src/${variant}/AndroidManifest.xml`);

function run(script, args, cwd) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync(process.execPath, [resolve(script), ...args], { cwd, env, stdio: 'pipe' }).toString();
}

const linkedModules = (platform) =>
  JSON.parse(run('expo/bin/autolinking', ['resolve', '--platform', platform, '--json'], 'apps/mobile'))
    .modules;

const removeCopy = () => rmSync(COPY, { recursive: true, force: true });

beforeAll(() => {
  removeCopy();
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets', 'src/i18n/locales/en']) {
    cpSync(`apps/mobile/${path}`, `${COPY}/${path}`, { recursive: true });
  }
  mkdirSync(`${COPY}/src/i18n/locales/zh`);
  writeFileSync(
    `${COPY}/src/i18n/locales/zh/privacy.json`,
    JSON.stringify({ faceIdPermission: '"面容 ID"' }),
  );
  run('expo/bin/cli', ['prebuild', '--no-install', '--template', resolve('expo/template.tgz')], COPY);
}, 300_000);
afterAll(removeCopy);

describe('the generated iOS release', () => {
  const APP = 'ios/GiClinicalCalculator';

  test('has complete file protection as its only entitlement, so no push', () => {
    expect(textOf(`${APP}/GiClinicalCalculator.entitlements`)).toContain(
      '<dict><key>com.apple.developer.default-data-protection</key><string>NSFileProtectionComplete</string></dict>',
    );
  });

  test('asks only for Face ID, in each translated language', () => {
    expect(textOf(`${APP}/Info.plist`).match(/NS\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
    expect(textOf(`${APP}/Info.plist`)).toContain('Face ID unlocks your patient records.');
    expect(textOf(`${APP}/Supporting/zh-Hans.lproj/InfoPlist.strings`)).toBe(
      String.raw`NSFaceIDUsageDescription = "\"面容 ID\"";`,
    );
  });

  test('shares no files and does nothing in the background', () => {
    expect(textOf(`${APP}/Info.plist`)).not.toMatch(
      /UIFileSharingEnabled|DocumentsInPlace|UIBackgroundModes/,
    );
  });

  test('has the cipher and the protection module', () => {
    expect(JSON.parse(textOf('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
    expect(JSON.stringify(linkedModules('apple'))).toContain('StoreProtectionModule');
  });
});

describe('the generated Android release', () => {
  const permissionsOf = ({ manifest }, removed) =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']);

  test('has the cipher', () => {
    expect(textOf('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  });

  test('is left out of cloud backups and device transfers', async () => {
    expect(AndroidConfig.Manifest.getMainApplication(await manifestOf('main')).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = await XML.readXMLAsync({
      path: `${COPY}/android/app/src/main/res/xml/data_extraction_rules.xml`,
    });
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules['data-extraction-rules']).toEqual({
      'cloud-backup': [{ exclude }],
      'device-transfer': [{ exclude }],
    });
  });

  test('has no INTERNET permission, and does not start Firebase', async () => {
    const main = await manifestOf('main');
    expect(permissionsOf(main, true)).toContain('android.permission.INTERNET');
    expect(permissionsOf(await manifestOf('release'), true)).toEqual(['android.permission.INTERNET']);
    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(main, 'firebase_messaging_auto_init_enabled'),
    ).toBe('false');
  });

  test('keeps only the permissions that it needs, of its own and of the Expo modules', async () => {
    const main = await manifestOf('main');
    const asked = new Set(permissionsOf(main, false));
    for (const { sourceDir } of linkedModules('android').flatMap(({ projects = [] }) => projects)) {
      const path = `${sourceDir}/src/main/AndroidManifest.xml`;
      const library = await XML.readXMLAsync({ path, fallback: '<manifest></manifest>' });
      for (const permission of permissionsOf(library, false)) asked.add(permission);
    }
    for (const permission of permissionsOf(main, true)) asked.delete(permission);
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });
});
