import type { Context } from '../../services/server/context.ts';
import type { Api } from './http/api.ts';

export function attachmentsRoutes(_api: Api, _ctx: Context): void {}
