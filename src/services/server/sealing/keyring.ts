import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../database/database.ts';
import { SetupError } from '../failure.ts';
import type { Settings } from '../settings.ts';
import { KEY_BYTES } from './cipher.ts';
import { MasterKey } from './master-key.ts';
import { Vault } from './vault.ts';

function masterSecret({ MASTER_KEY, DATA_DIR }: Settings, hasData: boolean): string {
  if (MASTER_KEY) return MASTER_KEY;
  const file = join(DATA_DIR, 'master.key');
  if (!existsSync(file)) {
    if (hasData) {
      throw new SetupError(`The data is sealed, but MASTER_KEY is unset and ${file} is missing.`);
    }
    writeFileSync(file, `${randomBytes(KEY_BYTES).toString('hex')}\n`, {
      mode: 0o600,
      flush: true,
    });
  }
  return readFileSync(file, 'utf8').trim();
}

export function openVault(settings: Settings, db: Database): Promise<Vault> {
  return db.exclusively('keyring', async (trx) => {
    const stored = await trx.selectFrom('keyring').select('wrappedKey').executeTakeFirst();
    const masterKey = new MasterKey(masterSecret(settings, stored !== undefined));
    const wrappedKey = stored?.wrappedKey ?? masterKey.wrap('lookup');
    if (!stored) await trx.insertInto('keyring').values({ name: 'lookup', wrappedKey }).execute();
    try {
      return new Vault(masterKey, wrappedKey);
    } catch (cause) {
      throw new SetupError('The master key is not the one that this data was sealed with.', {
        cause,
      });
    }
  });
}
