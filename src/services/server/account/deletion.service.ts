import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Core } from '../core.ts';
import type { User } from './user.ts';

/** SQLite keeps old pages, and so a deleted user's key, in its write-ahead log until this runs. */
export async function scrubDeleted({ db }: Core): Promise<void> {
  if (db.kind === 'sqlite') await sql`pragma wal_checkpoint(truncate)`.execute(db.sql);
}

/** One transaction: every user-owned table follows the user's row by cascade. */
export async function deleteAccount(ctx: Context, user: User): Promise<void> {
  await ctx.db.asUser(user.id, async (trx) => {
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
  });
  await scrubDeleted(ctx);
}
