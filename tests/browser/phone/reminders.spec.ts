import { addDays } from '../../../src/utils/day.ts';
import { expect, expectAccessible, test } from '../../support/browser.ts';
import { addClaim, EXTERNAL, joinClaim } from '../../support/claims.ts';
import { ok } from '../../support/client.ts';
import { draftComplaint, filedComplaint } from '../../support/complaints.ts';
import { button } from '../../support/locators.ts';
import { customCompany, recordReply, sentRequest, takeStep } from '../../support/requests.ts';

const BERLIN = { timeZone: 'Europe/Berlin' };
const times = (phone) => phone.notifications.pending.map(({ at }) => at.toISOString());

test.beforeEach(({ travelTo }) => travelTo('2027-03-20T12:00:00Z'));

test('asks on a tap, then follows the deadline, the setting and sign-out', async ({
  page,
  server,
  openAs,
  phone,
  front,
}) => {
  const user = await server.signUp(BERLIN);
  const request = await sentRequest(user, { sentAt: '2027-03-10' });
  await openAs(user);
  await expect(front.getByText('Get a reminder')).toBeVisible();
  await expectAccessible(page);
  expect(phone.notifications.permission).toBe('prompt');

  await front.getByRole('button', { name: 'Allow notifications' }).click();
  await expect(front.getByText('Get a reminder')).toBeHidden();
  await expect
    .poll(() => times(phone))
    .toEqual(['04-03', '04-09', '04-11'].map((day) => `2027-${day}T07:00:00.000Z`));
  expect(phone.notifications.pending[0]).toMatchObject({
    title: request.companyName,
    body: 'They have 7 days left to answer.',
  });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await recordReply(user, request, 'extension');
  await phone.resume();
  await expect
    .poll(() => times(phone))
    .toEqual(['06-03', '06-09', '06-11'].map((day) => `2027-${day}T07:00:00.000Z`));

  for (const count of [0, 3]) {
    await page.getByRole('switch', { name: /Deadline reminders/ }).click();
    await expect.poll(() => times(phone)).toHaveLength(count);
  }
  phone.notifications.shown.push(phone.notifications.pending[0]);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => [...times(phone), ...phone.notifications.shown]).toEqual([]);
});

for (const where of ['here', 'on another device']) {
  test(`deleting the account ${where} removes them, shown or not`, async ({
    page,
    server,
    openAs,
    phone,
    front,
  }) => {
    const user = await server.signUp(BERLIN);
    await sentRequest(user);
    phone.notifications.permission = 'granted';
    await openAs(user, '/profile/delete-account');
    await expect.poll(() => times(phone)).toHaveLength(3);
    phone.notifications.shown.push(phone.notifications.pending[0]);

    if (where === 'here') {
      await button(front, 'Delete my account').click();
      await page.getByRole('alertdialog').getByRole('textbox').fill('DELETE');
      await button(page.getByRole('alertdialog'), 'Delete').click();
    } else {
      await ok(user.delete('/users/me'));
      await phone.resume();
    }
    await expect(front.getByText('Your account and all its data are deleted')).toBeVisible();
    await expect.poll(() => [...times(phone), ...phone.notifications.shown]).toEqual([]);
    expect(JSON.stringify([...phone.preferences])).not.toContain(user.id);
  });
}

test('says so when denied, until the system’s settings allow it', async ({
  server,
  openAs,
  phone,
  front,
}) => {
  const user = await server.signUp(BERLIN);
  const request = await sentRequest(user);
  phone.notifications.userAllows = false;
  await openAs(user);
  await front.getByRole('button', { name: 'Allow notifications' }).click();
  await expect(front.getByText('Notifications are off')).toBeVisible();
  await expect(front.getByText(request.companyName)).toBeVisible();

  phone.notifications.permission = 'granted';
  await phone.resume();
  await expect(front.getByText('Notifications are off')).toBeHidden();
  await expect.poll(() => times(phone)).toHaveLength(3);
  await takeStep(user, request, 'close');
  await phone.resume();
  await expect.poll(() => times(phone)).toEqual([]);
});

test('schedules the soonest 60, none in the past, and a tap opens the request', async ({
  page,
  server,
  openAs,
  phone,
}) => {
  const user = await server.signUp(BERLIN);
  const companyId = (await customCompany(user)).id;
  const requests = [];
  for (let days = 0; days < 25; days++)
    requests.push(await sentRequest(user, { companyId, sentAt: addDays('2027-02-22', days) }));
  phone.notifications.permission = 'granted';
  await openAs(user, '/claims');
  await expect.poll(() => times(phone)).toHaveLength(60);
  expect(phone.notifications.shown).toEqual([]);
  expect(times(phone)[0]).toBe('2027-03-21T08:00:00.000Z');

  const reminder = phone.notifications.pending.find(({ body }) => body.includes('tomorrow'));
  await phone.closeApp();
  await phone.tapNotification(reminder);
  await page.context().setOffline(true);
  await page.goto('/');
  await expect(page).toHaveURL(`/requests/${requests[0].id}`);
  await expect.poll(() => times(phone)).toHaveLength(60);
});

test('complaints and claims remind too, until nothing is left to do', async ({
  server,
  openAs,
  phone,
}) => {
  const user = await server.signUp({ ...BERLIN, country: 'AT' });
  const draft = await draftComplaint(server, user);
  const filed = await filedComplaint(server, user);
  const claim = await addClaim(server, { ...EXTERNAL, countries: ['AT'], closesAt: '2027-03-30' });
  const participation = await joinClaim(user, claim);
  phone.notifications.permission = 'granted';
  await openAs(user);
  const days = () => times(phone).map((time) => time.slice(0, 10));
  await expect
    .poll(days)
    .toEqual(['2027-03-22', '2027-03-23', '2027-03-29', '2027-06-21', addDays(draft.fileBy, -30)]);
  expect(phone.notifications.pending.slice(2)).toMatchObject([
    { title: claim.title, body: 'To do: register with the organiser' },
    { title: filed.companyName, body: expect.stringContaining('No news on your complaint') },
    { title: draft.companyName, body: expect.stringMatching(/^File your complaint by .+ 2028/) },
  ]);

  await ok(user.patch(`/participations/${participation.id}`, { registered: true }));
  await ok(user.post(`/complaints/${filed.id}/resolve`, {}));
  await takeStep(user, { id: draft.requestId }, 'close');
  await phone.resume();
  await expect.poll(days).toEqual([]);
});
