import { COUNTRIES, COUNTRY_TIME_ZONES, type Country } from './countries.ts';

/** The time zone says more than a locale like `de-DE`, which Austrians use too. */
export function guessCountry(timeZone: string, locales: readonly string[]): Country | undefined {
  const byLocale = locales.flatMap((locale) =>
    COUNTRIES.filter((country) => locale.endsWith(`-${country}`)),
  );
  return COUNTRIES.find((country) => COUNTRY_TIME_ZONES[country] === timeZone) ?? byLocale[0];
}
