import type { Context } from '../context.ts';
import { seedCatalogue } from '../operator/import.service.ts';
import { COMPANY_KIND } from './company-kind.ts';

export function seedCompanies(ctx: Context): Promise<void> {
  return seedCatalogue(ctx, COMPANY_KIND);
}
