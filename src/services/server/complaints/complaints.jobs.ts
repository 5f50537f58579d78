import type { Job } from '../jobs/job.ts';

export const complaintJobs: Job[] = [];
