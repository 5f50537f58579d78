import { unzipSync } from 'fflate';
import { cacheFile } from '../../stand-ins/bridge/file-plugins.ts';
import { attach, choose, pdfOfSize, picture } from '../../support/attachments.ts';
import { expect, settled, test } from '../../support/browser.ts';
import { ok } from '../../support/client.ts';
import { button } from '../../support/locators.ts';
import { sentRequest } from '../../support/requests.ts';

const photo = async (name) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await picture().jpeg().toBuffer(),
});

test('a large export reaches the share sheet whole, and is removed afterwards', async ({
  page,
  server,
  openAs,
  phone,
  front,
}) => {
  const user = await server.signUp();
  const bytes = pdfOfSize(4_000_000);
  await ok(attach(user, { ownerId: (await sentRequest(user)).id, bytes }));
  await page.clock.install();
  await openAs(user, '/profile');

  phone.nextSheet = 'cancel';
  await front.getByRole('button', { name: 'Export my data' }).click();
  await expect.poll(() => phone.callsTo('Share')).toHaveLength(1);
  await expect.poll(() => phone.files.size).toBe(0);
  await expect(front.locator('[aria-busy=true]')).toHaveCount(0);
  await expect(page.locator('ion-toast')).toHaveCount(0);

  await front.getByRole('button', { name: 'Export with files' }).click();
  await expect.poll(() => phone.shared.length).toBe(1);
  expect(Object.values(unzipSync(phone.shared[0].bytes)).some((file) => bytes.equals(file))).toBe(
    true,
  );
  await expect(front.locator('[aria-busy=true]')).toHaveCount(0);
  expect(phone.files.size).toBe(phone.platform === 'android' ? 1 : 0);
  await page.clock.fastForward('05:00');
  await expect.poll(() => phone.files.size).toBe(0);
});

test('camera, gallery and picker attach, and cancelling is no error', async ({
  page,
  server,
  openAs,
  phone,
  front,
}) => {
  const user = await server.signUp();
  await openAs(user, `/requests/${(await sentRequest(user)).id}`);

  for (const name of ['Camera', 'Gallery', 'Files']) {
    phone.nextSheet = 'cancel';
    await button(front, name).click();
    await expect.poll(() => phone.nextSheet).toBeUndefined();
  }
  await choose(button(front, 'Camera'), await photo('IMG_1.jpg'));
  await expect(front.getByRole('button', { name: 'Remove photo.jpg' })).toHaveCount(1);
  expect(phone.files.size).toBe(0);
  await choose(button(front, 'Gallery'), [await photo('IMG_2.jpg'), await photo('IMG_3.jpg')]);
  await expect(front.getByRole('button', { name: 'Remove photo.jpg' })).toHaveCount(3);
  await choose(button(front, 'Files'), {
    name: 'Réponse 1.pdf',
    mimeType: 'application/pdf',
    buffer: pdfOfSize(),
  });
  await expect(front.getByRole('button', { name: 'Remove Réponse 1.pdf' })).toBeVisible();
  // On Android these are the user's own files.
  expect(phone.files.size).toBe(phone.platform === 'android' ? 3 : 0);
  await expect(page.locator('ion-toast')).toHaveCount(0);

  phone.nextSheet = 'deny';
  await button(front, 'Camera').click();
  await expect(page.locator('ion-toast')).toContainText('Allow it in your phone');
});

test('a photo survives the app being closed behind the camera @android', async ({
  page,
  server,
  openAs,
  phone,
  front,
}) => {
  const user = await server.signUp();
  const { id } = await sentRequest(user);
  await openAs(user, `/requests/${id}`);
  phone.nextSheet = 'never';
  await front.getByRole('button', { name: 'Camera' }).click();
  await expect.poll(() => phone.callsTo('Camera')).toHaveLength(1);
  await phone.closeApp();

  const data = cacheFile(phone, 'IMG_1.jpg', 'image/jpeg', (await photo()).buffer);
  const result = { pluginId: 'Camera', methodName: 'getPhoto', success: true, data };
  await phone.emit('App', 'appRestoredResult', result, { retain: true });
  await page.goto('/');
  await expect(page).toHaveURL(`/requests/${id}`);
  await expect(front.getByRole('button', { name: 'Remove photo.jpg' })).toHaveCount(1);
});

test('Back closes a sheet and stays on the screen @android', async ({
  page,
  server,
  openAs,
  phone,
  front,
}) => {
  const user = await server.signUp();
  const { id } = await sentRequest(user);
  await openAs(user, `/requests/${id}`);
  await front.getByRole('button', { name: 'Black out an ID photo' }).click();
  await expect(page.getByRole('heading', { name: 'ID copy' })).toBeVisible();
  await settled(page);
  await phone.pressBack();
  await expect(page.getByRole('heading', { name: 'ID copy' })).toBeHidden();
  await expect(page).toHaveURL(`/requests/${id}`);
});
