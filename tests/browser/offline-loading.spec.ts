import { expect, test } from '../support/browser.ts';
import { sentRequest } from '../support/requests.ts';

test('a record with no copy on the device says so, and loads once back online', async ({
  context,
  server,
  openAs,
  front,
}) => {
  const user = await server.signUp();
  const [first, second] = [await sentRequest(user), await sentRequest(user)];
  await openAs(user, `/requests/${first.id}`);
  await expect(front.getByText(first.reference).first()).toBeVisible();
  await front.getByRole('button', { name: 'Back' }).click();
  const link = front.getByRole('link', { name: second.companyName });
  await expect(link).toBeVisible();

  await context.setOffline(true);
  await link.click();
  await expect(front.getByText('this is not saved on this device')).toBeVisible();
  await context.setOffline(false);
  await expect(front.getByText(second.reference).first()).toBeVisible();
});
