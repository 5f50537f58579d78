import { inject, Service } from '@angular/core';
import type {
  Company,
  CompanyReportInput,
  CustomCompanyInput,
} from '../../../shared/contracts/companies.contract.ts';
import { nameOf } from '../../../utils/format.ts';
import { ApiClient } from '../api/api-client.ts';
import type { Query } from '../api/query.ts';
import { ServerData } from '../api/server-data.ts';
import { Language } from '../language.ts';

const pathOf = (id: string): string => `/companies/${encodeURIComponent(id)}`;

@Service()
export class CompaniesState {
  readonly #api = inject(ApiClient);
  readonly #data = inject(ServerData);
  readonly #language = inject(Language);

  one(id: string): Query<Company> {
    return this.#data.query(pathOf(id), 'recent');
  }

  /** What tells a company from others of the same brand: legal name, site and seat. */
  describe({ name, displayName, domain, leadAuthorityCountry: seat }: Company): string {
    const country = seat && nameOf(this.#language.current(), 'region', seat);
    const place = [domain, country].filter(Boolean).join(' · ');
    return [name, place].filter((line) => line && line !== displayName).join('\n');
  }

  async add(input: CustomCompanyInput): Promise<Company> {
    const company = await this.#api.post<Company>('/companies', input);
    this.one(company.id).set(company);
    return company;
  }

  async report(id: string, report: CompanyReportInput): Promise<void> {
    await this.#api.post(`${pathOf(id)}/reports`, report);
  }
}
