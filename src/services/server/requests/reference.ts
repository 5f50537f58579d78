import { randomInt } from 'node:crypto';

/** No vowels, so no words, and no 0 or 1 to take for a letter. */
const SIGNS = '23456789BCDFGHJKMNPQRTVWX';

export function newReference(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => SIGNS[randomInt(SIGNS.length)]).join('');
  return `DR-${group()}-${group()}`;
}
