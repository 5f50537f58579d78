import * as argon2 from '@node-rs/argon2';
import type { Core } from '../core.ts';
import { found, invalidField } from '../failure.ts';
import { limitGuesses } from './throttle.ts';
import type { User } from './user.ts';

/** Argon2id, the library's default, at the cost that OWASP recommends. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

async function isCommon(password: string, email: string): Promise<boolean> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = password.trim().toLowerCase();
  const obvious = ['', email, email.split('@')[0], 'datarights', 'data rights'];
  return (
    obvious.includes(plain) ||
    /^(.{1,3})\1+$/su.test(plain) ||
    dictionary['passwords-common'].includes(plain)
  );
}

export async function hashNewPassword(
  password: string,
  email: string,
  field = 'password',
): Promise<string> {
  if (await isCommon(password, email)) throw invalidField(field, 'common_password');
  return argon2.hash(password.normalize(), COST);
}

/** Does the same work without a hash, so that the time taken does not tell who has an account. */
export async function matchesPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password.normalize());
  await argon2.hash(password, COST);
  return false;
}

export function confirmPassword(core: Core, user: User, password: string): Promise<void> {
  return limitGuesses(core, user, 'password', async () => {
    const query = core.db.sql.selectFrom('users').select('passwordHash').where('id', '=', user.id);
    const { passwordHash } = found(await query.executeTakeFirst());
    if (!(await matchesPassword(passwordHash, password))) {
      throw invalidField('password', 'wrong_password');
    }
  });
}
