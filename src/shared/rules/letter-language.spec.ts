import { expect, it } from 'vitest';
import { defaultLetterLanguage } from './letter-language.ts';

it.each([
  ['the one that the company asks for', { language: 'de', countries: ['FR'] }, 'fr', 'de'],
  ["the user's where it serves their country", { language: null, countries: ['FR'] }, 'fr', 'fr'],
  ["the user's where it serves all", { language: null, countries: [] }, 'fr', 'fr'],
  ['English where it does not', { language: null, countries: ['DE'] }, 'fr', 'en'],
  ['the next where one has no letters', { language: 'ja', countries: [] }, 'fr', 'fr'],
  ['English where neither has', { language: 'ja', countries: [] }, 'tr', 'en'],
])("a letter's language is %s", (_case, company, language, expected) => {
  expect(defaultLetterLanguage(company, { language, country: 'FR' }, ['en', 'de', 'fr'])).toBe(
    expected,
  );
});
