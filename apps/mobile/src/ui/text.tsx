import i18next from 'i18next';
import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONTS, useColors } from './theme';

// No fixed line heights, so that text grows with the system's size and nothing clips.
const VARIANTS = StyleSheet.create({
  body: { fontFamily: FONTS.regular, fontSize: 15 },
  strong: { fontFamily: FONTS.strong, fontSize: 15 },
  title: { fontFamily: FONTS.strong, fontSize: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13 },
  captionStrong: { fontFamily: FONTS.strong, fontSize: 13 },
  section: { fontFamily: FONTS.strong, fontSize: 12, letterSpacing: 0.7, textTransform: 'uppercase' },
  number: { fontFamily: FONTS.number, fontSize: 15 },
  numberSmall: { fontFamily: FONTS.number, fontSize: 13 },
  numberLarge: { fontFamily: FONTS.number, fontSize: 28 },
});

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: string;
}

export const Text = memo(function Text({ variant = 'body', color, style, ...props }: Props) {
  const colors = useColors();
  const usual = variant === 'caption' || variant === 'section' ? colors.muted : colors.text;
  // Capitals follow the phone's language and not the app's, which would take the dot off a Turkish i.
  const asWritten = variant === 'section' && i18next.language === 'tr' && styles.asWritten;
  return (
    <NativeText
      {...props}
      style={[styles.text, VARIANTS[variant], { color: color ?? usual }, asWritten, style]}
    />
  );
});

export const SectionLabel = memo(function SectionLabel({ children }: { children: string }) {
  return (
    <Text variant="section" role="heading" style={styles.section}>
      {children}
    </Text>
  );
});

const styles = StyleSheet.create({
  // Lets a browser break a word that is wider than its place, as a phone does.
  text: { minWidth: 0, maxWidth: '100%' },
  asWritten: { textTransform: 'none' },
  section: { marginTop: 6, marginHorizontal: 2, flexShrink: 1 },
});
