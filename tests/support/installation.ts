import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createBucket } from './s3.ts';
import { createStorage } from './storage.ts';

export const POSTGRES = process.env.TEST_DATABASE_URL;
export const NO_POSTGRES = 'TEST_DATABASE_URL is unset';

/** The settings of an empty installation that lasts for one test: SQLite and disk, unless asked. */
export async function newInstallation({ postgres = false, s3 = false } = {}) {
  const storage = await createStorage(postgres ? POSTGRES : '');
  onTestFinished(storage.remove);
  // Empty, and so unset: `startServer` would otherwise fill them in.
  const unset = { DATABASE_URL: '', MASTER_KEY: '' };
  return { ...unset, ...(s3 && (await createBucket()).env), ...storage.env };
}

export async function masterKeyOf({ MASTER_KEY, DATA_DIR }) {
  return MASTER_KEY || (await readFile(join(DATA_DIR, 'master.key'), 'utf8')).trim();
}
