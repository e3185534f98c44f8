import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

interface StoreProtection {
  protect(directoryUri: string): Promise<boolean>;
}

/** Whether the directory is now out of device backups. On Android the manifest sees to that for the whole app. */
export async function protectDirectory(uri: string): Promise<boolean> {
  if (Platform.OS !== 'ios') return true;
  return (await requireOptionalNativeModule<StoreProtection>('StoreProtection')?.protect(uri)) ?? false;
}
