import { expect, it } from 'vitest';
import { complaintLanguage } from './authority-choice.ts';

it.each([
  ['fr', ['en', 'fr', 'nl', 'de'], 'fr'],
  ['pl', ['en', 'fr', 'nl', 'pl'], 'nl'],
  ['pl', ['en', 'de', 'pl'], 'de'],
  ['pl', ['en', 'pl'], 'pl'],
  ['pl', ['en'], 'en'],
])('a speaker of %s, with %j at hand, writes to Belgium in %s', (own, available, expected) => {
  expect(complaintLanguage({ languages: ['nl', 'fr', 'de'] }, own, available)).toBe(expected);
});
