import * as z from 'zod/mini';
import { fieldProblems } from '../../shared/contracts/errors.ts';
import { Failure } from './failure.ts';

/** The input as its schema reads it, or a refusal that names each wrong field. */
export function validated<Value>(schema: z.ZodMiniType<Value>, input: unknown): Value {
  const result = z.safeParse(schema, input);
  if (result.success) return result.data;
  throw new Failure(422, 'invalid_input', { fields: fieldProblems(result.error.issues) });
}
