import { byId } from './support/app';
import { test } from './support/test';
import { TOURS } from './support/tours';

const language = process.env.SCREENSHOT_LANGUAGE ?? 'en';

async function photograph(page, path) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(350);
  await page.screenshot({ path: `${path}.png` });

  // A screen that scrolls is also photographed whole.
  const viewport = page.viewportSize();
  const [hidden = 0] = await byId(page, 'screen-content').evaluateAll((contents) =>
    contents.map((content) => content.scrollHeight - content.clientHeight),
  );
  if (hidden < 40) return;
  await page.setViewportSize({ ...viewport, height: viewport.height + hidden });
  await page.screenshot({ path: `${path}.whole.png`, scale: 'css' });
  await page.setViewportSize(viewport);
}

for (const colorScheme of ['light', 'dark']) {
  for (const { name, walk } of TOURS) {
    test(`${name}, ${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      const stop = (screen) => photograph(page, `screenshots/${language}-${colorScheme}/${name}-${screen}`);
      await walk(page, { language, stop });
    });
  }
}
