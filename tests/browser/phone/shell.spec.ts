import { expect, test } from '../../support/browser.ts';

test('starts in its platform’s look, and keeps the token in Preferences', async ({
  page,
  server,
  openAs,
  phone,
}) => {
  await openAs(await server.signUp());
  await expect(page.getByRole('heading', { level: 1, name: 'Requests' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute(
    'mode',
    phone.platform === 'ios' ? 'ios' : 'md',
  );
  await expect.poll(() => phone.callsTo('StatusBar')).toEqual([{ style: 'LIGHT' }]);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('heading', { level: 1, name: 'Requests' })).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
});
