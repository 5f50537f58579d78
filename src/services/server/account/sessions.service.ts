import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Token } from '../../../shared/contracts/auth.contract.ts';
import type { Core } from '../core.ts';
import type { Trx } from '../database/database.ts';
import { userFromRow, type User } from './user.ts';

export async function startSession(core: Core, trx: Trx, user: User): Promise<Token> {
  const id = randomUUID();
  const token = randomBytes(32).toString('base64url');
  await trx
    .insertInto('sessions')
    .values({
      id,
      userId: user.id,
      tokenHash: hash('sha256', token),
      sealed: user.sealer.seal('sessions', id, {}),
      createdAt: core.now().toISOString(),
    })
    .execute();
  return { token };
}

export async function findSession(
  core: Core,
  token: string,
): Promise<{ sessionId: string; user: User } | undefined> {
  const row = await core.db.sql
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.id as sessionId')
    .where('tokenHash', '=', hash('sha256', token))
    .executeTakeFirst();
  return row && { sessionId: row.sessionId, user: userFromRow(core, row) };
}

export async function endSession(core: Core, user: User, id: string): Promise<void> {
  await core.db.sql
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('userId', '=', user.id)
    .execute();
}
