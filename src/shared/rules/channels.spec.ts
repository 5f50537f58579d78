import { expect, it } from 'vitest';
import { channelsFor } from './channels.ts';
import { withContact } from './recipient.ts';

const none = { email: null, formUrl: null, address: null, preferredChannel: null };
const all = {
  email: 'a@example.com',
  formUrl: 'https://example.com',
  address: 'Street 1',
  preferredChannel: 'form',
};

it('offers only the ways that have a recipient, the preferred first', () => {
  expect(channelsFor(all)).toEqual(['form', 'email', 'post']);
  expect(channelsFor({ ...none, address: 'Street 1' })).toEqual(['post']);
  expect(channelsFor(none)).toEqual([]);
});

it('puts an address that bounced last, and one that the user supplies first', () => {
  const recipient = { ...all, preferredChannel: 'email' };
  expect(channelsFor(recipient, [all.email])).toEqual(['form', 'post', 'email']);
  expect(channelsFor(withContact(all, { email: 'b@example.com' }), [all.email])[0]).toBe('email');
});
