import sharp from 'sharp';
import { MAX_FILE_BYTES } from '../../src/shared/contracts/attachments.contract.ts';
import { attach, choose, noise, pdfOfSize, picture } from '../support/attachments.ts';
import { expect, expectAccessible, test as base } from '../support/browser.ts';
import { ok } from '../support/client.ts';
import { download } from '../support/downloads.ts';
import { button } from '../support/locators.ts';
import { sentRequest } from '../support/requests.ts';

const test = base.extend({
  item: async ({ server, openAs, page }, use) => {
    const user = await server.signUp();
    const { id } = await sentRequest(user);
    await use({
      id,
      open: (path = `/requests/${id}`) => openAs(user, path),
      add: (file) => ok(attach(user, { ownerId: id, ...file })),
      stored: () => ok(user.get(`/attachments?ownerType=request&ownerId=${id}`)),
      content: (attachment) => ok(user.get(`/attachments/${attachment.id}`)),
      section: page.getByRole('region', { name: 'Attachments' }),
    });
  },
});

const pdf = (name, size) => ({ name, mimeType: 'application/pdf', buffer: pdfOfSize(size) });

test('files are added, previewed, downloaded and removed', async ({ page, item }) => {
  const { section } = item;
  const reply = pdf('Reply <b>.pdf');
  const photo = {
    name: 'shot.png',
    mimeType: 'image/png',
    buffer: await picture().png().toBuffer(),
  };
  await item.open();
  await choose(button(section, 'Files'), reply);
  await choose(button(section, 'Gallery'), photo);
  await choose(button(section, 'Camera'), photo);
  await expect(button(section, /kB$/)).toHaveCount(3);
  await expectAccessible(page);

  expect((await download(button(section, /^Reply <b>\.pdf/))).bytes).toEqual(reply.buffer);

  await button(section, /^shot\.png/)
    .first()
    .click();
  await expect(page.getByRole('img', { name: 'shot.png' })).toHaveJSProperty('naturalWidth', 80);
  expect((await download(button(page, 'Download'))).name).toBe('shot.png');
  await expectAccessible(page);
  await button(page, 'Close').click();

  for (const [answer, left] of [
    ['Cancel', 3],
    ['Remove', 2],
  ]) {
    await button(section, 'Remove Reply <b>.pdf').click();
    await button(page.getByRole('alertdialog'), answer).click();
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
    await expect(section.getByRole('listitem')).toHaveCount(left);
    expect(await item.stored()).toHaveLength(left);
  }
});

test('a refusal names its cause and stops no other file', async ({ item }) => {
  const { section } = item;
  await item.open();
  const text = { ...pdf('notes.pdf'), buffer: Buffer.from('notes') };
  await choose(button(section, 'Files'), [text, pdf('big.pdf', MAX_FILE_BYTES + 1), pdf('ok.pdf')]);
  await expect(section.getByRole('alert')).toHaveText([
    'This file is not a PDF, JPG or PNG.',
    'This file is larger than 10 MB.',
  ]);
  await expect(button(section, /^ok\.pdf/)).toBeVisible();
  await expect(button(section, 'Try again')).toHaveCount(0);
});

test('a photo over 10 MB is scaled down and stays upright', async ({ item }) => {
  const sideways = noise(4800, 3600).withMetadata({ orientation: 6 });
  const buffer = await sideways.jpeg({ quality: 95 }).toBuffer();
  expect(buffer.length).toBeGreaterThan(MAX_FILE_BYTES);
  await item.open();
  await choose(button(item.section, 'Gallery'), {
    name: 'big.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(button(item.section, /^big\.jpg/)).toBeVisible({ timeout: 45_000 });
  const { width, height } = await sharp(await item.content((await item.stored())[0])).metadata();
  expect(width / height).toBeCloseTo(3 / 4);
});

// Chromium reads no HEIC, so a WebP under that name stands for a format that only the device reads.
test("an iPhone's photo is sent as JPEG", async ({ item }) => {
  const photo = { name: 'IMG_1.HEIC', mimeType: 'image/heic' };
  await item.open();
  await choose(button(item.section, 'Files'), {
    ...photo,
    buffer: await picture().webp().toBuffer(),
  });
  await expect(button(item.section, /^IMG_1\.jpg/)).toBeVisible();
  expect(await item.stored()).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

test('going back leaves no preview over the next screen', async ({ page, item, front }) => {
  await item.add({ name: 'shot.png', bytes: await picture().png().toBuffer() });
  await item.open('/requests');
  await front.locator(`a[href$="${item.id}"]`).first().click();
  await button(item.section, /^shot\.png/).click();
  await button(page, 'Download').click({ trial: true });
  await page.goBack();
  await expect(page.locator('ion-modal')).toHaveCount(0);
});

test('offline, the list stays and a file waits for another try', async ({ page, item }) => {
  const { section } = item;
  await item.add({ name: 'first.pdf' });
  await item.open();
  await expect(button(section, /^first\.pdf/)).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(button(section, /^first\.pdf/)).toBeVisible();
  await choose(button(section, 'Files'), pdf('second.pdf'));
  await expect(section.getByRole('alert')).toContainText('Try later');

  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route('**/api/**', (route) => released.then(() => route.continue()));
  await button(section, 'Try again').click();
  await expect(section.getByRole('progressbar', { name: 'Uploading second.pdf' })).toBeVisible();
  release();
  await expect(button(section, /^second\.pdf/)).toBeVisible();
  expect(await item.stored()).toHaveLength(2);
});

test.describe('the ID editor', () => {
  /** A white card whose secrets are three green squares, and a name in its metadata. */
  async function openCard(page, item) {
    const block = (width, height, background) => ({
      create: { width, height, channels: 3, background },
    });
    const secrets = [
      [100, 100],
      [470, 280],
      [800, 450],
    ].map(([left, top]) => ({ left, top }));
    const buffer = await sharp(block(1000, 600, 'white'))
      .composite(secrets.map((at) => ({ ...at, input: block(60, 40, 'lime') })))
      .withExif({ IFD0: { Artist: 'Card Holder' } })
      .jpeg()
      .toBuffer();
    await item.open();
    await button(item.section, 'Black out an ID photo').click();
    const editor = page.locator('ion-modal');
    await choose(button(editor, 'Gallery'), { name: 'id.jpg', mimeType: 'image/jpeg', buffer });
    await expectAccessible(page);
    const { x, y, width, height } = await editor
      .getByRole('img', { name: 'Your ID photo' })
      .boundingBox();
    return {
      editor,
      buffer,
      at: (across, down) => ({ x: x + across * width, y: y + down * height }),
    };
  }

  async function countPixels(bytes, matches) {
    const pixels = await sharp(bytes).removeAlpha().raw().toBuffer();
    let count = 0;
    for (let at = 0; at < pixels.length; at += 3)
      if (matches(...pixels.subarray(at, at + 3))) count++;
    return count;
  }
  const isSecret = (red, green, blue) => green - Math.max(red, blue) > 60;
  const isStamp = (red, green) => red - green > 40;

  test('sends no pixel that was blacked out by mouse, touch or keyboard', async ({
    page,
    item,
  }) => {
    const { editor, buffer, at } = await openCard(page, item);
    const uploads = [];
    page.on('request', (call) => call.method() !== 'GET' && uploads.push(call.url()));
    await page.evaluate(() => {
      const { send } = XMLHttpRequest.prototype;
      XMLHttpRequest.prototype.send = function (body) {
        if (body instanceof FormData) window.sentFile = body.get('file');
        send.call(this, body);
      };
    });

    await page.mouse.move(...Object.values(at(0.2, 0.3)));
    await page.mouse.down();
    await page.mouse.move(...Object.values(at(0.05, 0.1)), { steps: 4 });
    await page.mouse.up();
    const device = await page.context().newCDPSession(page);
    for (const [type, ...touchPoints] of [
      ['touchStart', at(0.75, 0.7)],
      ['touchMove', at(0.8, 0.8)],
      ['touchMove', at(0.9, 0.9)],
      ['touchEnd'],
    ]) {
      await device.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await button(editor, 'Add a box').press('Enter');
    await expect(button(editor, 'Black box 3')).toBeFocused();
    for (const key of ['ArrowUp', 'ArrowUp', 'Shift+ArrowDown', 'Shift+ArrowDown']) {
      await page.keyboard.press(key);
    }
    await expectAccessible(page);

    const { bytes: saved } = await download(button(editor, 'Save for your e-mail'));
    expect(uploads).toEqual([]);
    await button(editor, 'Attach this copy').click();
    await expect(button(item.section, /^ID copy\.jpg/)).toBeVisible();
    expect(uploads).toHaveLength(1);
    const sent = Buffer.from(await page.evaluate(async () => [...(await window.sentFile.bytes())]));

    expect(await countPixels(buffer, isSecret)).toBeGreaterThan(7000);
    for (const copy of [saved, sent, await item.content((await item.stored())[0])]) {
      expect(await countPixels(copy, isSecret)).toBe(0);
      expect(await countPixels(copy, isStamp)).toBeGreaterThan(3000);
      expect(copy.includes('Card Holder')).toBe(false);
    }
  });

  test('asks before work is lost', async ({ page, item }) => {
    const { editor, at } = await openCard(page, item);
    for (const { x, y } of [at(0.2, 0.2), at(0.7, 0.7)]) await page.touchscreen.tap(x, y);
    await expect(button(editor, /^Black box/)).toHaveCount(2);
    await button(editor, 'Remove box').click();
    await expect(button(editor, /^Black box/)).toHaveCount(1);
    await button(editor, 'Close').click();
    await button(page.getByRole('alertdialog'), 'Discard').click();
    await expect(editor).toHaveCount(0);
    expect(await item.stored()).toEqual([]);
  });
});
