import { NUMBER_INPUTS, type Limits, type NumberCode, type UnitSystem } from '@gi/clinical';
import { memo, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { entryText, readEntry, type QuantityEntry } from '@/domain/quantity-entry';
import { useClinicalText } from '@/i18n/clinical-text';
import { IconButton } from './button';
import type { FieldChain } from './field-chain';
import { layout } from './layout';
import { InlineError } from './notice';
import { Text } from './text';
import { InputBox } from './text-field';
import { useColors } from './theme';

/** "1" on the way to "137" is not yet a mistake. */
const ERROR_DELAY_MS = 700;

interface Props {
  code: NumberCode;
  system: UnitSystem;
  entry: QuantityEntry | undefined;
  onChange: (code: NumberCode, entry: QuantityEntry) => void;
  chain: FieldChain;
  limits?: Limits;
  hint?: string;
  /** Where the value came from. */
  origin?: string;
}

/** A clinical number, with its unit and valid range always beside it. */
export const QuantityField = memo(function QuantityField(props: Props) {
  const { code, system, entry, onChange, chain, limits, hint, origin } = props;
  const text = useClinicalText(system);
  const colors = useColors();
  const [typing, setTyping] = useState<string>();

  useEffect(() => {
    if (typing === undefined) return;
    const timer = setTimeout(() => setTyping(undefined), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  const context = { code, system, limits };
  const shown = entryText(entry, context, text.format.number);
  const read = readEntry(entry, context);
  const error =
    read.status === 'invalid' && typing === undefined
      ? text.numberProblem(read.problem, code, limits)
      : undefined;
  const label = text.label(code);
  const unit = text.unit(code);
  const { min, whole } = NUMBER_INPUTS[code];

  const type = (typed: string) => {
    setTyping(typed);
    onChange(code, { text: typed, typedIn: system });
  };

  return (
    <View style={styles.field}>
      <View style={layout.wrap}>
        <View style={[styles.label, layout.tight]}>
          <Text variant="strong">{label}</Text>
          <Text variant="caption">{text.limits(code, limits)}</Text>
        </View>
        {min < 0 && (
          // The iOS decimal pad has no minus key.
          <IconButton
            icon="sign"
            label={text.t('common.changeSign', { label })}
            onPress={() => type(/^\s*[-−]/.test(shown) ? shown.replace(/[-−]/, '') : `-${shown.trim()}`)}
            testID={`sign-${code}`}
          />
        )}
        <View style={styles.box}>
          <InputBox
            {...chain.link(code)}
            label={unit ? `${label}, ${unit}` : label}
            value={shown}
            onChangeText={type}
            onBlur={() => setTyping(undefined)}
            inputMode={whole ? 'numeric' : 'decimal'}
            // Browsers select a moment after focus, which in an empty field would catch the first digit typed.
            selectTextOnFocus={Platform.OS !== 'web' || shown !== ''}
            numeric
            invalid={Boolean(error)}
            testID={`input-${code}`}
            after={
              <Text variant="caption" style={styles.unit}>
                {unit}
              </Text>
            }
          />
        </View>
      </View>
      {hint ? <Text variant="caption">{hint}</Text> : null}
      {origin ? (
        <Text variant="caption" color={colors.brand} testID={`origin-${code}`}>
          {origin}
        </Text>
      ) : null}
      <InlineError text={error} testID={`error-${code}`} />
    </View>
  );
});

const styles = StyleSheet.create({
  field: { paddingHorizontal: 14, paddingVertical: 9, gap: 3 },
  // The label's own width decides when the box drops to the next line.
  label: { flexGrow: 1000, flexShrink: 1 },
  box: { flexGrow: 1, flexBasis: 148 },
  unit: { paddingRight: 10 },
});
