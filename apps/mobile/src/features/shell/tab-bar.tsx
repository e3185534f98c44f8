import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADIUS, themedStyles, TOUCH_TARGET, useColors } from '@/ui/theme';

export const TABS = [
  { name: 'patients', icon: 'patients' },
  { name: 'calculators', icon: 'calculator' },
  { name: 'surveillance', icon: 'surveillance' },
  { name: 'protocols', icon: 'protocol' },
  { name: 'settings', icon: 'settings' },
] as const;

/** Each tab is as wide as its label needs, which equal fifths cannot manage in German on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {TABS.map(({ name, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === `(${name})`);
        if (!route) return null;
        const selected = state.routes[state.index] === route;
        const color = selected ? colors.onChrome : colors.onChromeMuted;
        const open = () => {
          // On the tab already open, its stack hears this and returns to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!selected) navigation.navigate(route.name);
        };
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-selected={selected}
            borderless
            onPress={open}
            style={styles.tab}
            testID={`tab-${name}`}
          >
            <>
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon name={icon} size={21} color={color} />
              </View>
              <Text color={color} maxFontSizeMultiplier={1} style={styles.label}>
                {t(`common.tabs.${name}`)}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.chrome, paddingTop: 4, paddingHorizontal: 2 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    gap: 1,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
  icon: { width: TOUCH_TARGET, alignItems: 'center', paddingVertical: 3, borderRadius: RADIUS.control },
  selected: { backgroundColor: colors.chromeActive },
  label: { fontSize: 11, textAlign: 'center' },
}));
