import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './icon';
import { layout } from './layout';
import { memoPressable } from './memo-pressable';
import { Text } from './text';
import { TOUCH_TARGET, useColors } from './theme';

interface HeaderProps {
  title: string;
  open: boolean;
  onPress: () => void;
  /** Stays visible when the section is folded. */
  aside?: ReactNode;
  testID?: string;
}

export const FoldHeader = memoPressable(function FoldHeader({
  title,
  open,
  onPress,
  aside,
  testID,
}: HeaderProps) {
  const colors = useColors();
  return (
    <TouchableRipple role="button" aria-expanded={open} onPress={onPress} testID={testID}>
      <View style={[layout.row, styles.header]}>
        <View style={[layout.wrap, styles.title]}>
          <Text variant="section" style={layout.shrink}>
            {title}
          </Text>
          {typeof aside === 'string' ? <Text variant="caption">{aside}</Text> : aside}
        </View>
        <Icon name={open ? 'collapse' : 'expand'} size={18} color={colors.muted} />
      </View>
    </TouchableRipple>
  );
});

/** A section of a divided card. It starts open. */
export function Foldable({
  children,
  ...header
}: Omit<HeaderProps, 'open' | 'onPress'> & { children: ReactNode }) {
  const [open, setOpen] = useState(true);
  return (
    <View>
      <FoldHeader {...header} open={open} onPress={() => setOpen(!open)} />
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, paddingVertical: 6 },
  title: { flex: 1, justifyContent: 'space-between' },
  body: { paddingHorizontal: 14, paddingBottom: 14, gap: 10 },
});
