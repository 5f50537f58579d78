import * as z from 'zod/mini';
import { CHANNELS } from '../rules/channels.ts';
import { CHECKLIST_ITEMS } from '../rules/checklist.ts';
import { REPLY_KINDS } from '../rules/request-moves.ts';
import { FOLLOW_UP_KINDS, REFUSAL_REASONS } from '../rules/request-types.ts';
import { daySchema, idSchema, languageSchema, paragraphs } from './fields.ts';
import { MAX_NOTE } from './request-drafts.contract.ts';

/** Today unless given, and never in the future. */
const day = z.optional(daySchema);
const channel = z.optional(z.enum(CHANNELS));
const note = z.nullish(paragraphs(0, MAX_NOTE));

/** `POST /requests/{id}/send` */
export const sendingSchema = z.object({ sentAt: day, channel, receivedAt: z.optional(daySchema) });
export type Sending = z.infer<typeof sendingSchema>;

/** `POST /requests/{id}/replies` */
export const replySchema = z.object({
  kind: z.enum(REPLY_KINDS),
  repliedAt: day,
  /** `refused` and `partial`: the reason that the company gave. */
  reason: z.nullish(z.enum(REFUSAL_REASONS)),
  /** `extension` without `repliedAt`: whether it came by the legal deadline. Yes unless given. */
  inTime: z.optional(z.boolean()),
  note,
});
export type Reply = z.infer<typeof replySchema>;

/** `POST /requests/{id}/checklist`. An empty list says that the answer is complete. */
export const checklistSchema = z.object({
  missing: z.array(z.enum(CHECKLIST_ITEMS)).check(z.maxLength(CHECKLIST_ITEMS.length)),
});
export type Checklist = z.infer<typeof checklistSchema>;

/** `POST /requests/{id}/identity`: the user answered the identity check, which paused the clock. */
export const identityAnswerSchema = z.object({ answeredAt: day });
export type IdentityAnswer = z.infer<typeof identityAnswerSchema>;

/**
 * `POST /requests/{id}/follow-ups` marks one as sent.
 * `POST /requests/{id}/follow-ups/pdf` gives its PDF beforehand, and stores nothing.
 */
export const followUpSchema = z.object({
  kind: z.enum(FOLLOW_UP_KINDS),
  note,
  /** The request's unless given. */
  language: z.optional(languageSchema),
  sentAt: day,
  channel,
});
export type FollowUp = z.infer<typeof followUpSchema>;

/** `POST /requests/{id}/undo`. With `eventId`, a repeated call takes back no second step. */
export const undoSchema = z.object({ eventId: z.optional(idSchema) });
export type Undo = z.infer<typeof undoSchema>;
