import type { UserRow } from '../database/columns.ts';

export interface AccountTables {
  sessions: UserRow & { tokenHash: string };
}
