import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Labelled } from './text-field';
import { RADIUS, themedStyles, TOUCH_TARGET, useColors } from './theme';

interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Shown in the number face beside the label. */
  points?: string;
}

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One option a line, for long labels. */
  stacked?: boolean;
  /** For a place that takes its width from the options: on a phone, options that grow would claim the whole line. */
  snug?: boolean;
  /** Sub-tabs and not an answer. */
  tabs?: boolean;
  /** Each option's test id is this, a hyphen and its value. */
  testID: string;
}

/** Paper's radio and segmented buttons expose no checked state in the browser, so these are ripples with roles. */
export function Choices<Value extends string | number | boolean>(props: ChoicesProps<Value>) {
  const { label, options, value, onChange, stacked, snug, tabs, testID } = props;
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={stacked ? styles.stacked : styles.inline}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? colors.onBrand : colors.text;
        const quiet = chosen ? colors.onBrand : colors.muted;
        return (
          <TouchableRipple
            key={String(option.value)}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            borderless
            onPress={() => onChange(option.value)}
            testID={`${testID}-${option.value}`}
            style={[styles.option, snug && styles.snug, tabs && styles.tab, chosen && styles.chosen]}
          >
            <View style={[styles.content, !stacked && styles.centred]}>
              <View style={stacked ? layout.fill : layout.shrink}>
                <Text color={color}>{option.label}</Text>
                {option.detail ? (
                  <Text variant="caption" color={quiet}>
                    {option.detail}
                  </Text>
                ) : null}
              </View>
              {stacked && chosen && <Icon name="check" size={18} color={color} />}
              {option.points ? (
                <Text variant="numberSmall" color={quiet}>
                  {option.points}
                </Text>
              ) : null}
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

/** Choices under their visible label. */
export function ChoiceField<Value extends string | number | boolean>({
  hint,
  error,
  ...choices
}: ChoicesProps<Value> & { hint?: string; error?: string }) {
  return (
    <Labelled label={choices.label} hint={hint} error={error}>
      <Choices {...choices} />
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  inline: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, flexShrink: 1 },
  stacked: { gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Four fit in one line on the smallest phone.
  tab: { minWidth: TOUCH_TARGET, paddingHorizontal: 6 },
  snug: { flexGrow: 0, minWidth: 71 },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  centred: { justifyContent: 'center' },
}));
