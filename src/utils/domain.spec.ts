import { expect, it } from 'vitest';
import { registrableDomain } from './domain.ts';

it.each([
  [' https://Login.Example.co.uk:8443/a?b=c ', 'example.co.uk'],
  ['www.example.de/konto', 'example.de'],
  ['anna@mail.example.fr', 'example.fr'],
  ['bücher.de', 'xn--bcher-kva.de'],
  ['corner-shop.myshopify.com', 'corner-shop.myshopify.com'],
  ['android://hash@com.example.app/', null],
  ['http://192.168.0.1/', null],
  ['localhost', null],
  ['two words.com', null],
  ['', null],
])('reads %j as %s', (text, domain) => {
  expect(registrableDomain(text)).toBe(domain);
});
