import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {
  ATTACHMENT_TYPES,
  MAX_FILE_BYTES,
  MAX_PIXELS,
  type AttachmentType,
} from '../../../shared/contracts/attachments.contract.ts';
import type { User } from '../account/user.ts';
import type { Core } from '../core.ts';
import { Failure, invalidField } from '../failure.ts';
import { receiveFile, type IncomingFile } from './incoming-file.ts';

const JPEG_QUALITY = 90;
const SHRINK_STEP = 0.8;

// A decoded picture is the largest thing that the server holds in memory.
const oneAtATime = pLimit(1);
sharp.cache(false);

export async function typeOf(file: IncomingFile): Promise<AttachmentType> {
  if (file.sizeBytes === 0) throw invalidField('file', 'file_empty');
  const { value: start } = (await file.read().next()) as IteratorYieldResult<Buffer>;
  const mime = (await fileTypeFromBuffer(start))?.mime.replace('apng', 'png');
  const type = ATTACHMENT_TYPES.find((allowed) => allowed === mime);
  if (!type) throw invalidField('file', 'file_type');
  return type;
}

/** sharp writes no metadata unless asked. Should the result outgrow the limit, it is scaled down. */
async function redraw(original: Buffer): Promise<Buffer> {
  const { autoOrient, format } = await sharp(original, { limitInputPixels: false }).metadata();
  if (autoOrient.width * autoOrient.height > MAX_PIXELS) {
    throw invalidField('file', 'picture_too_large', { max: MAX_PIXELS / 1e6 });
  }
  for (let { width } = autoOrient; ; width = Math.ceil(width * SHRINK_STEP)) {
    const upright = sharp(original, { autoOrient: true, failOn: 'error' }).resize({ width });
    // Optimised coding would hold the whole picture in memory a second time.
    const encoder =
      format === 'png'
        ? upright.png({ adaptiveFiltering: true })
        : upright.jpeg({ quality: JPEG_QUALITY, optimiseCoding: false });
    const picture = await encoder.toBuffer();
    if (picture.length <= MAX_FILE_BYTES) return picture;
  }
}

/** The same picture, upright, with no place, camera, time or thumbnail. */
export function withoutMetadata(core: Core, user: User, file: IncomingFile): Promise<IncomingFile> {
  return oneAtATime(async () => {
    const original = Buffer.concat(await Array.fromAsync(file.read()));
    const picture = await redraw(original).catch((error: unknown) => {
      throw error instanceof Failure ? error : invalidField('file', 'picture_unreadable');
    });
    return receiveFile(core, user, [picture]);
  });
}
