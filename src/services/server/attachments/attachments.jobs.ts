import type { Job } from '../jobs/job.ts';

export const attachmentJobs: Job[] = [];
