import type { Company } from '../../../shared/contracts/companies.contract.ts';
import type { Country } from '../../../shared/rules/countries.ts';
import type { Core } from '../core.ts';

export class Catalogue {
  constructor(_core: Core) {}

  size(): Promise<number> {
    return Promise.resolve(0);
  }

  byIds(_ids: string[]): Promise<Map<string, Company>> {
    return Promise.resolve(new Map<string, Company>());
  }

  /** The company that each site means for someone in `country`. Unknown sites are left out. */
  byDomains(_sites: string[], _country: Country | null): Promise<Map<string, Company>> {
    return Promise.resolve(new Map<string, Company>());
  }
}
