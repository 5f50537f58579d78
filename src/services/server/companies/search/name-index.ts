import SearchableMap from 'minisearch/SearchableMap';
import type { Listing } from './listing.ts';
import { shortFormsOf } from './short-forms.ts';
import { nameWords, runsOf, termOf } from '../../../../utils/words.ts';

const MAX_JOINED_WORDS = 3;
const LEGAL_NAME = 2;

/** How much of a name a term covers, unless it is a short form. */
export type Place = 'whole' | 'start' | 'inside' | 'short';

/** One of the names that a company goes by. */
export interface Name {
  listing: Listing;
  /** What a result shows when this name matched. */
  shown: string;
  /** 0 for the company's own name, more for a lesser one. */
  remoteness: number;
  /** The display name or the legal name. */
  isOwn: boolean;
  length: number;
}

export type Postings = Partial<Record<Place, Name[]>>;
export type NameIndex = SearchableMap<Postings>;

export function createNameIndex(): NameIndex {
  return new SearchableMap<Postings>();
}

export function labelOf(domain: string): string {
  return domain.slice(0, domain.indexOf('.'));
}

type Naming = [text: string, shown: string, remoteness: number];

function namingsOf({ company }: Listing): Naming[] {
  const { displayName, name, brands, domain, slug } = company;
  return [
    [displayName, displayName, 0],
    [name, displayName, LEGAL_NAME],
    ...brands.map((brand): Naming => [brand, brand, 5]),
    // People leave the ending off a name such as Pyszne.pl.
    ...[displayName, ...brands]
      .filter((brand) => /^[^\s.]+\.[a-z]{2,3}$/i.test(brand))
      .map((brand): Naming => [labelOf(brand), brand, 6]),
    [slug ?? '', displayName, 6],
    [labelOf(domain), displayName, 8],
  ];
}

export function indexNames(index: NameIndex, listing: Listing): void {
  const seen = new Set(['']);
  for (const [text, shown, remoteness] of namingsOf(listing)) {
    const words = nameWords(text);
    const whole = termOf(words);
    if (seen.has(whole)) continue;
    seen.add(whole);
    const name = {
      listing,
      shown,
      remoteness,
      isOwn: remoteness <= LEGAL_NAME,
      length: whole.length,
    };
    const post = (term: string, place: Place): void => {
      (index.fetch(term, () => ({}))[place] ??= []).push(name);
    };
    for (const { start, items } of runsOf(words, MAX_JOINED_WORDS)) {
      post(termOf(items), start > 0 ? 'inside' : items.length < words.length ? 'start' : 'whole');
    }
    // Any few letters shorten some obscure name, which nobody calls by them.
    const isWellKnown = listing.popularity > 0 && text === shown;
    if (isWellKnown) for (const short of shortFormsOf(words)) post(short, 'short');
  }
}
