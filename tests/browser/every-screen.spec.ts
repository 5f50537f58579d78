import { fillSampleAccount } from '../demo/sample-account.ts';
import { pathsOf, PUBLIC_PATHS } from '../demo/screens.ts';
import { expect, expectAccessible, settled, test as base } from '../support/browser.ts';
import { leakFixtures } from '../support/leak-fixtures.ts';

const test = base.extend(leakFixtures());

const LOOKS = [
  { name: 'phone, light', width: 390, colorScheme: 'light' },
  { name: '320 px, dark, 200% text', width: 320, colorScheme: 'dark', textSize: '200%' },
  { name: 'desktop, dark', width: 1280, colorScheme: 'dark' },
  { name: '320 px, German', width: 320, colorScheme: 'light', language: 'de' },
  { name: '320 px, Greek', width: 320, colorScheme: 'light', language: 'el' },
];

/** Text that reaches past the side of the screen, or that its box cuts off. */
function clippedTexts() {
  const holdsText = (element) =>
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
  const isClipped = (element) => {
    const { left, right, width } = element.getBoundingClientRect();
    const spills = element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
    return width > 1 && (spills || left < -1 || right > innerWidth + 1);
  };
  return [...document.querySelectorAll('app-root *:not(option, textarea)')]
    .filter((element) => holdsText(element) && element.checkVisibility() && isClipped(element))
    .map((element) => element.textContent.trim());
}

for (const { name, width, colorScheme, textSize, language = 'en' } of LOOKS) {
  test.describe(name, () => {
    test.use({
      viewport: { width, height: 844 },
      colorScheme,
      isMobile: width < 1000,
      locale: language,
    });

    test('every screen is accessible, and no text is clipped', async ({
      page,
      server,
      standIn,
      openAs,
      front,
    }) => {
      test.setTimeout(600_000);
      const sample = await fillSampleAccount(server, standIn, { language });

      let count = 0;
      async function inspect(path) {
        await page.goto(path);
        if (textSize) await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
        await expect(front.getByRole('heading', { level: 1 })).toBeVisible();
        await page.waitForLoadState('networkidle');
        await settled(page);
        if (process.env.SCREENSHOT_DIR) {
          const file = `${name.replace(/\W+/g, '-')}-${String(count++).padStart(2, '0')}.png`;
          await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${file}` });
        }
        expect.soft(await page.evaluate(clippedTexts), path).toEqual([]);
        await test.step(path, () => expectAccessible(page));
      }

      for (const path of PUBLIC_PATHS) await inspect(path);
      await openAs(sample.user);
      for (const path of pathsOf(sample)) await inspect(path);
    });
  });
}
