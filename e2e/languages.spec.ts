import { readFileSync } from 'node:fs';
import { answer, byId, byText, openApp, tap } from './support/app';
import { result } from './support/scores';
import { expect, test } from './support/test';

const LANGUAGES = ['es', 'pt', 'fr', 'de', 'it', 'ru', 'tr', 'ja', 'zh', 'en'];
const WRITES_A_POINT = ['en', 'ja', 'zh'];
const textsOf = (language, file) =>
  JSON.parse(readFileSync(`apps/mobile/src/i18n/locales/${language}/${file}.json`, 'utf8'));

test('each language applies at once to an open form: its words and decimals change, its units and result do not', async ({
  page,
}) => {
  await openApp(page, { path: '/calculators/fib-4' });
  await answer(page, { age: 50, ast: 40, alt: 25, platelets: 160 });
  for (const language of LANGUAGES) {
    await tap(page, 'tab-settings');
    await tap(page, `language-${language}`);
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    await tap(page, 'tab-calculators');
    await expect(result(page)).toHaveText(WRITES_A_POINT.includes(language) ? '2.50' : '2,50');
    await expect(byText(page, textsOf(language, 'calculators')['fib-4'].limitations)).toBeVisible();
    await expect(byText(page, '10³/µL', { exact: true })).toBeVisible();
  }
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('the first launch is in German with no units chosen, and loads no other language', async ({
    page,
  }) => {
    const scripts = [];
    page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
    await page.goto('/');
    await expect(byId(page, 'language-de')).toBeChecked();
    await expect(byId(page, 'continue')).toBeDisabled();

    const loaded = (await Promise.all(scripts)).join('');
    expect(loaded).toContain(textsOf('de', 'settings').language);
    for (const other of ['en', 'it', 'es'])
      expect(loaded).not.toContain(textsOf(other, 'protocols').caution.slice(0, 25));
  });
});

test('About gives the statement, the version, every source and the font licence', async ({ page }) => {
  await openApp(page, { path: '/settings/about' });
  for (const text of ['not a diagnostic tool', 'Version 1.0.0', 'translations are model-made'])
    await expect(byText(page, text)).toBeVisible();
  await expect(byId(page, 'about-source').filter({ hasText: 'Review date: 6 Jan 2027' })).toHaveCount(
    30 + 1 + 6,
  );
  await tap(page, 'licence-fonts');
  await expect(page.getByRole('dialog')).toContainText('SIL Open Font License');
});
