import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { act, find, findText, launchApp, press, screen, setUpDevice, type } from './app';
import { files } from './fakes/file-system';
import { DATABASE } from './privacy-steps';

const store = () => files.get(DATABASE).connection;

async function openNewPatient() {
  await setUpDevice({ units: 'SI' });
  launchApp();
  await press('add-patient');
  await type('patient-label', 'A-1');
  await type('patient-birth-year', '1960');
  await press('patient-sex-F');
  await press('patient-save');
}

/** Answers the platform's own picker, and returns the instant that it was opened on. */
async function pickDate(testID, instant) {
  await press(testID);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : (await find(`${testID}-picker`)).props;
  await act(async () => picker.onValueChange({}, instant));
  return picker.value;
}

async function addPanel(instant, bilirubin) {
  await press('record-tab-labs');
  await press('add-panel');
  await pickDate('panel-date', instant);
  await type('input-bilirubin', bilirubin);
  await press('panel-save');
}

test('the date picker opens at local noon, and its local day is stored whatever the hour', async () => {
  await openNewPatient();
  await addPanel(new Date(2026, 2, 29, 23, 30), '34');
  await press('panel-row');
  expect(await find('panel-date')).toHaveAccessibleName('Date, 29 Mar 2026');
  expect(await store().query('select date from lab_panels')).toEqual([['2026-03-29']]);

  expect(await pickDate('panel-date', new Date(2026, 3, 1, 0, 30))).toEqual(new Date(2026, 2, 29, 12));
  DateTimePickerAndroid.dismiss.mockClear();
  await press('panel-save');
  await findText('1 Apr 2026');
  expect(await store().query('select date, analytes from lab_panels')).toEqual([
    ['2026-04-01', '{"bilirubin":34}'],
  ]);
  // Android's dialog must not outlive the editor.
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a failed write says so and keeps the form, and the next try stores it once', async () => {
  await openNewPatient();
  await press('add-encounter');
  await type('encounter-note', 'Seen on the ward');
  jest.spyOn(store(), 'query').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('encounter-save');
  expect(await find('toast')).toHaveTextContent(/^Not saved/);
  expect(await find('encounter-note')).toHaveDisplayValue('Seen on the ward');

  await press('encounter-save');
  await find('encounter-row');
  expect(await store().query('select note from encounters')).toEqual([['Seen on the ward']]);
});

test('a trend is put into words for a screen reader, and a touch picks a value', async () => {
  await openNewPatient();
  await addPanel(new Date(2026, 0, 10), '20');
  await addPanel(new Date(2026, 5, 10), '55');
  await press('open-flow-sheet');
  await press('flow-bilirubin');
  const chart = await find('trend-chart');
  expect(chart).toHaveAccessibleName(/from 20 µmol\/L on 10 Jan 2026 to 55 µmol\/L on 10 Jun 2026/);

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 60, locationY: 20 } });
  expect(screen.getByTestId('trend-value')).toHaveTextContent('20');
});
