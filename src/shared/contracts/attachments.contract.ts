import * as z from 'zod/mini';
import { instantSchema, line } from './fields.ts';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_FILES_PER_ITEM = 10;
export const MAX_PIXELS = 25_000_000;

export const ATTACHMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export const attachmentOwnerSchema = z.object({
  ownerType: z.pipe(z.string().check(z.trim(), z.toLowerCase()), z.enum(['request', 'complaint'])),
  ownerId: line(1, 100),
});
export type AttachmentOwner = z.infer<typeof attachmentOwnerSchema>;

export const attachmentSchema = z.object({
  id: z.string(),
  ownerType: z.enum(['request', 'complaint']),
  ownerId: z.string(),
  fileName: z.string(),
  mimeType: z.enum(ATTACHMENT_TYPES),
  sizeBytes: z.int(),
  storageKey: z.string(),
  createdAt: instantSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;
