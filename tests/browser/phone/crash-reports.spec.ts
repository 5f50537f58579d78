import { expect, test } from '../../support/browser.ts';
import { sentRequest } from '../../support/requests.ts';

const SWITCH = { name: /Send crash reports/ };

/** An uncaught error, kept off the console, where it would fail the test. */
async function crash(page, message) {
  await page.evaluate((message) => {
    const { error } = console;
    console.error = () => (console.error = error);
    const failure = new TypeError(message);
    failure.stack += `\n    at save (${location.origin}/chunk-AB12CD34.js:1:917)\n    at ${location.href}:1:1`;
    dispatchEvent(new ErrorEvent('error', { error: failure, cancelable: true }));
  }, message);
}

test('a build without Firebase starts and offers no crash reports', async ({
  server,
  openAs,
  front,
}) => {
  await openAs(await server.signUp(), '/profile');
  await expect(front.getByRole('switch', { name: /Deadline reminders/ })).toBeVisible();
  await expect(front.getByRole('switch', SWITCH)).toHaveCount(0);
});

test.describe('with Firebase', () => {
  test.use({ withFirebase: true });

  test('reports only between consent and sign-out, and nothing personal', async ({
    page,
    server,
    openAs,
    phone,
    front,
  }) => {
    const calls = (method) => phone.callsTo('FirebaseCrashlytics', method);
    const user = await server.signUp({ email: 'marker@example.com', fullName: 'Marker Name' });
    const request = await sentRequest(user, { note: 'Marker note' });
    await openAs(user, '/profile');
    await expect.poll(() => calls('deleteUnsentReports')).toHaveLength(1);
    await crash(page, 'Before consent');
    expect(JSON.stringify(calls())).not.toContain(user.id);

    await front.getByRole('switch', SWITCH).click();
    await expect.poll(() => calls('setEnabled')).toEqual([{ enabled: false }, { enabled: true }]);
    expect(calls('setUserId').at(-1)).toEqual({ userId: user.id });
    await phone.openLink(`${server.url}/requests/${request.id}?q=marker`);
    await expect(front.getByText(request.companyName).first()).toBeVisible();
    await crash(page, `${user.email} ${request.letterText}`);

    const stacktrace = [
      { fileName: 'chunk-AB12CD34.js', lineNumber: 1, functionName: 'column 917' },
    ];
    await expect
      .poll(() => calls('recordException'))
      .toEqual([{ message: 'TypeError', stacktrace }]);
    expect(calls('log')).toContainEqual({ message: 'screen requests :id' });
    expect(JSON.stringify(calls())).not.toMatch(
      new RegExp(`marker|example|http|${request.id}`, 'i'),
    );

    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect.poll(() => calls('deleteUnsentReports')).toHaveLength(2);
    expect(calls('setEnabled').at(-1)).toEqual({ enabled: false });
    expect(calls('setUserId').at(-1)).toEqual({ userId: '' });
  });
});
