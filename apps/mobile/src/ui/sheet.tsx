import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { ConcealedContext } from './concealed';
import { layout } from './layout';
import { Text } from './text';
import { RADIUS, themedStyles } from './theme';

const MARGIN = 24;
const MAX_WIDTH = 480;

interface Props {
  title: string;
  onClose: () => void;
  /** Sits at the top of the screen, clear of the keyboard. */
  hasFields?: boolean;
  children: ReactNode;
}

/** A dialog, open for as long as it is rendered. Not a native modal, which would sit above the lock. */
export function Sheet({ title, onClose, hasFields, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  if (use(ConcealedContext)) return null;

  // In points: on iOS Paper's surface is two views, and a percentage would be of the outer one's content.
  const size = {
    width: Math.min(MAX_WIDTH, window.width - MARGIN),
    maxHeight: window.height - insets.top - Math.max(insets.bottom, keyboardHeight) - 2 * MARGIN,
  };
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={hasFields && styles.atTop}
        contentContainerStyle={styles.sheet}
      >
        <View role="dialog" aria-modal aria-label={title} style={size}>
          <View style={styles.header}>
            <Text variant="title" role="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="sheet-close" />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"

            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = themedStyles((colors) => ({
  atTop: { justifyContent: 'flex-start', paddingTop: MARGIN },
  sheet: {
    backgroundColor: colors.ground,
    borderRadius: RADIUS.card,
    alignSelf: 'center',
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, paddingTop: 6 },
  content: { padding: 16, paddingTop: 6, gap: 10 },
}));
