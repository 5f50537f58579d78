import * as fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { stripJpeg, stripPng } from './strip-metadata.ts';

const SECRET = 'Rue Secrète 12';
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`;

const pictures = fc.record({
  format: fc.constantFrom('jpeg', 'png'),
  progressive: fc.boolean(),
  palette: fc.boolean(),
  profile: fc.constantFrom('srgb', 'p3'),
  channels: fc.constantFrom(1, 3, 4),
  orientation: fc.integer({ min: 1, max: 8 }),
  pixels: fc.uint8Array({ minLength: 4, maxLength: 64 }),
});

const asShown = (file) => sharp(file).autoOrient().raw().toBuffer({ resolveWithObject: true });

test('a stripped picture is shown exactly as before, and tells nothing else', async () => {
  await fc.assert(
    fc.asyncProperty(pictures, async ({ format, channels, pixels, orientation, ...options }) => {
      const raw = { width: 24, height: 16, channels };
      const encoded = await sharp(Buffer.alloc(24 * 16 * channels, pixels), { raw })
        .withMetadata({ orientation })
        .withExif({ IFD0: { Artist: 'Rue' }, IFD3: { GPSLatitude: '52/1 31/1 0/1' } })
        .withXmp(XMP)
        .withIccProfile(options.profile)
        .toFormat(format, options)
        .toBuffer();
      const original = Buffer.concat([encoded, Buffer.from(SECRET)]);
      const stripped = Buffer.concat(
        { jpeg: stripJpeg, png: stripPng }[format](original, orientation),
      );

      expect(await asShown(stripped)).toEqual(await asShown(original));
      expect(stripped.includes('Rue')).toBe(false);
      const { exif = [], xmp } = await sharp(stripped).metadata();
      expect(xmp).toBeUndefined();
      expect(exif.length).toBeLessThanOrEqual(orientation > 1 ? 32 : 0);
    }),
  );
});

test('comments go, also between scans and amid padding', async () => {
  const create = { width: 16, height: 16, channels: 3, background: 'red' };
  const plain = await sharp({ create }).jpeg({ progressive: true }).toBuffer();
  const lastScan = plain.lastIndexOf('ffda', undefined, 'hex');
  const comment = Buffer.from('\xff\xff\xfe\0\x05Rue\0\0', 'latin1');
  const commented = Buffer.concat([plain.subarray(0, lastScan), comment, plain.subarray(lastScan)]);
  expect(Buffer.concat(stripJpeg(commented, 1))).toEqual(plain);
});

test.for([
  ['jpeg', stripJpeg],
  ['png', stripPng],
])('a %s that is cut off anywhere is refused', async ([format, strip]) => {
  const create = { width: 16, height: 16, channels: 3, background: 'red' };
  const whole = await sharp({ create }).toFormat(format).toBuffer();
  for (let length = 0; length < whole.length; length++) {
    expect(() => strip(whole.subarray(0, length), 1)).toThrow();
  }
});
