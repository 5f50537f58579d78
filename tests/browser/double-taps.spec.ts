import { expect, settled } from '../support/browser.ts';
import { ok } from '../support/client.ts';
import { draftComplaint } from '../support/complaints.ts';
import { pasteSites, test } from '../support/discover.ts';
import { button, press } from '../support/locators.ts';

/** Time stands almost still until `between` shows, so the second tap is quick on any machine. */
async function doubleTap(page, target, between) {
  await target.tap({ trial: true });
  await settled(page);
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt(Date.now() + 60_000);
  await tap();
  await expect.poll(() => page.clock.runFor(17).then(() => between.isVisible())).toBe(true);
  const writes = [];
  page.on('request', (request) => request.method() === 'POST' && writes.push(request.url()));
  await tap();
  await page.clock.resume();
  await expect(page.locator('footer.shielded')).toHaveCount(0);
  expect(writes).toEqual([]);
}

const statusesOf = async (user, path) => (await ok(user.get(path))).map(({ status }) => status);

test.beforeEach(({ page }) => page.clock.install());

test('on Save draft marks nothing as sent', async ({ page, user, openAs, front }) => {
  await openAs(user, '/requests/new/spotify');
  await doubleTap(page, button(front, 'Save draft'), button(front, 'Mark as sent'));
  expect(await statusesOf(user, '/requests')).toEqual(['draft']);
});

test('on Mark as filed records no reply', async ({ page, server, openAs, front }) => {
  const user = await server.signUp();
  await openAs(user, `/requests/complaints/${(await draftComplaint(server, user)).id}`);
  await doubleTap(page, button(front, 'Mark as filed'), button(front, 'The authority replied'));
  expect(await statusesOf(user, '/complaints')).toEqual(['filed']);
});

test('in the queue marks one letter', async ({ page, user, openAs, front }) => {
  await openAs(user, '/requests/discover/import');
  await pasteSites(front, 'deezer.com netflix.com');
  await press(front, 'Tick all');
  await press(front, 'Write to 2 companies');
  await press(front, 'Create 2 drafts');
  await doubleTap(page, button(front, /^Mark as sent/), front.getByText('Letter 2 of 2'));
  expect((await statusesOf(user, '/requests')).sort()).toEqual(['draft', 'sent']);
});
