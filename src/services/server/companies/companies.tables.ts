import type { UserRow } from '../database/columns.ts';
import type { CatalogueRow } from '../operator/catalogue.tables.ts';

export interface CompanyTables {
  companies: CatalogueRow;
  /** One row. `revision` rises with every change, which is how replicas notice it. */
  companyCatalogue: {
    revision: number;
    importedAt: string | null;
    importedSourceHash: string | null;
  };
  customCompanies: UserRow;
  companyReports: UserRow;
}
