import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

const LIGHT = {
  ground: '#F2F6F3',
  card: '#FFFFFF',
  line: '#DCE5DF',
  /** The edge of a control, at 3:1 against a card. */
  outline: '#7E9389',
  text: '#12291F',
  muted: '#52635B',
  brand: '#1F5E4A',
  onBrand: '#FFFFFF',
  brandWash: '#E5F0EA',
  chrome: '#1F5E4A',
  onChrome: '#FFFFFF',
  onChromeMuted: '#C2DDD1',
  chromeActive: '#FFFFFF26',
  /** Errors and deletion. Not red, which means clinical severity. */
  alert: '#8E1F6B',
  scrim: '#06120D99',
  shadow: '0 1px 2px #12291F0D, 0 4px 12px #12291F0F',
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  ...LIGHT,
  ground: '#0C1613',
  card: '#15231D',
  line: '#2A3C34',
  outline: '#657C71',
  text: '#E3EDE8',
  muted: '#9DB0A7',
  brand: '#6CC0A0',
  onBrand: '#07231A',
  brandWash: '#1C362C',
  chrome: '#143B2F',
  alert: '#F2A3D8',
  scrim: '#000000B3',
  shadow: '0 1px 2px #00000040',
};

export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  strong: 'IBMPlexSans_600SemiBold',
  number: 'IBMPlexMono_500Medium',
};
export const RADIUS = { card: 12, control: 7 };
export const TOUCH_TARGET = 44;

// One listener for the whole app: in a browser, `useColorScheme` subscribes again at every render of every text.
export const useIsDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === 'dark', true));

export function useColors(): Colors {
  return useIsDark() ? DARK : LIGHT;
}

/** Returns a hook for styles that are built once for each colour scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
