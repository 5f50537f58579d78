import { getDomain } from 'tldts';

/**
 * The registrable domain of a web address, host or e-mail address, in lower-case ASCII:
 * `https://Login.Example.co.uk/a` gives `example.co.uk`. Null for anything else.
 */
export function registrableDomain(text: string): string | null {
  const site = text.trim();
  const url = URL.parse(/^[a-z][a-z\d+.-]*:\/\//i.test(site) ? site : `https://${site}`);
  if (!url || !/^https?:$/.test(url.protocol)) return null;
  // Private suffixes count, as a shop on a hosting platform is not that platform.
  return getDomain(url.hostname, { allowPrivateDomains: true });
}
