import type { Tone } from '@gi/clinical';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { useSeverity } from './severity';
import { Text } from './text';
import { RADIUS, themedStyles, useColors } from './theme';

interface CardProps {
  children: ReactNode;
  /** Draws the severity bar. Say the severity in words as well. */
  tone?: Tone;
  /** For a list of rows: no padding, and a line between the children. */
  divided?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, tone, divided, style, testID }: CardProps) {
  const styles = useStyles();
  const severity = useSeverity();
  return (
    <View style={[styles.card, !divided && styles.padded, style]} testID={testID}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))
        : children}
      {tone && <View style={[styles.bar, { backgroundColor: severity[tone].bar }]} />}
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown under the title. */
  children?: ReactNode;
  /** Shown at the end, in place of the chevron. */
  end?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** One line of a divided card. */
export function Row({ title, detail, icon, children, end, onPress, testID }: RowProps) {
  const styles = useStyles();
  const colors = useColors();
  const content = (
    <View style={styles.row} testID={onPress ? undefined : testID}>
      {icon && <Icon name={icon} />}
      <View style={[layout.fill, layout.tight]}>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {children}
      </View>
      {end ?? (onPress && <Icon name="forward" size={18} color={colors.muted} />)}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()} testID={testID}>
      {content}
    </TouchableRipple>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    boxShadow: colors.shadow,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: 10 },
  divider: { height: 1, backgroundColor: colors.line },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
}));
