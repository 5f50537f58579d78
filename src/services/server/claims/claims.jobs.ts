import type { Job } from '../jobs/job.ts';

export const claimJobs: Job[] = [];
