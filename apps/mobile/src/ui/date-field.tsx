import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { atNoon, toCalendarDate } from '@/domain/calendar';
import { useFormat } from '@/i18n/format';
import type { DateFieldProps } from './date-field-props';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Labelled, useBoxStyles } from './text-field';
import { useColors } from './theme';

export function DateField({ label, value, onChange, hint, error, testID }: DateFieldProps) {
  const styles = useBoxStyles();
  const colors = useColors();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const picker = {
    mode: 'date' as const,
    value: atNoon(value),
    onValueChange: (_event: unknown, picked: Date) => onChange(toCalendarDate(picked)),
  };

  // Android's dialog is its own window, so it would outlive a locked or closed screen.
  useEffect(
    () => () => {
      if (Platform.OS === 'android') void DateTimePickerAndroid.dismiss('date');
    },
    [],
  );

  function toggle() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(!open);
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      <TouchableRipple
        role="button"
        aria-label={`${label}, ${format.date(value)}`}
        onPress={toggle}
        style={[styles.box, Boolean(error) && styles.invalid]}
        testID={testID}
      >
        <View style={layout.row}>
          <Icon name="calendar" size={18} />
          <Text>{format.date(value)}</Text>
        </View>
      </TouchableRipple>
      {open && (
        <DateTimePicker {...picker} display="inline" accentColor={colors.brand} testID={`${testID}-picker`} />
      )}
    </Labelled>
  );
}
