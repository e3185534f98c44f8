import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version;

/** The licence texts that `app.config.ts` reads from the installed packages. */
export const LICENCES: { fonts?: string; icons?: string } = Constants.expoConfig?.extra?.licences ?? {};
