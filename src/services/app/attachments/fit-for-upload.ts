import { MAX_FILE_BYTES, MAX_PIXELS } from '../../../shared/contracts/attachments.contract.ts';
import { decodePicture, drawPicture, jpegOf } from './pictures.ts';

/** Within the 4096 × 4096 pixels that a canvas may have on an iPhone. */
const SCALED_PIXELS = 12_000_000;

async function needsRedrawing(file: File): Promise<boolean> {
  if (file.size > MAX_FILE_BYTES || /hei[cf]$/i.test(file.type || file.name)) return true;
  const bitmap = await decodePicture(file);
  const pixels = bitmap ? bitmap.width * bitmap.height : 0;
  bitmap?.close();
  return pixels > MAX_PIXELS;
}

/** An iPhone's HEIC or a photo past the limits becomes a JPEG. Any other file stays as it is. */
export async function fitForUpload(file: File): Promise<File> {
  if (!(await needsRedrawing(file))) return file;
  for (let pixels = SCALED_PIXELS; ; pixels /= 2) {
    const canvas = await drawPicture(file, pixels);
    if (!canvas) return file;
    const jpeg = await jpegOf(canvas, file.name.replace(/\.\w+$/, ''));
    if (jpeg.size <= MAX_FILE_BYTES) return jpeg;
  }
}
