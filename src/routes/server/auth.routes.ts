import { signIn, signUp } from '../../services/server/account/auth.service.ts';
import { endSession } from '../../services/server/account/sessions.service.ts';
import type { Context } from '../../services/server/context.ts';
import { signInSchema, signUpSchema, tokenSchema } from '../../shared/contracts/auth.contract.ts';
import { noContent } from '../../shared/contracts/fields.ts';
import { PUBLIC, USER, type Api } from './http/api.ts';

export function authRoutes(api: Api, ctx: Context): void {
  api.post(
    '/auth/signup',
    {
      config: PUBLIC,
      schema: { summary: 'Create an account', body: signUpSchema, response: { 201: tokenSchema } },
    },
    async ({ body, language }, reply) => reply.status(201).send(await signUp(ctx, body, language)),
  );

  api.post(
    '/auth/login',
    {
      config: PUBLIC,
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: tokenSchema } },
    },
    ({ body }) => signIn(ctx, body),
  );

  api.post(
    '/auth/logout',
    { config: USER, schema: { summary: 'Sign out', response: { 204: noContent } } },
    async ({ user, sessionId }, reply) => {
      await endSession(ctx, user, sessionId);
      return reply.status(204).send();
    },
  );
}
