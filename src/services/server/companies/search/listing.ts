import type { Company } from '../../../../shared/contracts/companies.contract.ts';

/** A company on offer, with what only the server needs to know of it. */
export interface Listing {
  company: Company;
  /** From 0 to 100. */
  popularity: number;
}

/** How likely someone in `country` means this company, from 0 to 42. Country never filters. */
export function likelihood({ company, popularity }: Listing, country: string | null): number {
  const { countries, leadAuthorityCountry } = company;
  const isLocal = country !== null && countries.includes(country);
  const reach = countries.length === 0 ? 13 : isLocal ? 15 + 1 / countries.length : 0;
  const fame = popularity > 0 ? 14 + popularity / 10 : 0;
  return reach + fame + (leadAuthorityCountry === country ? 2 : 0);
}

export function serves({ countries }: Company, country: string | null): boolean {
  return countries.length === 0 || (country !== null && countries.includes(country));
}
