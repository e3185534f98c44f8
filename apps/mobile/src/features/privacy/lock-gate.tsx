import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSettings } from '@/data/settings';
import { protectScreen } from '@/device/screen-protection';
import { ConcealedContext } from '@/ui/concealed';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { useLock, watchAbsences } from './lock';
import { LockScreen } from './lock-screen';

/** While locked its children stay mounted, with their unsaved entries, but their screens and dialogs are empty. */
export function LockGate({ children }: { children: ReactNode }) {
  const colors = useColors();
  const enabled = useSettings((settings) => settings.lockEnabled);
  const { verified, onShow } = useLock();
  const locked = enabled && !verified;

  useEffect(() => watchAbsences(), []);
  useEffect(() => {
    // Android needs a window for this and may have none in the background, so it is repeated on each return.
    if (onShow) protectScreen(enabled).catch(() => undefined);
  }, [enabled, onShow]);

  return (
    <>
      <View collapsable={false} aria-hidden={locked} style={[layout.fill, locked && styles.hidden]}>
        <ConcealedContext value={locked}>{children}</ConcealedContext>
      </View>
      {locked && <LockScreen />}
      {enabled && !locked && !onShow && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.chrome }]} testID="privacy-cover" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Only `display` takes the tab bar out of a browser's focus order. A phone's stacks must keep their layout.
  hidden: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0, pointerEvents: 'none' },
});
