import { expect, test } from '@jest/globals';
import { find, findText, launchApp, press, screen } from './app';

test('acceptance 1: a fresh install asks for units, with nothing preselected', async () => {
  const app = launchApp();
  await findText('For professional use');
  expect(await find('units-conventional')).not.toBeChecked();
  expect(await find('units-SI')).not.toBeChecked();
  expect(await find('continue')).toBeDisabled();

  await press('units-SI');
  await press('continue');
  await find('tab-patients');
  expect(app.getPathname()).toBe('/patients');

  screen.unmount();
  launchApp('/settings');
  expect(await find('units-SI')).toBeChecked();
});
