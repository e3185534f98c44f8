import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { unlock } from './lock';

/** Prompts once by itself. After that only the button does, so a cancelled prompt stays cancelled. */
export function LockScreen() {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    void unlock().then((opened) => setFailed(!opened));
    if (Platform.OS !== 'android') return;
    // Back would otherwise close the screens that wait behind the lock.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => listener.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill} testID="lock-screen">
      <Screen
        root
        title={t('common.appName')}
        footer={
          <Button
            label={t(failed ? 'common.retry' : 'privacy.lock.unlock')}
            onPress={unlock}
            testID="unlock"
          />
        }
      >
        <EmptyState
          icon="lock"
          title={t('privacy.lock.locked')}
          detail={t(failed ? 'privacy.lock.failed' : 'privacy.lock.how')}
        />
      </Screen>
    </View>
  );
}
