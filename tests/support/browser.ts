import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { Phone } from '../stand-ins/bridge/phone.ts';
import { watchPreflights } from '../stand-ins/bridge/preflights.ts';
import { APP_ORIGIN } from '../stand-ins/bridge/web-view.ts';
import { frontOf } from './locators.ts';
import { startServer } from './server.ts';

export { expect };

export const test = base.extend({
  /** Settings for the server; override it as a fixture to start a stand-in first. */
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, use) => {
    const server = await startServer(serverEnv);
    await use(server);
    await server.stop();
  },

  platform: ['web', { option: true }],
  withFirebase: [false, { option: true }],

  baseURL: ({ server, platform }, use) => use(platform === 'web' ? server.url : APP_ORIGIN),

  /** The native side of the app, in the `ios` and `android` projects. */
  phone: [
    async ({ page, server, platform, withFirebase }, use) => {
      if (platform === 'web') return use(undefined);
      const phone = new Phone(page, platform, { withFirebase });
      await phone.install(server.url);
      const refusedPreflights = watchPreflights(page, platform, server.url);
      await use(phone);
      expect([...phone.faults, ...(await refusedPreflights())]).toEqual([]);
    },
    { auto: true },
  ],

  /** Fails the test on a script error, a missing text or a breach of the Content-Security-Policy. */
  page: async ({ page }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      const isFault = message.type() === 'error' || message.text().includes('Missing translation');
      if (isFault && !message.text().startsWith('Failed to load resource'))
        faults.push(message.text());
    });
    await use(page);
    expect(faults).toEqual([]);
  },

  /** Opens the app at `path`, signed in as a user from `server.signUp()`. */
  openAs: ({ page, phone }, use) =>
    use(async (user, path = '/requests') => {
      const token = JSON.stringify(user.token);
      if (phone) {
        phone.preferences.set('session:token', token);
      } else {
        await page.goto('/icons/icon.svg');
        await page.evaluate(
          (token) => localStorage.setItem('CapacitorStorage.session:token', token),
          token,
        );
      }
      await page.goto(path);
    }),

  front: ({ page }, use) => use(frontOf(page)),

  /** Puts server and browser at the same instant. Call it before signing up. */
  travelTo: ({ page, server }, use) =>
    use(async (instant) => {
      server.clock.set(instant);
      await page.clock.setSystemTime(instant);
    }),
});

export async function settled(page) {
  await expect(page.locator('.ion-page-invisible, .ripple-effect, .skeleton:visible')).toHaveCount(
    0,
  );
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
        .map(({ finished }) => finished),
    ),
  );
}

export async function expectAccessible(page, where) {
  await settled(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(faults, where).toEqual([]);
}
