import { expect, test } from 'vitest';
import { emailSchema } from './fields.ts';

test.for([
  ' Privacy@Example.com ',
  '<privacy@example.com>',
  '"Privacy, Team" <privacy@example.com>',
  'mailto:privacy@example.com',
  'MAILTO:privacy@example.com?subject=My%20data',
])('an address copied as %s is read as the address alone', (text) => {
  expect(emailSchema.parse(text)).toBe('privacy@example.com');
});

test.for([
  'a@example.com <b@example.com>',
  'A <a@example.com>, B <b@example.com>',
  'mailto:a@example.com,b@example.com',
  'Anna <anna>',
])('%s is not one address', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});
