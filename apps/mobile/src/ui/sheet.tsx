import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { IconButton } from './button';
import { ConcealedContext } from './concealed';
import { layout } from './layout';
import { Text } from './text';
import { RADIUS, themedStyles } from './theme';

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
  if (use(ConcealedContext)) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={hasFields && styles.atTop}
        contentContainerStyle={styles.sheet}
      >
        <View role="dialog" aria-modal aria-label={title} style={layout.shrink}>
          <View style={styles.header}>
            <Text variant="title" role="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="sheet-close" />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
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
  atTop: { justifyContent: 'flex-start', paddingTop: 24 },
  sheet: {
    backgroundColor: colors.ground,
    borderRadius: RADIUS.card,
    alignSelf: 'center',
    width: '92%',
    maxWidth: 480,
    maxHeight: '88%',
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, paddingTop: 6 },
  content: { padding: 16, paddingTop: 6, gap: 10 },
}));
