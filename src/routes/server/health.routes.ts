import * as z from 'zod/mini';
import type { Context } from '../../services/server/context.ts';
import { PUBLIC, type Api } from './http/api.ts';

const healthSchema = z.object({ status: z.literal('ok'), companies: z.number() });

export function healthRoutes(api: Api, ctx: Context): void {
  api.get(
    '/health',
    {
      config: PUBLIC,
      schema: { summary: 'Whether the server runs', response: { 200: healthSchema } },
    },
    async () => ({ status: 'ok' as const, companies: await ctx.catalogue.size() }),
  );
}
