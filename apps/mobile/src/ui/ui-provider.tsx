import { DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider, useTheme } from 'react-native-paper';
import { ConfirmHost } from './confirm';
import { useColors, useIsDark } from './theme';
import { ToastHost } from './toast';

/** Hands our one theme to Paper and to the navigators, and hosts the dialogs and the toast. */
export function UiProvider({ children }: { children: ReactNode }) {
  const dark = useIsDark();
  const colors = useColors();
  // Paper's default, since importing a theme by name would bundle all of Paper.
  const paper = useTheme();
  const themes = useMemo(() => {
    const shared = { primary: colors.brand, background: colors.ground };
    return {
      navigation: {
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, ...shared, card: colors.ground },
      },
      paper: {
        ...paper,
        dark,
        colors: {
          ...paper.colors,
          ...shared,
          onPrimary: colors.onBrand,
          surface: colors.card,
          onSurface: colors.text,
          surfaceVariant: colors.line,
          outline: colors.outline,
          backdrop: colors.scrim,
        },
      },
    };
  }, [dark, colors, paper]);

  return (
    <ThemeProvider value={themes.navigation}>
      <PaperProvider theme={themes.paper}>
        {children}
        <ConfirmHost />
        <ToastHost />
      </PaperProvider>
    </ThemeProvider>
  );
}
