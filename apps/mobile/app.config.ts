import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.giclinicalcalculator';
const BRAND_GREEN = '#1F5E4A';
const LOCALES = join(__dirname, 'src/i18n/locales');
const isRelease = process.env.NODE_ENV === 'production';

/** What the app template and the libraries ask for, and the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.ACCESS_WIFI_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from ShortcutBadger in expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const privacyTexts = (language: string) => join(LOCALES, language, 'privacy.json');
const faceIdText = (language: string): string =>
  JSON.parse(readFileSync(privacyTexts(language), 'utf8')).faceIdPermission;

const locales = Object.fromEntries(
  readdirSync(LOCALES)
    .filter((language) => existsSync(privacyTexts(language)))
    .map((language) => [
      language === 'zh' ? 'zh-Hans' : language,
      // Expo writes the text between quotation marks without escaping it.
      { ios: { NSFaceIDUsageDescription: JSON.stringify(faceIdText(language)).slice(1, -1) } },
    ]),
);

const installedText = (path: string) => readFileSync(join(__dirname, '../../node_modules', path), 'utf8');

const config: ExpoConfig = {
  name: 'Gi Clinical Calculator',
  slug: 'gi-clinical-calculator',
  scheme: 'giclinical',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: { 'com.apple.developer.default-data-protection': 'NSFileProtectionComplete' },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      ...(isRelease && { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } }),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_GREEN },
    allowBackup: false,
    // In development the app loads its code over the network.
    blockedPermissions: [...(isRelease ? ['android.permission.INTERNET'] : []), ...UNUSED_PERMISSIONS],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: {
    // Both faces of IBM Plex have the same licence.
    licences: {
      fonts: installedText('@expo-google-fonts/ibm-plex-sans/LICENSE_FONT'),
      icons: installedText('lucide-react-native/LICENSE'),
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: faceIdText('en') }],
    './plugins/with-on-device-only',
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND_GREEN }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_GREEN }],
  ],
};

export default config;
