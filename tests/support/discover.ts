import { expect, test as base } from './browser.ts';
import { addCompany } from './companies.ts';
import { press } from './locators.ts';
import { catchMailLinks } from './mail-links.ts';

export const test = base.extend({
  user: async ({ server }, use) => use(await server.signUp({ country: 'DE' })),
  mails: [async ({ page }, use) => use(await catchMailLinks(page)), { auto: true }],
});

/** Companies "Shop 1" at shop-1.example, and so on. */
export async function addShops(server, count) {
  for (let number = 1; number <= count; number++) {
    const domain = `shop-${number}.example`;
    await addCompany(server, { name: `Shop ${number}`, domain, privacyEmail: `privacy@${domain}` });
  }
}

/** A Chrome export with an account at each of those shops. */
export function shopExport(count) {
  const rows = Array.from({ length: count }, (_, index) => index + 1).map(
    (n) =>
      `Shop,https://u:SECRET@www.shop-${n}.example/?t=SECRET,buyer-${n}@mail.example,SECRET${n},SECRET`,
  );
  const buffer = Buffer.from(['name,url,username,password,note', ...rows].join('\n'));
  return { name: 'Chrome Passwords.csv', mimeType: 'text/csv', buffer };
}

export async function pasteSites(front, text) {
  await front.getByLabel('Or paste sites').fill(text);
  await press(front, 'Find these sites');
}

export async function markAsSent(front) {
  await expect(front.locator('[aria-busy=true]')).toHaveCount(0);
  await press(front, /^Mark as sent/);
}
