import type { Command } from 'commander';
import { once } from 'node:events';
import { JOBS } from '../../services/server/jobs/jobs.ts';
import { scheduleJobs } from '../../services/server/jobs/scheduler.ts';
import { withContext } from './run.ts';

export function serve(): Promise<void> {
  return withContext(async (ctx) => {
    // Loaded here, so that the other commands start without Fastify.
    const { buildHttp } = await import('../server/http/http.ts');
    const { HOST, PORT, PUBLIC_URL, DATA_DIR, SMTP_URL } = ctx.settings;
    const http = await buildHttp(ctx);
    await http.listen({ host: HOST, port: PORT });
    const stopJobs = scheduleJobs(ctx, JOBS);
    console.log(`Data Rights runs at ${PUBLIC_URL}\nData folder: ${DATA_DIR}`);
    if (!SMTP_URL) console.log('SMTP_URL is unset, so mail is printed here.');

    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    await Promise.all([http.close(), stopJobs()]);
  });
}

export function serveCommand(program: Command): void {
  program.command('serve').description('serve the app and the API').action(serve);
}
