import { accountJobs } from '../account/account.jobs.ts';
import { attachmentJobs } from '../attachments/attachments.jobs.ts';
import { claimJobs } from '../claims/claims.jobs.ts';
import { companyJobs } from '../companies/companies.jobs.ts';
import { complaintJobs } from '../complaints/complaints.jobs.ts';
import type { Context } from '../context.ts';
import { leakJobs } from '../leaks/leaks.jobs.ts';
import { removeEndedLimits } from '../limits.ts';
import { requestJobs } from '../requests/requests.jobs.ts';
import { DAILY, type Job } from './job.ts';

export const JOBS: Job[] = [
  ...requestJobs,
  ...complaintJobs,
  ...claimJobs,
  ...attachmentJobs,
  ...accountJobs,
  ...companyJobs,
  ...leakJobs,
  { name: 'endedLimits', schedule: DAILY, run: removeEndedLimits },
  {
    name: 'mail',
    schedule: '*/20 * * * * *',
    run: ({ outbox }, stopping) => outbox.deliver(stopping),
  },
];

/** Runs the daily jobs now, and gives what each did. */
export async function runDailyJobs(ctx: Context): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const job of JOBS.filter(({ schedule }) => schedule === DAILY)) {
    counts[job.name] = await job.run(ctx, new AbortController().signal);
  }
  await ctx.outbox.idle();
  return counts;
}
