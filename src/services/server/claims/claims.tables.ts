import type { UserRow } from '../database/columns.ts';
import type { CatalogueRow } from '../operator/catalogue.tables.ts';

export interface ClaimTables {
  claims: CatalogueRow;
  participations: UserRow & {
    claimHash: string;
    status: 'submitted' | 'accepted' | 'rejected' | 'withdrawn';
    /** When the next mail about registering with the organiser is due. */
    remindAt: string | null;
  };
}
