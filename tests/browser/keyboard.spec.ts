import { expect, settled, test } from '../support/browser.ts';
import { ok, PASSWORD } from '../support/client.ts';

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

/** Presses Tab until the target, or the element that hosts it, has the focus. */
async function tabTo(page, target) {
  await expect(target).toBeVisible();
  await settled(page);
  for (let presses = 0; presses < 80; presses += 1) {
    if (await target.evaluate((element) => element.matches(':focus'))) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`The keyboard never reaches ${target}`);
}

test('from sign-up to a recorded reply, and through every tab, by keyboard alone', async ({
  page,
  server,
  front,
}) => {
  const press = async (target, key = 'Enter') => {
    await tabTo(page, target);
    await page.keyboard.press(key);
  };
  const type = async (target, text) => {
    await tabTo(page, target);
    await page.keyboard.type(text);
  };
  const button = (name) => front.getByRole('button', { name, exact: true });

  await page.goto('/');
  await type(front.getByLabel('E-mail'), 'keys@example.com');
  await type(front.getByLabel('Password'), `${PASSWORD}\n`);
  await type(front.getByLabel('Full legal name'), 'Kim Keys');
  await type(front.getByLabel('Country'), 'Irel');
  await press(front.getByLabel('Full legal name'));

  await press(button('New request'));
  await type(front.getByRole('searchbox'), 'netflix');
  await expect(front.getByText('1 company found')).toBeVisible();
  await press(front.getByRole('link', { name: /Netflix/ }));
  await press(front.getByRole('radio', { name: /^See my data/ }), 'ArrowDown');
  await press(button('Save draft'));
  await press(button('Mark as sent'));
  await press(button('They replied'));
  await press(front.getByRole('radio', { name: 'They answered', exact: true }), 'Space');
  await press(button('Save'));
  await expect(front.locator('.badge')).toHaveText('Answered');
  await press(button('Back'));
  await expect(front.getByRole('heading', { level: 1 })).toHaveText('Requests');

  for (const name of ['Leaks', 'Claims', 'Profile']) {
    await press(page.getByRole('tab', { name }));
    await expect(front.getByRole('heading', { level: 1 })).toHaveText(name);
  }

  const { token } = await ok(
    server.anonymous.post('/auth/login', { email: 'keys@example.com', password: PASSWORD }),
  );
  const requests = await ok(
    server.anonymous.get('/requests', { authorization: `Bearer ${token}` }),
  );
  expect(requests).toMatchObject([{ type: 'erase_full', status: 'answered' }]);
});
