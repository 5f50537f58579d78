import type { Job } from '../jobs/job.ts';
import { importDirectoryIfDue } from './directory/directory.service.ts';

export const companyJobs: Job[] = [
  // Hourly, so that a failed download is tried again soon. It imports once a week.
  { name: 'directory', schedule: '17 * * * *', run: importDirectoryIfDue },
  {
    // So that a user's search is seldom the call that finds the index out of date.
    name: 'searchIndex',
    schedule: '* * * * *',
    run: ({ catalogue }) => catalogue.catchUp().then(() => 0),
  },
];
