import type { Command } from 'commander';
import { runDailyJobs } from '../../services/server/jobs/jobs.ts';
import { withContext } from './run.ts';

export function dailyCommand(program: Command): void {
  program
    .command('daily')
    .description('mark overdue requests, send reminders and remove what has expired')
    .action(() =>
      withContext(async (ctx) => {
        for (const [job, count] of Object.entries(await runDailyJobs(ctx)))
          console.log(`${job}: ${count}`);
      }),
    );
}
