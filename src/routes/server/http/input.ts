import type * as z from 'zod/mini';
import { Failure, invalidField } from '../../../services/server/failure.ts';
import { validated } from '../../../services/server/validated.ts';
import type { Api } from './api.ts';

const MAX_DEPTH = 16;

/** PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form. */
function refuseUnstorable(value: unknown, path: string[]): void {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw invalidField(path.join('.'), 'unreadable_text');
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_DEPTH) throw new Failure(422, 'too_deep', { values: { max: MAX_DEPTH } });
  for (const [key, child] of Object.entries(value)) refuseUnstorable(child, [...path, key]);
}

export function validateInput(api: Api): void {
  // A call whose fields are all optional may come with no body, with or without a content type.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      void parseJson(request, text || '{}', done);
    },
  );
  api.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });

  api.setValidatorCompiler<z.ZodMiniType>(({ schema }) => (input: unknown) => {
    try {
      refuseUnstorable(input, []);
      return { value: validated(schema, input) };
    } catch (error) {
      return { error: error as Failure };
    }
  });
}
