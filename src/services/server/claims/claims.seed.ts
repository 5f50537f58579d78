import type { Context } from '../context.ts';

export async function seedClaims(_ctx: Context): Promise<void> {}
