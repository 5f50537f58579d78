import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { mailtoLink } from './mailto.ts';

const to = 'privacy@example.com';

it('encodes as RFC 6068 asks', () => {
  const draft = { to: 'a+b?c@bücher.example', subject: 'Two\nlines', body: '100% & a+b#c\n{name}' };
  expect(mailtoLink(draft).url).toBe(
    'mailto:a%2Bb%3Fc@xn--bcher-kva.example?subject=Two%20lines&body=100%25%20%26%20a%2Bb%23c%0D%0A%7Bname%7D',
  );
});

it('carries any text unchanged, and in no other field', async () => {
  const lines = fc.array(fc.string({ unit: 'grapheme' }));
  await fc.assert(
    fc.property(lines, (all) => {
      const { searchParams } = new URL(mailtoLink({ to, subject: 's', body: all.join('\n') }).url);
      expect([...searchParams]).toEqual([
        ['subject', 's'],
        ['body', all.join('\r\n')],
      ]);
    }),
  );
});

it('measures after encoding, and leaves a long letter out rather than cut it', () => {
  expect(mailtoLink({ to, subject: 's', body: 'a'.repeat(400) }, 1800).hasBody).toBe(true);
  expect(mailtoLink({ to, subject: 's', body: 'α'.repeat(400) }, 1800)).toEqual({
    url: `mailto:${to}?subject=s`,
    hasBody: false,
  });
});
