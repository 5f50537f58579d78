import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileNameFor } from './file-name.ts';

test.for([
  ['Antwort März.pdf', 'application/pdf', 'Antwort März.pdf'],
  ['IMG_1.JPEG', 'image/jpeg', 'IMG_1.JPEG'],
  ['C:\\Users\\me\\scan.png', 'image/jpeg', 'scan.jpg'],
  ['reply 1.2.2027', 'application/pdf', 'reply 1.2.2027.pdf'],
  ['page.html', 'application/pdf', 'page.html.pdf'],
  ['', 'image/png', 'file.png'],
])('%j as %s is named %j', ([given, type, name]) => {
  expect(fileNameFor(given, type)).toBe(name);
});

test('any name becomes one short, visible name with the right ending', async () => {
  const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  await fc.assert(
    fc.property(text, (given) => {
      const name = fileNameFor(given, 'application/pdf');
      expect(name).toMatch(/^(?!\.)[^/\\\p{Cc}\p{Cs}\p{Bidi_Control}]{1,120}\.pdf$/iu);
    }),
  );
});
