import type { DraftChange } from '../../../shared/contracts/request-drafts.contract.ts';
import {
  REQUEST_TYPES,
  RESTRICTION_GROUNDS,
  type RequestType,
} from '../../../shared/rules/request-types.ts';

/** What is asked, as a form holds it. */
export interface DemandModel {
  type: string;
  categories: string[];
  correction: string;
  ground: string;
  transferTo: string;
  note: string;
}

export function demandModel(demand: Omit<DraftChange, 'type'> & { type?: string }): DemandModel {
  return {
    type: REQUEST_TYPES.find((type) => type === demand.type) ?? 'access',
    categories: demand.categories ?? [],
    correction: demand.correction ?? '',
    ground: demand.ground ?? '',
    transferTo: demand.transferTo ?? '',
    note: demand.note ?? '',
  };
}

export function demandOf(
  model: DemandModel,
): DraftChange & { type: RequestType; categories: string[] } {
  return {
    type: model.type as RequestType,
    categories: model.categories,
    correction: model.correction.trim() || null,
    ground: RESTRICTION_GROUNDS.find((ground) => ground === model.ground) ?? null,
    transferTo: model.transferTo.trim() || null,
    note: model.note.trim() || null,
  };
}
