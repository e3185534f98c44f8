import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small JSON values in unencrypted storage: never patient data. */
export const preferences = {
  async read(key: string): Promise<unknown> {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  },
  write(key: string, value: unknown): Promise<void> {
    return AsyncStorage.setItem(key, JSON.stringify(value));
  },
};
