import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { layout } from './layout';
import { InlineError } from './notice';
import { Text } from './text';
import { FONTS, RADIUS, themedStyles, TOUCH_TARGET, useColors } from './theme';

interface InputBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  numeric?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bordered box of every field. The keyboard is kept from learning or suggesting what is typed. */
export function InputBox({
  label,
  invalid,
  numeric,
  before,
  after,
  style,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps) {
  const styles = useBoxStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  // The iOS number pads have no return key. With a type iOS adds one above them, in English unless it is named.
  const returnKey = numeric && {
    returnKeyType: 'done' as const,
    inputAccessoryViewButtonLabel: t(input.returnKeyType === 'next' ? 'common.next' : 'common.done'),
  };
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        selectionColor={colors.outline}
        {...returnKey}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, numeric && styles.numeric, input.multiline && styles.multiline, style]}
      />
      {after}
    </View>
  );
}

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Labelled({ label, hint, error, children }: LabelledProps & { children: ReactNode }) {
  const styles = useBoxStyles();
  return (
    <View style={styles.labelled}>
      <View style={layout.tight}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {children}
      <InlineError text={error} />
    </View>
  );
}

export function TextField({ hint, error, ...input }: InputBoxProps & LabelledProps) {
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <InputBox {...input} invalid={Boolean(error)} />
    </Labelled>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <InputBox
      {...props}
      placeholder={props.label}
      autoCapitalize="none"
      returnKeyType="search"
      before={<Icon name="search" size={18} color={colors.muted} />}
      after={
        props.value ? (
          <IconButton icon="close" label={t('common.clear')} onPress={() => props.onChangeText('')} />
        ) : null
      }
    />
  );
}

export const useBoxStyles = themedStyles((colors) => ({
  labelled: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET + 2,
    paddingLeft: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.alert, boxShadow: `0 0 0 1px ${colors.alert}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  numeric: { fontFamily: FONTS.number, fontSize: 17 },
  multiline: { minHeight: 96, paddingVertical: 10, paddingRight: 10, textAlignVertical: 'top' },
}));
