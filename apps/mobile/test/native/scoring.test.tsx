import { expect, jest, test } from '@jest/globals';
import { getNetworkStateAsync } from 'expo-network';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { act, find, findText, launchApp, press, screen, setUpDevice, type } from './app';

const LABS = { bilirubin: '2,5', sodium: '137', inr: '1', creatinine: '1', albumin: '3.5' };

async function typeLabs() {
  for (const [code, text] of Object.entries(LABS)) await type(`input-${code}`, text);
}

test('from a fresh install to a prefilled MELD 3.0 that is still there after a restart', async () => {
  launchApp();
  await press('units-conventional');
  await press('continue');
  await press('add-patient');
  await type('patient-label', 'A-1');
  await type('patient-birth-year', '1960');
  await press('patient-sex-F');
  await press('patient-save');
  await press('record-tab-labs');
  await press('add-panel');
  await typeLabs();
  await press('panel-save');

  await press('start-calculator');
  await press('catalogue-meld-3');
  await screen.findByRole('button', { name: 'Prefill from latest labs', disabled: false });
  await press('prefill');
  expect(await find('result-value')).toHaveTextContent('12');
  await findText('4.56 × ln(2.5)');
  await press('save-score');
  await find('record-tab-scores');

  screen.unmount();
  launchApp();
  await press('patient-row');
  await press('record-tab-scores');
  await press('score-row');
  expect(await find('result-value')).toHaveTextContent('12');
});

test('a number field has a decimal pad with a Next key, and a new result is announced', async () => {
  await setUpDevice();
  launchApp('/calculators/meld-3');
  expect((await find('input-inr')).props).toMatchObject({
    inputMode: 'decimal',
    returnKeyType: 'next',
    inputAccessoryViewButtonLabel: 'Next',
  });
  await press('input-sex-F');
  await typeLabs();
  act(() => jest.advanceTimersByTime(1000));

  if (Platform.OS === 'ios')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('MELD 3.0: 12 (Moderate)');
  else expect((await find('result-bar')).findByProps({ 'aria-live': 'polite' })).toBeTruthy();
});

test('in airplane mode a purchase gives the offline toast', async () => {
  await setUpDevice();
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  launchApp('/calculators/albi');
  await press('buy-monthly');
  expect(await find('toast')).toHaveTextContent(/You are offline/);
  expect(screen.queryByTestId('input-albumin')).toBeNull();
});

test('a sheet ends above the keyboard', async () => {
  useKeyboardState.mockImplementation((select) => select({ height: 300 }));
  await setUpDevice();
  launchApp('/calculators/meld-3');
  await press('choose-patient');
  await find('picker-search');
  const { maxHeight } = screen.UNSAFE_getByProps({ role: 'dialog' }).props.style;
  expect(maxHeight).toBeGreaterThan(0);
  expect(maxHeight).toBeLessThan(Dimensions.get('window').height - 300);
});
