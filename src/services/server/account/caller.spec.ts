import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { deviceOf, networkOf } from './caller.ts';

test('every spelling of an address in one /64 is one network', async () => {
  const groups = fc.array(fc.constantFrom('0', '1', 'db8', 'ffff'), { minLength: 4, maxLength: 4 });
  await fc.assert(
    fc.property(groups, groups, (network, host) => {
      const full = [...network, ...host].join(':');
      const short = new URL(`http://[${full}]`).hostname.slice(1, -1);
      expect([networkOf(full), networkOf(short)]).toEqual(Array(2).fill(network.join(':')));
    }),
  );
});

test('an IPv4 address stays itself', () => {
  expect(['192.0.2.1', '::ffff:192.0.2.1'].map(networkOf)).toEqual(['192.0.2.1', '192.0.2.1']);
});

test.each([
  [
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1',
    'Safari, iPhone',
  ],
  ['Mozilla/5.0 (Linux; Android 15; wv) Chrome/140.0 Mobile Safari/537.36', 'Data Rights, Android'],
  ['Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0', 'Edge, Windows'],
  ['curl/8.0', null],
])('%s is %s', (userAgent, device) => {
  expect(deviceOf(userAgent)).toBe(device);
});
