import languages from './languages.json' with { type: 'json' };

export const DEFAULT_LANGUAGE = 'en';
export const INTERFACE_LANGUAGES: readonly string[] = languages;

/** The first of the wishes (`de-AT`, `fr;q=0.8`) that the interface speaks. */
export function interfaceLanguageFor(wishes: readonly string[]): string {
  const codes = wishes.map((wish) => wish.trim().toLowerCase().split(/[-;]/)[0] ?? '');
  return codes.find((code) => INTERFACE_LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}
