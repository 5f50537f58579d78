import type { Company } from '../../../../shared/contracts/companies.contract.ts';
import { registrableDomain } from '../../../../utils/domain.ts';
import { countryNamed } from '../country-names.ts';
import { likelihood, type Listing } from './listing.ts';
import {
  keepBest,
  matchAmongWords,
  matchEveryWord,
  matchTerm,
  SAME_NAME,
  type Matches,
} from './matching.ts';
import { createNameIndex, indexNames, labelOf } from './name-index.ts';
import { shortFormInSlug } from './short-forms.ts';
import { hostOf, indexSites, type SiteIndex } from './site-index.ts';
import { isLegalForm, nameTerm, nameWords, termOf, wordsOf } from '../../../../utils/words.ts';

export const MAX_RESULTS = 20;
const MAX_WORDS = 16;
const MAX_TERM_LENGTH = 200;
const SAME_LEGAL_NAME = SAME_NAME + 35;
const SAME_SITE = SAME_NAME + 40;
const SAME_HOST = SAME_SITE + 40;
/** A country that the query names counts for more than a closer spelling. */
const NAMED_COUNTRY = 25;
/** Taken off where the query's first word had to be spelt out. */
const SHORTENED = 20;

export interface Hit {
  company: Company;
  score: number;
}

export class SearchIndex {
  readonly sites: SiteIndex = new Map();
  readonly #names = createNameIndex();
  /** With the legal form, which tells Deutsche Telekom AG from the brand of that name. */
  readonly #legalNames = new Map<string, Listing[]>();
  readonly #longForms = new Map<string, Set<string>>();

  add(listing: Listing): void {
    indexNames(this.#names, listing);
    indexSites(this.sites, listing);
    const legalName = termOf(wordsOf(listing.company.name));
    this.#legalNames.set(legalName, [...(this.#legalNames.get(legalName) ?? []), listing]);
    const form = shortFormInSlug(listing.company);
    if (form)
      this.#longForms.set(form.short, new Set(this.#longForms.get(form.short)).add(form.word));
  }

  search(query: string, country: string | null): Hit[] {
    const matches: Matches = new Map();
    for (const found of this.#readings(query.replace(/^(https?:\/\/)?(www\.)?/i, ''))) {
      for (const [listing, { score, shown }] of found) keepBest(matches, listing, score, shown);
    }
    return Array.from(matches, ([listing, { score, shown }]) => ({
      listing,
      shown,
      score: score + likelihood(listing, country),
    }))
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_RESULTS)
      .map(({ listing, shown, score }) => ({
        company: { ...listing.company, displayName: shown },
        score,
      }));
  }

  /** The matches for each way to read the query. */
  #readings(query: string): Matches[] {
    const address = /[^\s<]+@[^\s>]+/.exec(query)?.[0] ?? query;
    const domain = registrableDomain(address);
    if (!domain) return this.#asName(query);
    // `Booking.com` is a site and a name. An address with a mailbox or a path is only a site.
    return [
      this.#asSite(domain, address),
      ...(/[@/?]/.test(query) ? [] : this.#asName(query, false)),
    ];
  }

  #asSite(domain: string, address: string): Matches {
    const owners = this.sites.get(domain);
    if (!owners) {
      const sameLabel = this.#wholeName(nameTerm(labelOf(domain)), true);
      return favour(sameLabel, domain.slice(domain.lastIndexOf('.') + 1).toUpperCase());
    }
    return new Map(
      owners.map(({ listing, shown, claim }) => {
        const host = hostOf(listing.company);
        const isOwnHost = host.endsWith(`.${domain}`) && address.toLowerCase().startsWith(host);
        return [listing, { score: (isOwnHost ? SAME_HOST : SAME_SITE) + claim, shown }];
      }),
    );
  }

  #asName(query: string, loosely = true): Matches[] {
    const words = nameWords(query);
    const term = termOf(words);
    if (!term || term.length > MAX_TERM_LENGTH || words.length > MAX_WORDS) return [];
    if (wordsOf(query).every(isLegalForm)) {
      // `Spa` may be the start of Sparkasse, but `S.p.A.` starts nothing.
      const prefix = /^\p{L}+$/u.test(query);
      const places = prefix ? (['whole', 'start'] as const) : (['whole'] as const);
      return [matchTerm(this.#names, term, { places: [...places], prefix, typos: false })];
    }
    // What looks like a legal form ends the name, or is its next word half typed: `deutsche sp`.
    const literal = termOf(wordsOf(query));
    const readings = [
      matchTerm(this.#names, literal, { typos: loosely }),
      ...this.#speltOut(words),
    ];
    if (literal !== term) {
      readings.push(
        this.#legalName(literal),
        matchTerm(this.#names, term, { prefix: false, typos: loosely }),
      );
    }
    if (words.length === 1 || !loosely) return readings;
    readings.push(matchEveryWord(this.#names, words), this.#withCountry(words));
    return readings.some(({ size }) => size > 0) ? readings : [matchAmongWords(this.#names, words)];
  }

  /** `vw`, `ksk köln`. */
  #speltOut([first = '', ...others]: string[]): Matches[] {
    return Array.from(this.#longForms.get(first) ?? [], (word) => {
      const options = { prefix: others.length > 0, typos: false };
      const matches = matchTerm(this.#names, termOf([word, ...others]), options);
      for (const match of matches.values()) match.score -= SHORTENED;
      return matches;
    });
  }

  /** `amazon italia`, `ikea es`. */
  #withCountry(words: string[]): Matches {
    const last = words.at(-1) ?? '';
    const country = countryNamed(last) ?? (last.length === 2 ? last.toUpperCase() : undefined);
    if (!country) return new Map();
    const named = this.#wholeName(termOf(words.slice(0, -1)), false);
    for (const match of named.values()) match.score -= 2 * NAMED_COUNTRY;
    return favour(named, country);
  }

  #legalName(term: string): Matches {
    const listings = this.#legalNames.get(term) ?? [];
    return new Map(
      listings.map((each) => [each, { score: SAME_LEGAL_NAME, shown: each.company.displayName }]),
    );
  }

  #wholeName(term: string, typos: boolean): Matches {
    return matchTerm(this.#names, term, { places: ['whole'], prefix: false, typos });
  }
}

function favour(matches: Matches, country: string): Matches {
  for (const [{ company }, match] of matches) {
    if (company.countries.includes(country)) match.score += NAMED_COUNTRY;
  }
  return matches;
}
