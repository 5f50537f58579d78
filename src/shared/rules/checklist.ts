import type { RequestType } from './request-types.ts';

const ACCESS = [
  'copy',
  'purposes',
  'categories',
  'recipients',
  'retention',
  'rights',
  'source',
  'automated',
  'transfers',
] as const;

export const CHECKLIST_ITEMS = [
  ...ACCESS,
  'leak',
  'erased',
  'kept',
  'notified',
  'corrected',
  'stopped',
  'exported',
  'restricted',
] as const;
export type ChecklistItem = (typeof CHECKLIST_ITEMS)[number];

const BY_TYPE: Record<RequestType, readonly ChecklistItem[]> = {
  access: ACCESS,
  erase_full: ['erased', 'kept', 'notified'],
  erase_partial: ['erased', 'kept', 'notified'],
  rectify: ['corrected', 'notified'],
  stop_marketing: ['stopped'],
  portability: ['exported'],
  restrict: ['restricted', 'notified'],
};

/** What a complete answer to this request holds. */
export function checklistFor(request: {
  type: RequestType;
  leak: { name: string } | null;
}): readonly ChecklistItem[] {
  return request.leak ? ['leak', ...BY_TYPE[request.type]] : BY_TYPE[request.type];
}
