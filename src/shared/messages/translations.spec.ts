import { IntlMessageFormat } from 'intl-messageformat';
import { globSync, readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { flattenMessages } from '../../utils/messages.ts';
import { LETTER_LANGUAGES } from '../letters/letter-texts.ts';
import { INTERFACE_LANGUAGES } from './languages.ts';

const PLURAL = 6;
const read = (path) => flattenMessages([JSON.parse(readFileSync(path, 'utf8'))]);

function elementsOf(template) {
  const within = (elements) =>
    elements.flatMap((element) => [
      element,
      ...Object.values(element.options ?? {}).flatMap(({ value }) => within(value)),
    ]);
  return within(new IntlMessageFormat(template, 'en', undefined, { ignoreTag: true }).getAst());
}

function placeholdersOf(template) {
  const named = elementsOf(template).filter(({ type, value }) => type !== 0 && value);
  return [...new Set(named.map(({ value }) => value))].sort();
}

/** Articles, paragraphs and time limits. A language may add the regulation's own number. */
function numbersOf(template) {
  const numbers = template.replace(/2016\/679|=\d+/g, '').match(/\d+/g) ?? [];
  return [...new Set(numbers)].sort();
}

/** The plural forms that whole numbers take in a language and the template lacks. */
function lackingForms(template, language) {
  const rules = new Intl.PluralRules(language);
  const plurals = elementsOf(template).filter(({ type }) => type === PLURAL);
  const counts = Array.from({ length: 200 }, (_, count) => count + 1);
  return plurals.flatMap(({ options }) =>
    counts.filter((count) => !options[`=${count}`] && !options[rules.select(count)]).slice(0, 1),
  );
}

describe.each([
  ['src/shared/messages', INTERFACE_LANGUAGES],
  ['src/shared/letters/texts', LETTER_LANGUAGES],
])('%s', (root, listed) => {
  const languages = readdirSync(root).filter((name) => /^[a-z]{2}$/.test(name));
  const filesOf = (language) => globSync('**/*.json', { cwd: `${root}/${language}` }).sort();

  test('lists exactly the languages that have a folder', () => {
    expect([...listed].sort()).toEqual(languages);
  });

  test('no two files define one key, as the later would hide the earlier', () => {
    const keys = filesOf('en').flatMap((file) => Object.keys(read(`${root}/en/${file}`)));
    expect(keys.filter((key, at) => keys.indexOf(key) !== at)).toEqual([]);
  });

  test.each(languages)('[%s] has the keys, placeholders and numbers of English', (language) => {
    expect(filesOf(language)).toEqual(filesOf('en'));
    for (const file of filesOf('en')) {
      const [english, texts] = [read(`${root}/en/${file}`), read(`${root}/${language}/${file}`)];
      expect.soft(Object.keys(texts).sort(), file).toEqual(Object.keys(english).sort());
      for (const [key, text] of Object.entries(texts).filter(([key]) => key in english)) {
        expect.soft(text.trim(), key).not.toBe('');
        expect.soft(placeholdersOf(text), key).toEqual(placeholdersOf(english[key]));
        expect.soft(numbersOf(text), key).toEqual(numbersOf(english[key]));
        expect.soft(lackingForms(text, language), key).toEqual([]);
      }
    }
  });
});
