import { AppState } from 'react-native';

/** iOS withholds the keychain and protected files while the phone is locked, and no prompt can show then. */
export function whenActive(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      listener.remove();
      resolve();
    });
  });
}
