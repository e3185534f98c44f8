import type { Tone } from '@gi/clinical';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIosAnnouncement } from './announcement';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { useSeverity } from './severity';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

function useWash(tone: Tone | undefined) {
  const colors = useColors();
  const severity = useSeverity();
  return tone ? severity[tone] : { text: colors.brand, wash: colors.brandWash };
}

interface Props {
  text: string;
  /** Only for clinical severity. */
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export const Badge = memo(function Badge({ text, tone, icon, testID }: Props) {
  const { text: color, wash } = useWash(tone);
  return (
    <View style={[styles.badge, { backgroundColor: wash }]} testID={testID}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
});

/** A sentence that must not be missed. Its children are the actions it offers. */
export function Notice({ text, tone, icon = 'info', children, testID }: Props & { children?: ReactNode }) {
  const colors = useColors();
  const { text: color, wash } = useWash(tone);
  return (
    <View style={[styles.notice, { backgroundColor: wash }]} testID={testID}>
      <View style={styles.sentence}>
        <Icon name={icon} size={17} color={color} />
        <Text variant="caption" color={colors.text} style={layout.fill}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function InlineError({ text, testID }: { text: string | undefined; testID?: string }) {
  const colors = useColors();
  useIosAnnouncement(text);
  if (!text) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.sentence} testID={testID}>
      <Icon name="warning" size={16} color={colors.alert} />
      <Text variant="caption" color={colors.alert} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    borderRadius: RADIUS.control,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  notice: { borderRadius: RADIUS.control, padding: 10, gap: 8 },
  sentence: { flexDirection: 'row', gap: 8 },
});
