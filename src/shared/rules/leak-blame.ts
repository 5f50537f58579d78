import type { Breach } from '../contracts/leaks.contract.ts';

/** The domain of the company that lost the data. Lists, malware logs and fakes have none. */
export function blamedDomain({ kind, domain }: Pick<Breach, 'kind' | 'domain'>): string | null {
  return kind === 'breach' ? domain : null;
}
