import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and an empty database on the PostgreSQL server if one is given. */
export async function createStorage(postgresUrl = process.env.TEST_DATABASE_URL) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'data-rights-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { env: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(postgresUrl, `create database ${name}`);
  return {
    env: {
      DATA_DIR,
      DATABASE_URL: new URL(`/${name}`, postgresUrl).href,
      MASTER_KEY: randomBytes(32).toString('hex'),
    },
    async remove() {
      await administer(postgresUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
