import type { Context } from '../context.ts';

/** Every quarter of an hour, as users' days end at different times. */
export const DAILY = '*/15 * * * *';

/** Runs at start and on its schedule, on every replica at once, so it must be safe to repeat. */
export interface Job {
  name: string;
  /** A cron pattern. The jobs with `DAILY` make up the daily job of the CLI and the admin API. */
  schedule: string;
  /** Gives the number of things that it did. The signal fires when the server stops. */
  run: (ctx: Context, stopping: AbortSignal) => Promise<number>;
}
