import * as z from 'zod/mini';

const text = z.nullable(z.string());

export const aboutSchema = z.object({
  operator: z.object({ name: text, address: text, email: text }),
  leakProvider: z.enum(['xposedornot', 'hibp']),
  mailGoesToTerminal: z.boolean(),
  retentionDays: z.object({
    idleSession: z.number(),
    session: z.number(),
    verificationLink: z.number(),
    unsentMail: z.number(),
    adminLog: z.number(),
  }),
});
export type About = z.infer<typeof aboutSchema>;
