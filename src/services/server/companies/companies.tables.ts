import type { Flag, UserRow } from '../database/columns.ts';

export interface CompanyTables {
  companies: { id: string; origin: string; retired: Flag; data: string };
  customCompanies: UserRow;
  companyReports: UserRow;
}
