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

const SURE_CLAIM = 2;

export function hostOf({ website }: Company): string {
  return URL.parse(website ?? '')?.hostname.replace(/^www\./, '') ?? '';
}

function claimOn(domain: string, company: Company): number {
  const isHomePage =
    hostOf(company) === domain && URL.parse(company.website ?? '')?.pathname === '/';
  return isHomePage ? SURE_CLAIM : domain === company.domains[0] ? 1 : 0;
}

export function indexSites(index: SiteIndex, listing: Listing): void {
  const { displayName, brands, domains } = listing.company;
  const names = new Map([...brands, displayName].map((name) => [nameTerm(name), name]));
  for (const domain of domains) {
    const brand = names.get(nameTerm(labelOf(domain))) ?? names.get(nameTerm(domain));
    const claim = claimOn(domain, listing.company) + (brand ? SURE_CLAIM : 0);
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
  const all = index.get(domain) ?? [];
  // Where many have a page, as schools on their town's site, having one proves nothing.
  const owners = all.filter(
    ({ claim, listing }) => all.length < 3 || claim >= SURE_CLAIM || listing.popularity > 0,
  );
  const [best] = owners.sort((a, b) => weight(b) - weight(a));
  return best && { ...best.listing.company, displayName: best.shown };
}
