import type { Context } from '../context.ts';
import { DAILY, type Job } from '../jobs/job.ts';
import { scrubDeleted } from './deletion.service.ts';
import { cutOff } from './retention.ts';
import { removeStrayKeys } from './stray-keys.ts';

async function enforceRetention(ctx: Context): Promise<number> {
  const { sql } = ctx.db;
  const removals = [
    sql.deleteFrom('sessions').where('lastUsedAt', '<=', cutOff(ctx, 'idleSession')),
    sql.deleteFrom('sessions').where('createdAt', '<=', cutOff(ctx, 'session')),
    sql.deleteFrom('mailedLinks').where('expiresAt', '<=', ctx.now().toISOString()),
    sql.deleteFrom('outbox').where('createdAt', '<=', cutOff(ctx, 'unsentMail')),
    sql.deleteFrom('adminActions').where('createdAt', '<=', cutOff(ctx, 'adminLog')),
  ];
  let count = 0;
  for (const removal of removals) {
    count += Number((await removal.executeTakeFirstOrThrow()).numDeletedRows);
  }
  await scrubDeleted(ctx);
  return count;
}

/** Other calls wait while the job runs. */
const SUNDAY_NIGHT = '20 4 * * 0';

export const accountJobs: Job[] = [
  { name: 'retention', schedule: DAILY, run: enforceRetention },
  { name: 'strayKeys', schedule: SUNDAY_NIGHT, run: removeStrayKeys },
];
