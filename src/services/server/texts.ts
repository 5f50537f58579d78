import { globSync, readFileSync } from 'node:fs';
import type { Problem } from '../../shared/contracts/errors.ts';
import { interfaceLanguageFor } from '../../shared/messages/languages.ts';
import { formatMessage, type Values } from '../../utils/format.ts';
import { memoize } from '../../utils/memoize.ts';
import { flattenMessages, type MessageTree } from '../../utils/messages.ts';
import { packagePath } from './paths.ts';

const messagesOf = memoize((language: string) => {
  const folder = ['src', 'shared', 'messages', language];
  const files = globSync('**/*.json', { cwd: packagePath(...folder) });
  return flattenMessages(
    files.map(
      (file) => JSON.parse(readFileSync(packagePath(...folder, file), 'utf8')) as MessageTree,
    ),
  );
});

/** A text of the message files, in the nearest language that the interface speaks. */
export function translate(wish: string, key: string, values?: Values): string {
  const language = interfaceLanguageFor([wish]);
  const template = messagesOf(language)[key];
  if (template === undefined) throw new Error(`No message ${key} in ${language}`);
  return formatMessage(language, template, values);
}

export function describeProblem(language: string, { code, values }: Problem): string {
  return translate(language, `errors.${code}`, values);
}
