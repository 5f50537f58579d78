import * as z from 'zod/mini';
import type { Context } from '../../services/server/context.ts';
import { runDailyJobs } from '../../services/server/jobs/jobs.ts';
import { logAdminAction } from '../../services/server/operator/admin-log.ts';
import { ADMIN, type Api } from './http/api.ts';

export function adminJobsRoutes(api: Api, ctx: Context): void {
  api.post(
    '/admin/jobs/daily',
    {
      config: ADMIN,
      schema: {
        summary: 'Run the daily job now',
        response: { 200: z.record(z.string(), z.number()) },
      },
    },
    async () => {
      await logAdminAction(ctx, ctx.db.sql, 'jobs.run', 'daily');
      return runDailyJobs(ctx);
    },
  );
}
