import type { Company } from '../../../../shared/contracts/companies.contract.ts';
import { likelihood, type Listing } from './listing.ts';
import { labelOf } from './name-index.ts';
import { nameTerm } from '../../../../utils/words.ts';

export interface SiteOwner {
  listing: Listing;
  /** The brand behind this domain: Tinder for tinder.com. */
  shown: string;
  /** How surely the domain is this company's, and not one that hosts a page of theirs. */
  claim: number;
}

/** The companies at each registrable domain. */
export type SiteIndex = Map<string, SiteOwner[]>;

function claimOn(domain: string, { website, domains }: Company): number {
  const url = URL.parse(website ?? '');
  const isHomePage = url?.hostname.replace(/^www\./, '') === domain && url.pathname === '/';
  return isHomePage ? 2 : domain === domains[0] ? 1 : 0;
}

export function indexSites(index: SiteIndex, listing: Listing): void {
  const { displayName, brands, domains } = listing.company;
  const names = new Map([...brands, displayName].map((name) => [nameTerm(name), name]));
  for (const domain of domains) {
    const brand = names.get(nameTerm(labelOf(domain))) ?? names.get(nameTerm(domain));
    const claim = claimOn(domain, listing.company) + (brand ? 2 : 0);
    const owners = index.get(domain) ?? [];
    owners.push({ listing, shown: brand ?? displayName, claim });
    index.set(domain, owners);
  }
}

/** The company that a domain means for someone in `country`, under the brand of that domain. */
export function ownerOf(
  index: SiteIndex,
  domain: string,
  country: string | null,
): Company | undefined {
  const weight = ({ listing, claim }: SiteOwner): number => likelihood(listing, country) + claim;
  const best = index.get(domain)?.reduce((one, next) => (weight(next) > weight(one) ? next : one));
  return best && { ...best.listing.company, displayName: best.shown };
}
