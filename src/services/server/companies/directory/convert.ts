import { parse } from 'tldts';
import type { NeededIdentifier } from '../../../../shared/contracts/companies.contract.ts';
import { registrableDomain } from '../../../../utils/domain.ts';
import { identifierCalled } from '../identifiers.ts';
import type { CompanyRecord } from './records.ts';

/** Nothing is sent by fax here, so that wish falls to the next best channel. */
const CHANNELS: Record<string, string> = { email: 'email', webform: 'form', letter: 'post' };
/** Listed as forms, but they only offer a download and have no place for a letter. */
const DOWNLOAD_PAGES = ['https://takeout.google.com/'];
const HOST = /(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}/u;
/** `Tinder (tinder.com)`, `Number26 (formerly)`. */
const REMARK = /\s*\((?:\S+\.\S+|ehem\.?|ehemals|formerly|retired)\)/giu;

const AROUND_HOST = /^(https?:\/\/)?(www\.)?|\/$/g;

/** The sites that a brand's entry names: all of it, or in brackets. `Booking.basic` is none. */
function domainsIn(entry: string): string[] {
  return entry
    .split(/[()]/)
    .map((part) => part.trim())
    .filter((part) => HOST.test(part) && !part.includes(' ') && parse(part).isIcann)
    .flatMap((part) => registrableDomain(part) ?? []);
}

/** A mailbox may be an outside officer's, so its domain counts only if a source lies there too. */
function mailDomain({ email = '', sources }: CompanyRecord): string[] {
  const domain = registrableDomain(email);
  return domain && sources.some((source) => registrableDomain(source) === domain) ? [domain] : [];
}

function identifiersOf(record: CompanyRecord): NeededIdentifier[] {
  const needed = record['required-elements'].flatMap(({ desc, type, optional }) => {
    const identifier = identifierCalled(desc, !optional);
    // The directory also files usernames under `name`. The name itself is in every letter.
    return type === 'name' && identifier.kind === 'other' ? [] : [identifier];
  });
  return [...new Map(needed.map((each) => [each.label ?? each.kind, each])).values()];
}

/** A record in the catalogue's fields. Null clears what an earlier import had. */
export function fieldsOfRecord(record: CompanyRecord): object {
  const { slug, name, runs, sources, 'relevant-countries': countries } = record;
  // No letter goes to the website, so a slip there does not cost the whole record.
  const web = record.web && registrableDomain(record.web) ? record.web : null;
  const brands = runs.flatMap(
    (entry) => entry.replace(REMARK, '').replace(AROUND_HOST, '').trim() || [],
  );
  const domains = [...(web ? [] : mailDomain(record)), ...runs.flatMap(domainsIn)];
  const isTracker = record['custom-access-template'] === 'access-tracking';
  return {
    slug,
    name,
    brands: [...new Set(brands)],
    domains: [...new Set(domains)],
    website: web,
    // Copied from a web page, an address may carry soft hyphens.
    privacyEmail: record.email?.replace(/\p{Cf}/gu, '') ?? null,
    formUrl: record.webform && !DOWNLOAD_PAGES.includes(record.webform) ? record.webform : null,
    address: record.address ?? null,
    countries: countries.includes('all') ? [] : countries,
    channel: CHANNELS[record['suggested-transport-medium'] ?? ''] ?? null,
    language: record['request-language'] ?? null,
    identifiers: identifiersOf(record),
    quality: record.quality ?? null,
    sources,
    packs: isTracker ? [{ kind: 'ad-trackers' }] : [],
    replacedBy: null,
  };
}
