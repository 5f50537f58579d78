import * as z from 'zod/mini';
import { emailSchema } from './fields.ts';

export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(8), z.maxLength(128)),
});
export type Credentials = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1), z.maxLength(128)),
});

export const tokenSchema = z.object({ token: z.string().check(z.minLength(1), z.maxLength(200)) });
export type Token = z.infer<typeof tokenSchema>;
