import { expect, test } from '../support/browser.ts';
import { PASSWORD } from '../support/client.ts';
import { enter } from '../support/locators.ts';

test('wrong input on the first screen is named beside its field, and kept', async ({
  page,
  front,
}) => {
  await page.goto('/');
  const email = front.getByLabel('E-mail');
  await enter(front, 'anna@example', 'short', 'Create account');
  await expect(front.getByRole('alert')).toHaveText([/e-mail address/, /at least 8 characters/]);
  await expect(email).toHaveValue('anna@example');
  await expect(email).toBeFocused();

  await enter(front, 'anna@example.com', PASSWORD, 'Create account');
  await expect(front.getByLabel('Full legal name')).toBeVisible();
});
