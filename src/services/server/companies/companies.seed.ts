import type { Context } from '../context.ts';

export async function seedCompanies(_ctx: Context): Promise<void> {}
