import type { Day } from '../../utils/day.ts';
import { nameTerm } from '../../utils/words.ts';
import type { ClaimFields } from '../contracts/claim-fields.contract.ts';
import {
  MATCH_REASONS,
  type ClaimMatch,
  type MatchedClaim,
  type MatchReason,
} from '../contracts/claims.contract.ts';
import { isOpen } from './claim-eligibility.ts';
import type { Country } from './countries.ts';

/** A request or a leak of the user, with all that its company is known by. */
export interface Trace {
  id: string;
  companyId: string | undefined;
  domains: string[];
  names: string[];
}

export interface Circumstances {
  today: Day;
  country: Country | null;
  requests: Trace[];
  leaks: (Trace & { date: Day | null })[];
}

function atDomain({ companyDomains }: ClaimFields, { domains }: Trace): boolean {
  return domains.some((domain) => companyDomains.includes(domain));
}

export function matchClaim(claim: ClaimFields, user: Circumstances): ClaimMatch {
  const names = new Set([claim.companyName, ...claim.companyBrands].map(nameTerm).filter(Boolean));
  const concerns = (trace: Trace): boolean =>
    claim.companyIds.some((id) => id === trace.companyId) ||
    atDomain(claim, trace) ||
    trace.names.some((name) => names.has(nameTerm(name)));

  const leaks = claim.matchLeaks ? user.leaks.filter(concerns) : [];
  const requests = user.requests.filter(concerns);
  const { leak: period } = claim;
  const thisLeak = leaks.some(
    ({ date, ...trace }) =>
      period && date && period.from <= date && date <= period.until && atDomain(claim, trace),
  );
  const holds: Record<MatchReason, boolean> = {
    thisLeak,
    leak: leaks.length > 0 && !thisLeak,
    request: requests.length > 0,
    country: claim.countries.some((country) => country === user.country),
  };
  return {
    reasons: MATCH_REASONS.filter((reason) => holds[reason]),
    leakIds: leaks.map(({ id }) => id),
    requestIds: requests.map(({ id }) => id),
    eligible: holds.country && isOpen(claim, user.today),
  };
}

/** Claims that the user can join come first. A stronger reason outweighs all weaker ones. */
export function rankClaims(claims: MatchedClaim[], today: Day): MatchedClaim[] {
  const merits = (claim: MatchedClaim): boolean[] => [
    isOpen(claim, today),
    claim.eligible,
    ...MATCH_REASONS.map((reason) => claim.reasons.includes(reason)),
  ];
  const score = (claim: MatchedClaim): number =>
    merits(claim).reduce((sum, merit) => 2 * sum + Number(merit), 0);
  const closing = ({ closesAt }: MatchedClaim): string => closesAt ?? '9999';
  return claims.toSorted(
    (a, b) =>
      score(b) - score(a) || closing(a).localeCompare(closing(b)) || a.title.localeCompare(b.title),
  );
}
