import { existsSync, statSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { byId, byText, openApp, tap } from './support/app';
import { findClippedTexts, scaleTexts } from './support/clipping';
import { expect, test } from './support/test';
import { TOURS } from './support/tours';

test.describe.configure({ timeout: 400_000 });

const BUILD = 'apps/mobile/dist';
const RAW_KEY =
  /\b(common|errors|settings|scoring|patients|privacy|protocols|surveillance|subscription|inputs|calculators)\.[a-z][\w-]+|\{\{/;

/** Lets fades and lists settle. */
const settle = (page) => page.waitForTimeout(300);

/** As on a phone in airplane mode: the browser is offline, and only the app's own files are there. */
async function goOffline(context) {
  await context.route('**/*', (route) => {
    const file = BUILD + decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({
      path: existsSync(file) && statSync(file).isFile() ? file : `${BUILD}/index.html`,
    });
  });
  await context.setOffline(true);
}

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

for (const { name, walk } of TOURS) {
  test(`acceptance 8: the ${name} screens work offline, with no offline toast`, async ({ page, context }) => {
    await goOffline(context);
    await walk(page, {
      language: 'en',
      async stop(screen) {
        expect(await page.evaluate(() => navigator.onLine)).toBe(false);
        await expect(byText(page, /offline|could not be read|went wrong/i), screen).toHaveCount(0);
        expect(await page.locator('body').innerText(), screen).not.toMatch(RAW_KEY);
      },
    });
  });

  test(`the ${name} screens have no serious accessibility violation in either theme`, async ({ page }) => {
    await walk(page, {
      language: 'en',
      async stop(screen) {
        await page.mouse.move(0, 0);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await settle(page);
          expect.soft(await seriousViolations(page), `${screen}, ${colorScheme}`).toEqual([]);
        }
      },
    });
  });

  for (const language of ['de', 'ru']) {
    test(`nothing clips on the ${name} screens in ${language} at 320 pt, or with text at 200%`, async ({
      page,
    }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await walk(page, {
        language,
        async stop(screen) {
          for (const factor of [2, 1]) {
            await page.evaluate(scaleTexts, factor);
            await settle(page);
            expect.soft(await page.evaluate(findClippedTexts), `${screen} × ${factor}`).toEqual([]);
          }
        },
      });
    });
  }
}

test('acceptance 8: in airplane mode only a purchase shows the offline toast', async ({ page, context }) => {
  await goOffline(context);
  await openApp(page, { path: '/paywall' });
  await tap(page, 'restore');
  await expect(byId(page, 'toast')).toHaveText('No active subscription was found.');
  await tap(page, 'buy-monthly');
  await expect(byId(page, 'toast')).toContainText('You are offline');
});
