import { expect, expectAccessible, test } from '../support/browser.ts';
import { addClaim, EXTERNAL, joinClaim } from '../support/claims.ts';
import { ok } from '../support/client.ts';
import { button } from '../support/locators.ts';
import { catchPages } from '../support/mail-links.ts';
import { customCompany, draftRequest } from '../support/requests.ts';

async function answerAndJoin(front, answer, { consent = true } = {}) {
  await front.getByRole('radio', { name: answer }).click();
  if (consent) await front.getByRole('checkbox').check();
  await button(front, 'Join').click();
}

for (const [mode, fields, standing] of [
  ['a handover', {}, 'The claim organiser will contact you'],
  ['an external', EXTERNAL, 'To do: register with the organiser'],
]) {
  test(`acceptance 8: an ineligible user cannot join ${mode} claim`, async ({
    server,
    openAs,
    front,
  }) => {
    const [user, claim] = [await server.signUp(), await addClaim(server, fields)];
    await openAs(user, '/claims');
    await front.getByRole('link', { name: claim.title }).click();
    await answerAndJoin(front, 'No', { consent: false });
    await expect(front.getByText("You don't appear eligible")).toBeInViewport();
    expect(await ok(user.get('/participations'))).toEqual([]);
  });

  test(`acceptance 9: an eligible user joins ${mode} claim`, async ({
    server,
    openAs,
    front,
    page,
  }) => {
    const [user, claim] = [await server.signUp(), await addClaim(server, fields)];
    await openAs(user, '/claims');
    await front.getByRole('link', { name: claim.title }).click();
    await expect(front.getByText('guidance, not legal advice')).toBeVisible();
    await answerAndJoin(front, 'Yes', { consent: false });
    await expect(front.getByText('Tick this to join.')).toBeVisible();
    await expectAccessible(page);
    await answerAndJoin(front, 'Yes');
    await expect(front.getByRole('heading', { name: standing })).toBeInViewport();
    await expectAccessible(page);

    await button(front, 'Back').click();
    await button(front, 'My claims').click();
    await expect(front.getByRole('link')).toHaveText([
      new RegExp(`${claim.title}\\s*Submitted\\s*${standing}`),
    ]);
    expect(await ok(user.get('/participations'))).toMatchObject([{ status: 'submitted' }]);
  });
}

test('registering stays a to-do until the user confirms it', async ({
  server,
  openAs,
  front,
  page,
}) => {
  const user = await server.signUp();
  await joinClaim(user, await addClaim(server, EXTERNAL));
  const urls = await catchPages(page);
  await openAs(user, '/claims');
  await front.getByRole('link', { name: 'To do: register' }).click();
  await button(front, 'Go to the organiser').click();
  await expect.poll(() => urls).toEqual([EXTERNAL.joinUrl]);
  await expect(front).toContainText('You have not joined yet');
  await expect(front).not.toContainText('will contact you');

  await button(front, 'I registered with the organiser').click();
  await expect(front).toContainText('You said that you registered');
  await button(front, 'Back').click();
  await expect(button(front, 'My claims')).toBeVisible();
  await expect(front).not.toContainText('To do');
});

test('an opt-out claim names the cost, and can be withdrawn and joined again', async ({
  server,
  openAs,
  front,
  page,
}) => {
  const user = await server.signUp();
  const claim = await addClaim(server, { ...EXTERNAL, optMode: 'opt-out', cost: 'Up to 18%.' });
  await openAs(user, `/claims/${claim.id}`);
  await answerAndJoin(front, 'Yes');
  await expect(front.getByRole('status')).toContainText(/may be covered already.*Up to 18%/s);
  await expect(front).not.toContainText('To do');

  await button(front, 'Withdraw').click();
  await expect(page.getByRole('alertdialog')).toContainText('in this app only');
  await button(page.getByRole('alertdialog'), 'Withdraw').click();
  await expect(front.getByRole('checkbox')).not.toBeChecked();
  await answerAndJoin(front, 'Yes');
  await expect(button(front, 'Withdraw')).toBeVisible();
  expect(await ok(user.get('/participations'))).toHaveLength(2);
});

test('a claim past its date has no Join button', async ({ server, openAs, front }) => {
  const claim = await addClaim(server, { closesAt: '2020-01-01' });
  await openAs(await server.signUp(), `/claims/${claim.id}`);
  await expect(front).toContainText('This claim is closed');
  await expect(button(front, 'Join')).toHaveCount(0);
});

test('changed questions are asked afresh', async ({ server, openAs, front }) => {
  const [user, claim] = [await server.signUp(), await addClaim(server)];
  await openAs(user, `/claims/${claim.id}`);
  await expect(button(front, 'Join')).toBeVisible();
  const questions = [{ id: 'customer', text: 'Are you an employee?', requiredAnswer: true }];
  await ok(server.admin.patch(`/admin/claims/${claim.id}`, { questions }));
  await answerAndJoin(front, 'Yes');
  await expect(front).toContainText('This claim has just changed');
  await expect(front.getByRole('group', { name: 'Are you an employee?' })).toBeVisible();
  await expect(front.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
  expect(await ok(user.get('/participations'))).toEqual([]);
});

test('a Dutch user sees real claims with their reasons, also offline', async ({
  server,
  openAs,
  front,
  page,
  context,
}) => {
  const user = await server.signUp({ country: 'NL' });
  const { id: companyId } = await customCompany(user, { domain: 'www.tiktok.com' });
  await draftRequest(user, { companyId });
  const claims = await ok(user.get('/claims'));
  await joinClaim(user, claims[1]);
  await openAs(user, '/claims');
  await expect(front.getByRole('link').first()).toContainText(/TikTok.*You have a request/s);
  await expect(front.getByRole('link')).toHaveCount(8);
  await expectAccessible(page);
  await button(front, 'Eligible only').click();
  await front.getByRole('link').first().click();
  await expect(front).toContainText('We have not confirmed that this claim is still open');
  await button(front, 'Join').click();
  await expect(front.getByRole('radio', { name: 'Yes' })).toBeInViewport();

  await context.setOffline(true);
  await answerAndJoin(front, 'Yes');
  await expect(front.getByRole('alert')).toContainText("You're offline");
  await expect(front.getByRole('checkbox')).toBeChecked();
  await button(front, 'Back').click();
  await expect(front.getByRole('link')).toHaveCount(6);

  await context.setOffline(false);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(front.getByRole('link')).toHaveCount(8);
  await button(front, 'My claims').click();
  await expect(front.getByRole('link')).toContainText([claims[1].title]);
});
