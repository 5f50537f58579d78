import type { Context } from '../context.ts';

export async function seedAuthorities(_ctx: Context): Promise<void> {}
