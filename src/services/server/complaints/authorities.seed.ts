import type { Context } from '../context.ts';
import { seedCatalogue } from '../operator/import.service.ts';
import { AUTHORITY_KIND } from './authorities.service.ts';

export function seedAuthorities(ctx: Context): Promise<void> {
  return seedCatalogue(ctx, AUTHORITY_KIND);
}
