import type { Context } from '../../services/server/context.ts';
import type { Api } from './http/api.ts';

export function aboutRoutes(_api: Api, _ctx: Context): void {}
