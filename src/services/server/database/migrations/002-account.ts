import type { Kysely } from 'kysely';
import { createIndex, createUserTable } from '../columns.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createUserTable(db, 'sessions')
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .execute();
  await createIndex(db, 'sessions', 'userId');
}
