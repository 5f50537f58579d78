import { Migrator } from 'kysely/migration';
import type { Database } from './database.ts';
import * as core from './migrations/001-core.ts';
import * as account from './migrations/002-account.ts';
import * as companies from './migrations/003-companies.ts';
import * as requests from './migrations/004-requests.ts';
import * as attachments from './migrations/005-attachments.ts';
import * as complaints from './migrations/006-complaints.ts';
import * as leaks from './migrations/007-leaks.ts';
import * as claims from './migrations/008-claims.ts';

const MIGRATIONS = {
  '001-core': core,
  '002-account': account,
  '003-companies': companies,
  '004-requests': requests,
  '005-attachments': attachments,
  '006-complaints': complaints,
  '007-leaks': leaks,
  '008-claims': claims,
};

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: db.sql, provider }).migrateToLatest();
  if (error instanceof Error) throw error;
}
