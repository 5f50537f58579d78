import { DAILY, type Job } from '../jobs/job.ts';
import { sweepFiles } from './file-removals.ts';

export const attachmentJobs: Job[] = [{ name: 'removedFiles', schedule: DAILY, run: sweepFiles }];
