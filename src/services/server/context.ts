import { chmodSync, mkdirSync } from 'node:fs';
import type { DestinationStream } from 'pino';
import { Catalogue } from './companies/catalogue.ts';
import type { Core } from './core.ts';
import { Database } from './database/database.ts';
import { migrate } from './database/migrate.ts';
import { openFileStore, type FileStore } from './files/file-store.ts';
import { createLeakProvider, type LeakProvider } from './leak-providers/leak-provider.ts';
import { createLog } from './log.ts';
import { Outbox } from './mail/outbox.ts';
import { createTransport, type MailTransport } from './mail/transport.ts';
import { openVault } from './sealing/keyring.ts';
import type { Settings } from './settings.ts';

/** The first argument of every use case. */
export interface Context extends Core {
  outbox: Outbox;
  catalogue: Catalogue;
  files: FileStore;
  leakProvider: LeakProvider;
}

export interface Surroundings {
  now?: () => Date;
  logTo?: DestinationStream;
  transport?: MailTransport;
}

export async function openContext(
  settings: Settings,
  { now = () => new Date(), logTo = process.stderr, transport }: Surroundings = {},
): Promise<Context> {
  mkdirSync(settings.DATA_DIR, { recursive: true });
  chmodSync(settings.DATA_DIR, 0o700);
  const log = createLog(settings, logTo);
  const db = new Database(settings, log);
  try {
    await migrate(db);
    const core = { settings, db, log, now, vault: await openVault(settings, db) };
    return {
      ...core,
      outbox: new Outbox(core, transport ?? createTransport(settings)),
      catalogue: new Catalogue(core),
      files: openFileStore(core),
      leakProvider: createLeakProvider(core),
    };
  } catch (error) {
    await db.close();
    throw error;
  }
}

export async function closeContext({ outbox, db }: Context): Promise<void> {
  await outbox.idle();
  await db.close();
}
