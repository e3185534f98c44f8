import { byId, tap } from '../support/app';

export async function tour(page, { language, stop }) {
  await page.goto('/');
  await tap(page, `language-${language}`);
  await stop('first-launch');
  await tap(page, 'units-SI');
  await tap(page, 'continue');
  await tap(page, 'tab-settings');
  await stop('settings');
  await tap(page, 'units-conventional');
  await stop('change-units');
  await tap(page, 'confirm-no');
  await tap(page, 'about');
  await byId(page, 'licence-fonts').waitFor();
  await stop('about');
  await tap(page, 'back');
  await tap(page, 'subscription-status');
  await byId(page, 'buy-annual').waitFor();
  await stop('paywall');
}
