import { expect, settled } from '../support/browser.ts';
import { test } from '../support/discover.ts';
import { button, frontOf, press } from '../support/locators.ts';
import { draftRequest, sentRequest } from '../support/requests.ts';

test.skip(({ platform }) => platform !== 'web', 'Only a browser has its own Back and tabs');

async function expectScreen(page, name) {
  await expect(frontOf(page).getByRole('heading', { name, level: 1 })).toBeVisible();
  await settled(page);
}

test('the browser’s Back skips a screen that was left with the arrow', async ({
  page,
  user,
  openAs,
  front,
}) => {
  await openAs(user, '/claims');
  await page.getByRole('tab', { name: 'Requests' }).tap();
  await press(front, 'New request');
  await expectScreen(page, 'Which company?');
  await button(front, 'Back').dblclick();
  await expectScreen(page, 'Requests');
  await page.goBack();
  await expect(page).toHaveURL('/claims');
});

test('so it does with a screen that was opened directly', async ({ page, user, openAs, front }) => {
  await openAs(user, '/profile/details');
  await button(front, 'Back').tap();
  await expectScreen(page, 'Profile');
  await page.goBack();
  await expect(page).not.toHaveURL(/profile/);
});

test('after a step is saved, one Back leads to the list', async ({ page, user, openAs, front }) => {
  const { id, companyName } = await sentRequest(user);
  await openAs(user);
  await front.getByRole('link', { name: companyName }).tap();
  await front.getByText('They replied').last().tap();
  await front.getByRole('radio', { name: 'They answered', exact: true }).check();
  await press(front, 'Save');
  await expect(page).toHaveURL(`/requests/${id}`);
  await settled(page);
  await page.goBack();
  await expectScreen(page, 'Requests');
});

test('neither an edited nor a deleted draft leaves a Back that does nothing', async ({
  page,
  user,
  openAs,
  front,
}) => {
  const { companyName } = await draftRequest(user);
  await openAs(user, '/claims');
  await page.getByRole('tab', { name: 'Requests' }).tap();
  await front.getByRole('link', { name: companyName }).tap();
  await front.getByRole('link', { name: 'Edit draft' }).tap();
  await press(front, 'Save draft');
  await expectScreen(page, 'Send the letter');
  await page.goBack();
  await expectScreen(page, 'Requests');

  await front.getByRole('link', { name: companyName }).tap();
  await press(front, 'Delete draft');
  await press(page.getByRole('alertdialog'), 'Delete draft');
  await expectScreen(page, 'Requests');
  await page.goBack();
  await expect(page).toHaveURL('/claims');
});

test('what is typed in one browser tab shows when another opens that form', async ({
  page,
  context,
  user,
  openAs,
  front,
}) => {
  await openAs(user, '/profile');
  await expectScreen(page, 'Profile');
  const other = await context.newPage();
  await other.goto('/profile/details');
  await frontOf(other).getByLabel('Postal address').fill('Lindenweg 1');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Lindenweg');
  await front.getByRole('link', { name: /Your details/ }).tap();
  await expect(front.getByLabel('Postal address')).toHaveValue('Lindenweg 1');
});
