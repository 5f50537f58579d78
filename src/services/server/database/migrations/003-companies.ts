import type { Kysely } from 'kysely';
import { createIndex, createUserTable } from '../columns.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createUserTable(db, 'customCompanies').execute();
  await createIndex(db, 'customCompanies', 'userId');

  await createUserTable(db, 'companyReports').execute();
  await createIndex(db, 'companyReports', 'userId');
  await createIndex(db, 'companyReports', 'createdAt', 'id');
}
