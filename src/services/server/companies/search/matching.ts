import type { Listing } from './listing.ts';
import type { Name, NameIndex, Place, Postings } from './name-index.ts';
import { runsOf, termOf } from '../../../../utils/words.ts';

/** The best match of each company so far. */
export type Matches = Map<Listing, { score: number; shown: string }>;
type Scores = Partial<Record<Place, number>>;

export const SAME_NAME = 115;
const EXACT: Scores = { whole: SAME_NAME, start: 80, inside: 58, short: 46 };
const PREFIX: Scores = { whole: 60, start: 60, inside: 36 };
const TYPO: Scores = { whole: 64, start: 48, inside: 30 };
/** A shorter word is one slip away from a part of too many names. */
const SHORT = 6;
const PER_TYPO = 12;
/** For a brand that is also a company's own name: GitHub comes before its parent. */
const OUTRANKED = 25;
/** Divided by how much of the name was typed, so that the shorter of two names comes first. */
const COVERAGE = 10;

export function keepBest(matches: Matches, listing: Listing, score: number, shown: string): void {
  if (score > (matches.get(listing)?.score ?? -Infinity)) matches.set(listing, { score, shown });
}

function collect(
  matches: Matches,
  term: string,
  postings: Postings | undefined,
  scores: Scores,
  adjust: (name: Name) => number = () => 0,
): void {
  const isOwnName = postings?.whole?.some(({ isOwn }) => isOwn);
  for (const place in postings) {
    const base = scores[place as Place];
    if (base === undefined) continue;
    for (const name of postings[place as Place] ?? []) {
      const coverage = COVERAGE * Math.min(1, term.length / name.length);
      const penalty = name.remoteness + (isOwnName && !name.isOwn ? OUTRANKED : 0);
      keepBest(matches, name.listing, base + coverage - penalty + adjust(name), name.shown);
    }
  }
}

/** A well-known name is forgiven more, as a near miss of an obscure one is mostly another name. */
function typosAllowed(length: number, isPopular: boolean): number {
  const [one, two] = isPopular ? [4, 8] : [6, 11];
  return length >= two ? 2 : length >= one ? 1 : 0;
}

function collectTypos(matches: Matches, index: NameIndex, term: string, scores: Scores): void {
  const most = typosAllowed(term.length, true);
  if (most === 0) return;
  const near = [...index.fuzzyGet(term, most).values()];
  // Two swapped letters are one slip, though the edit distance counts two.
  for (let at = 1; at < term.length; at++) {
    const swapped = term.slice(0, at - 1) + term.charAt(at) + term.charAt(at - 1);
    near.push([index.get(termOf([swapped, term.slice(at + 1)])) ?? {}, 1]);
  }
  for (const [postings, typos] of near) {
    collect(matches, term, postings, scores, ({ listing }) =>
      typos > typosAllowed(term.length, listing.popularity > 0)
        ? -Infinity
        : PER_TYPO * (1 - typos),
    );
  }
}

/** Names that hold the term at one of `places`: as it is, as a beginning, or else misspelt. */
export function matchTerm(
  index: NameIndex,
  term: string,
  { places = Object.keys(EXACT) as Place[], prefix = true, typos = true } = {},
): Matches {
  const only = (scores: Scores): Scores =>
    Object.fromEntries(places.map((place) => [place, scores[place]]));
  const matches: Matches = new Map();
  const exact = index.get(term);
  collect(matches, term, exact, only(EXACT));
  if (prefix && term.length > 1) {
    const scores = only(PREFIX);
    for (const postings of index.atPrefix(term).values()) collect(matches, term, postings, scores);
  }
  if (typos && !exact?.whole) {
    collectTypos(matches, index, term, only(term.length < SHORT ? { whole: TYPO.whole } : TYPO));
  }
  return matches;
}

/** Companies whose names hold every word, in any order. */
export function matchEveryWord(index: NameIndex, words: string[]): Matches {
  const matches: Matches = new Map();
  const [first = matches, ...others] = words.map((word) => {
    const term = termOf([word]);
    return matchTerm(index, term, { typos: !index.has(term) });
  });
  for (const [listing, { score, shown }] of first) {
    const scores = [score, ...others.map((other) => other.get(listing)?.score ?? -Infinity)];
    const mean = scores.reduce((sum, each) => sum + each) / scores.length;
    keepBest(matches, listing, 20 + 0.4 * mean, shown);
  }
  return matches;
}

/** Well-known companies named in full among other words: `my netflix account`. */
export function matchAmongWords(index: NameIndex, words: string[]): Matches {
  const matches: Matches = new Map();
  for (const { start, items } of runsOf(words, 3)) {
    if (words.length - items.length > 2) continue;
    const term = termOf(items);
    collect(matches, term, index.get(term), { whole: 30 }, ({ listing }) =>
      listing.popularity > 0 ? term.length - start : -Infinity,
    );
  }
  return matches;
}
