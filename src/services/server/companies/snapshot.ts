import { createHash } from 'node:crypto';
import {
  PACK_KINDS,
  type Company,
  type CompanyPack,
  type DomainIndex,
  type PackKind,
} from '../../../shared/contracts/companies.contract.ts';
import type { Country } from '../../../shared/rules/countries.ts';
import { memoize } from '../../../utils/memoize.ts';
import { companyOfEntry, type CompanyEntry } from './companies.store.ts';
import { likelihood, serves, type Listing } from './search/listing.ts';
import { MAX_RESULTS, SearchIndex } from './search/search-index.ts';
import { ownerOf } from './search/site-index.ts';

const MAX_PACK_SIZE = 30;
const HOLD_DATA_ON_ANYONE: PackKind[] = ['credit-agencies', 'address-brokers'];

function likeliestFirst(listings: Listing[], country: Country | null): Company[] {
  const weight = (listing: Listing): number =>
    listing.popularity + 3 * likelihood(listing, country);
  return listings.toSorted((a, b) => weight(b) - weight(a)).map(({ company }) => company);
}

/** The companies on offer at one revision. What depends on a country is worked out once. */
export class Snapshot {
  readonly index = new SearchIndex();
  size = 0;
  readonly #popular: Listing[] = [];
  readonly #packed: { listing: Listing; kind: PackKind; country?: string }[] = [];

  add(entry: CompanyEntry): void {
    const { popularity = 0, packs = [] } = entry.fields;
    const listing = { company: companyOfEntry(entry), popularity };
    this.size++;
    this.index.add(listing);
    if (popularity > 0) this.#popular.push(listing);
    this.#packed.push(...packs.map((pack) => ({ listing, ...pack })));
  }

  readonly popularIn = memoize((country: Country | null): Company[] => {
    const served = this.#popular.filter(({ company }) => serves(company, country));
    const byBrand = Map.groupBy(likeliestFirst(served, country), ({ displayName }) => displayName);
    return [...byBrand.values()].flatMap((same) => same.slice(0, 1)).slice(0, MAX_RESULTS);
  });

  readonly packsIn = memoize((userCountry: Country | null): CompanyPack[] => {
    const offered = this.#packed.filter(({ listing, country }) =>
      country ? country === userCountry : serves(listing.company, userCountry),
    );
    return PACK_KINDS.map((kind) => {
      const members = new Set(offered.filter((m) => m.kind === kind).map((m) => m.listing));
      const companies = likeliestFirst([...members], userCountry).slice(0, MAX_PACK_SIZE);
      return { kind, writeToAll: HOLD_DATA_ON_ANYONE.includes(kind), companies };
    }).filter(({ companies }) => companies.length > 0);
  });

  readonly domainIndexFor = memoize((country: Country | null): { json: string; etag: string } => {
    const { sites } = this.index;
    const rows = [...sites.keys()].sort().flatMap((domain): DomainIndex => {
      const owner = ownerOf(sites, domain, country);
      return owner ? [[domain, owner.id, owner.displayName]] : [];
    });
    const json = JSON.stringify(rows);
    // Weak, as the same index goes out under several encodings.
    return { json, etag: `W/"${createHash('sha256').update(json).digest('base64url')}"` };
  });
}
