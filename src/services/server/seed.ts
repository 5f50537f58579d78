import { seedClaims } from './claims/claims.seed.ts';
import { seedCompanies } from './companies/companies.seed.ts';
import { seedAuthorities } from './complaints/authorities.seed.ts';
import type { Context } from './context.ts';

/** Brings the catalogues that ship in `data/` into the database. Safe to repeat. */
export async function seed(ctx: Context): Promise<void> {
  await seedCompanies(ctx);
  await seedAuthorities(ctx);
  await seedClaims(ctx);
}
