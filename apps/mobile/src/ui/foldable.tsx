import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { TOUCH_TARGET, useColors } from './theme';

interface HeaderProps {
  title: string;
  open: boolean;
  onToggle: () => void;
  /** Stays visible when the section is folded. */
  aside?: ReactNode;
  testID?: string;
}

export function FoldHeader({ title, open, onToggle, aside, testID }: HeaderProps) {
  const colors = useColors();
  return (
    <TouchableRipple role="button" aria-expanded={open} onPress={onToggle} testID={testID}>
      <View style={[layout.row, styles.header]}>
        <View style={[layout.wrap, styles.title]}>
          <Text variant="section" style={layout.shrink}>
            {title}
          </Text>
          {aside}
        </View>
        <Icon name={open ? 'collapse' : 'expand'} size={18} color={colors.muted} />
      </View>
    </TouchableRipple>
  );
}

/** A section of a divided card. It starts open. */
export function Foldable({
  children,
  ...header
}: Omit<HeaderProps, 'open' | 'onToggle'> & { children: ReactNode }) {
  const [open, setOpen] = useState(true);
  return (
    <View>
      <FoldHeader {...header} open={open} onToggle={() => setOpen(!open)} />
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, paddingVertical: 6 },
  title: { flex: 1, justifyContent: 'space-between' },
  body: { paddingHorizontal: 14, paddingBottom: 14, gap: 10 },
});
