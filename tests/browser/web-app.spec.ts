import { globSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from '../support/browser.ts';

test('the manifest makes the web app installable', async ({ page }) => {
  await page.goto('/welcome');
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  for (const { src, sizes } of icons) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('the web app holds no code of the native plugins', () => {
  const scripts = (folder) => globSync(`${folder}/*.js`).map((path) => readFileSync(path, 'utf8'));
  const native = /LocalNotifications|recordException|appRestoredResult|appendFile/;
  expect(scripts('dist/app').filter((script) => native.test(script)).length).toBe(0);
});

test.describe('a new version', () => {
  test.use({ serviceWorkers: 'allow' });

  function setHidden(page, value) {
    return page.evaluate((value) => {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }

  async function publishNewVersion(page) {
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.reload();
    await expect(page.getByRole('heading', { level: 1 }).last()).toBeVisible();
    await page.context().route(/ngsw\.json/, async (route) => {
      const manifest = await (await route.fetch()).json();
      await route.fulfill({ json: { ...manifest, appData: 'new' } });
    });
    await page.evaluate(() =>
      navigator.serviceWorker.addEventListener('message', ({ data }) => {
        if (data.type === 'VERSION_READY') window.isOutdated = true;
      }),
    );
    await expect(async () => {
      await setHidden(page, false);
      expect(await page.evaluate(() => window.isOutdated)).toBe(true);
    }).toPass();
  }

  test('loads while the user is away', async ({ page, server, openAs }) => {
    await openAs(await server.signUp());
    await publishNewVersion(page);
    await Promise.all([page.waitForEvent('load'), setHidden(page, true)]);
    expect(await page.evaluate(() => window.isOutdated)).toBeUndefined();
  });

  test('waits while something is typed, also in another tab', async ({
    page,
    server,
    openAs,
    front,
  }) => {
    await openAs(await server.signUp(), '/requests/new');
    await publishNewVersion(page);
    await front.getByRole('searchbox').fill('Shop');
    await page.getByRole('tab', { name: 'Claims' }).click();
    await expect(page).toHaveURL(/\/claims$/);
    await setHidden(page, true);
    await page.getByRole('tab', { name: 'Requests' }).click();
    await expect(page.getByRole('searchbox')).toHaveValue('Shop');
    expect(await page.evaluate(() => window.isOutdated)).toBe(true);
  });
});
