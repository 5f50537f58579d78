import { accountOf, changeProfile } from '../../services/server/account/profile.service.ts';
import type { Context } from '../../services/server/context.ts';
import { accountSchema, profileChangeSchema } from '../../shared/contracts/users.contract.ts';
import { USER, type Api } from './http/api.ts';

export function usersRoutes(api: Api, ctx: Context): void {
  api.get(
    '/users/me',
    { config: USER, schema: { summary: 'Read the profile', response: { 200: accountSchema } } },
    ({ user }) => accountOf(user),
  );

  api.patch(
    '/users/me',
    {
      config: USER,
      schema: {
        summary: 'Set up or change the profile',
        body: profileChangeSchema,
        response: { 200: accountSchema },
      },
    },
    ({ user, body }) => changeProfile(ctx, user, body),
  );
}
