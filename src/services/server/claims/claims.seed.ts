import type { Context } from '../context.ts';
import { seedCatalogue } from '../operator/import.service.ts';
import { CLAIM_KIND } from './claim-kind.ts';

export function seedClaims(ctx: Context): Promise<void> {
  return seedCatalogue(ctx, CLAIM_KIND);
}
