import { View } from 'react-native';
import type { DateFieldProps } from './date-field-props';
import { Labelled, useBoxStyles } from './text-field';
import { FONTS, TOUCH_TARGET, useColors, useIsDark } from './theme';

export function DateField({ label, value, onChange, hint, error, testID }: DateFieldProps) {
  const styles = useBoxStyles();
  const colors = useColors();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={[styles.box, Boolean(error) && styles.invalid]}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          data-testid={testID}
          style={{ ...INPUT, color: colors.text, colorScheme }}
        />
      </View>
    </Labelled>
  );
}

const INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET,
  padding: '0 10px 0 0',
  border: 'none',
  background: 'transparent',
  fontFamily: FONTS.regular,
  fontSize: 16,
};
