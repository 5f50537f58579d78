const FALLBACK = 'en';

interface Company {
  /** The language that it asks for. */
  language: string | null;
  /** Where it does business. */
  servesUsersCountry: boolean;
}

/** The company's wish, else the user's own language if it serves their country, else English. */
export function defaultLetterLanguage(
  company: Company,
  userLanguage: string,
  available: readonly string[],
): string {
  const wishes = [company.language, company.servesUsersCountry ? userLanguage : null];
  return wishes.find((wish) => wish !== null && available.includes(wish)) ?? FALLBACK;
}
