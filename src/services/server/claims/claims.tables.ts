import type { ParticipationStatus } from '../../../shared/contracts/participations.contract.ts';
import type { UserRow } from '../database/columns.ts';
import type { CatalogueRow } from '../operator/catalogue.tables.ts';

export interface ClaimTables {
  claims: CatalogueRow;
  participations: UserRow & {
    claimHash: string;
    status: ParticipationStatus;
    /** When to look again whether a reminder to register with the organiser is due. */
    remindAt: string | null;
  };
}
