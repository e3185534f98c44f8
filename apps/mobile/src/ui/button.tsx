import { StyleSheet, type StyleProp, type ViewStyle, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { memoPressable } from './memo-pressable';
import { Text } from './text';
import { RADIUS, TOUCH_TARGET, useColors } from './theme';

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'plain' | 'destructive';
  icon?: IconName;
  /** For a screen reader, where the icon says more than the label. */
  spokenLabel?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Paper's own Button cuts its label to one line, which long languages and large text cannot afford. */
export const Button = memoPressable(function Button({
  label,
  kind = 'primary',
  icon,
  spokenLabel,
  disabled,
  onPress,
  style,
  testID,
}: ButtonProps) {
  const colors = useColors();
  const { color, backgroundColor } = {
    primary: { color: colors.onBrand, backgroundColor: colors.brand },
    secondary: { color: colors.brand, backgroundColor: colors.brandWash },
    plain: { color: colors.brand, backgroundColor: undefined },
    destructive: { color: colors.alert, backgroundColor: undefined },
  }[kind];
  return (
    <TouchableRipple
      role="button"
      aria-label={spokenLabel}
      borderless
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
    >
      <View style={[layout.row, styles.content]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="strong" color={color} style={[layout.shrink, layout.centred]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
});

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  testID?: string;
}

export const IconButton = memoPressable(function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  testID,
}: IconButtonProps) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={onPress}
      testID={testID}
      disabled={disabled}
      style={[styles.icon, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  content: { justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
