import { fillSampleAccount } from '../demo/sample-account.ts';
import { pathsOf, PUBLIC_PATHS } from '../demo/screens.ts';
import { test as base } from '../support/browser.ts';
import { createInspector } from '../support/inspector.ts';
import { leakFixtures } from '../support/leak-fixtures.ts';
import { createWalker, WALKS } from '../support/walks.ts';

const test = base.extend(leakFixtures());

const LOOKS = [
  { name: 'phone, light', width: 390, colorScheme: 'light', byKeyboard: true },
  {
    name: '320 px, dark, 200% text',
    width: 320,
    colorScheme: 'dark',
    textSize: '200%',
    byKeyboard: true,
  },
  { name: 'desktop, dark', width: 1280, colorScheme: 'dark', byKeyboard: true },
  { name: '320 px, German', width: 320, colorScheme: 'light', language: 'de' },
  { name: '320 px, Greek', width: 320, colorScheme: 'light', language: 'el' },
];

for (const look of LOOKS) {
  const { width, colorScheme, language = 'en' } = look;

  test.describe(look.name, () => {
    test.use({
      viewport: { width, height: 844 },
      colorScheme,
      isMobile: width < 1000,
      hasTouch: width < 1000,
      locale: language,
    });

    test('every screen is accessible, and no text is clipped', async ({
      page,
      server,
      standIn,
      openAs,
    }) => {
      test.setTimeout(600_000);
      const sample = await fillSampleAccount(server, standIn, { language });
      const inspect = await createInspector(page, look);
      async function inspectAll(paths) {
        for (const path of paths) {
          await page.goto(path);
          await inspect(path);
        }
      }

      await inspectAll(PUBLIC_PATHS);
      await openAs(sample.user);
      await inspectAll(pathsOf(sample));
    });

    for (const [name, walk] of Object.entries(WALKS)) {
      test(`so is each step of ${name}`, async ({ page, server, openAs, front }) => {
        test.slow();
        const inspect = await createInspector(page, look);
        await walk({
          page,
          server,
          openAs,
          front,
          inspect,
          ...createWalker(page, server, inspect, language),
        });
      });
    }
  });
}
