import * as argon2 from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import type { Credentials, Token } from '../../../shared/contracts/auth.contract.ts';
import type { Profile } from '../../../shared/contracts/users.contract.ts';
import type { Context } from '../context.ts';
import { Failure } from '../failure.ts';
import { startSession } from './sessions.service.ts';
import { userFromRow } from './user.ts';

export async function signUp(
  ctx: Context,
  { email, password }: Credentials,
  language: string,
): Promise<Token> {
  const id = randomUUID();
  const wrappedKey = ctx.vault.newWrappedKey(id);
  const profile: Profile = {
    email,
    fullName: null,
    country: null,
    region: null,
    address: null,
    language,
    timeZone: 'UTC',
    remindersOn: true,
  };
  const row = {
    id,
    wrappedKey,
    emailHash: ctx.vault.hash('email', email),
    emailVerified: 0 as const,
    passwordHash: await argon2.hash(password.normalize()),
    sealed: ctx.vault.sealerOf(id, wrappedKey).seal('users', id, profile),
    createdAt: ctx.now().toISOString(),
  };
  return ctx.db.exclusively(row.emailHash, async (trx) => {
    const created = await trx
      .insertInto('users')
      .values(row)
      .onConflict((conflict) => conflict.column('emailHash').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw new Failure(409, 'email_taken');
    return startSession(ctx, trx, userFromRow(ctx, row));
  });
}

export async function signIn(ctx: Context, { email, password }: Credentials): Promise<Token> {
  const row = await ctx.db.sql
    .selectFrom('users')
    .selectAll()
    .where('emailHash', '=', ctx.vault.hash('email', email))
    .executeTakeFirst();
  if (!row || !(await argon2.verify(row.passwordHash, password.normalize()))) {
    throw new Failure(401, 'wrong_credentials');
  }
  return ctx.db.asUser(row.id, (trx) => startSession(ctx, trx, userFromRow(ctx, row)));
}
