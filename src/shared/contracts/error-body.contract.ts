import * as z from 'zod/mini';

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.optional(z.record(z.string(), z.string())),
  details: z.optional(z.unknown()),
});
export type ErrorBody = z.infer<typeof errorSchema>;
