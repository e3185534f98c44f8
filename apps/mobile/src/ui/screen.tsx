import { router } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { ConcealedContext } from './concealed';
import type { IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { themedStyles, useColors } from './theme';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  testID?: string;
}

interface Props {
  title: string;
  /** A tab's first screen, or one outside the tabs: it has no back button. */
  root?: boolean;
  actions?: HeaderAction[];
  /** Stays under the header while the content scrolls. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Goes back, or home from a screen that a link opened with nothing beneath it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({ title, root, actions, pinned, footer, scrolls = true, scrollRef, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  if (use(ConcealedContext)) return null;

  return (
    <View style={[styles.screen, tabBarHeight === undefined && { paddingBottom: insets.bottom }]}>
      <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
        {!root && (
          <IconButton
            icon="back"
            label={t('common.back')}
            onPress={goBack}
            color={colors.onChrome}
            testID="back"
          />
        )}
        <Text
          variant="title"
          role="heading"
          color={colors.onChrome}
          style={[styles.title, root && styles.rootTitle]}
        >
          {title}
        </Text>
        {actions?.map((action) => (
          <IconButton key={action.icon} {...action} color={colors.onChrome} />
        ))}
      </View>
      {pinned}
      {scrolls ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          // Room for the footer, and for an error under the focused field.
          bottomOffset={footerHeight + 56}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          style={layout.fill}
          tabIndex={0}
          testID="screen-content"
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }} style={styles.footer}>
          {/* It scrolls only where very large text would otherwise push it off the screen. */}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.footerContent}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.chrome, padding: 4 },
  title: { flex: 1, paddingVertical: 10, paddingHorizontal: 4 },
  rootTitle: { paddingLeft: 12 },
  content: { padding: 14, paddingBottom: 24, gap: 10 },
  footer: { maxHeight: '40%', backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  footerContent: { paddingHorizontal: 14, paddingVertical: 8, gap: 8 },
}));
