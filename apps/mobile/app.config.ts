import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.giclinicalcalculator';
const BRAND_GREEN = '#1F5E4A';

const config: ExpoConfig = {
  name: 'Gi Clinical Calculator',
  slug: 'gi-clinical-calculator',
  scheme: 'giclinical',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: { 'com.apple.developer.default-data-protection': 'NSFileProtectionComplete' },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_GREEN },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_GREEN }],
  ],
};

export default config;
