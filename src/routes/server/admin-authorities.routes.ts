import type { Context } from '../../services/server/context.ts';
import type { Api } from './http/api.ts';

export function adminAuthoritiesRoutes(_api: Api, _ctx: Context): void {}
