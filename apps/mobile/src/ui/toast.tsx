import { use, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { ConcealedContext } from './concealed';
import { Text } from './text';
import { RADIUS, themedStyles, useColors } from './theme';

const SHOWN_MS = 4000;
/** Clears the tab bar and a screen's footer. */
const RAISED_BY = 136;

const useToast = create<{ shown?: { text: string } }>(() => ({}));

export function toast(text: string): void {
  // The keyboard would cover it.
  Keyboard.dismiss();
  useToast.setState({ shown: { text } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** It never takes a tap. */
export function ToastHost() {
  const { shown } = useToast();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const concealed = use(ConcealedContext);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown || concealed) return null;
  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(120)}
        style={[styles.place, { bottom: insets.bottom + RAISED_BY }]}
      >
        <View role="status" style={styles.toast} testID="toast">
          <Text color={colors.ground}>{shown.text}</Text>
        </View>
      </Animated.View>
    </Portal>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: 14, right: 14, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    backgroundColor: colors.text,
    borderRadius: RADIUS.control,
    paddingHorizontal: 14,
    paddingVertical: 10,
    maxWidth: '100%',
  },
}));
