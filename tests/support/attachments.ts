import { randomBytes } from 'node:crypto';
import { glob } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

/** Starts and ends like a PDF, which is all that the server reads of one. */
export function pdfOfSize(size = 1000, text = '') {
  const [start, end] = [Buffer.from(`%PDF-1.7\n%${text}\n`), Buffer.from('\n%%EOF\n')];
  return Buffer.concat([start, randomBytes(size - start.length - end.length), end]);
}

/** A sharp pipeline for a picture whose left half is red and whose right half is blue. */
export function picture(width = 80, height = 40) {
  const block = (background, across) => ({
    create: { width: across, height, channels: 3, background },
  });
  return sharp(block('blue', width))
    .composite([{ input: block('red', width / 2), left: 0, top: 0 }])
    .removeAlpha();
}

/** A sharp pipeline for a picture that does not compress. */
export function noise(width, height) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

export function uploadForm({
  ownerType = 'request',
  ownerId,
  bytes = pdfOfSize(),
  name = 'a.pdf',
}) {
  const form = new FormData();
  form.set('ownerType', ownerType);
  form.set('ownerId', ownerId);
  form.set('file', new Blob([bytes]), name);
  return form;
}

/** `attach(user, { ownerId, ownerType?, bytes?, name? })` gives the answer of the upload. */
export function attach(user, file, headers) {
  return user.post('/attachments', uploadForm(file), headers);
}

/** The paths of all files in a server's store on disk. */
export function storedFiles({ ctx }) {
  return Array.fromAsync(glob(join(ctx.settings.DATA_DIR, 'files/*/*')));
}

/** Taps a button that opens the browser's file dialog, and answers the dialog. */
export async function choose(button, files) {
  const [dialog] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await dialog.setFiles(files);
}
