export const REQUEST_TYPES = [
  'access',
  'erase_full',
  'erase_partial',
  'rectify',
  'stop_marketing',
  'portability',
  'restrict',
] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

/** The article of the GDPR that gives each right. */
export const ARTICLES: Record<RequestType, number> = {
  access: 15,
  erase_full: 17,
  erase_partial: 17,
  rectify: 16,
  stop_marketing: 21,
  portability: 20,
  restrict: 18,
};

/** The tick-list of a partial erasure. Any other category is taken as the user's own words. */
export const DATA_CATEGORIES = [
  'contact',
  'payment',
  'purchases',
  'location',
  'activity',
  'content',
  'messages',
  'advertising',
] as const;

/** Article 18(1)(a) to (d). */
export const RESTRICTION_GROUNDS = ['inaccurate', 'unlawful', 'claims', 'objection'] as const;

export function isErasure(type: RequestType): boolean {
  return type === 'erase_full' || type === 'erase_partial';
}

/** What a company may give as its reason for refusing, or for answering only in part. */
export const REFUSAL_REASONS = [
  'id_copy',
  'fee',
  'portal',
  'retention',
  'excessive',
  'no_data',
  'secrets',
  'policy',
  'why',
  'more_time',
] as const;

/** `refusal` answers a refusal with no reason, or with one that is not listed. */
export const FOLLOW_UP_KINDS = [
  'silence',
  'late_extension',
  'incomplete',
  'refusal',
  ...REFUSAL_REASONS,
] as const;
export type FollowUpKind = (typeof FOLLOW_UP_KINDS)[number];
