import type { FastifyReply } from 'fastify';
import * as z from 'zod/mini';
import type { Context } from '../../services/server/context.ts';
import {
  eventPdf,
  followUpPdf,
  requestCalendar,
  requestPdf,
  type Download,
} from '../../services/server/requests/documents.service.ts';
import { idParams, idSchema } from '../../shared/contracts/fields.ts';
import { followUpSchema } from '../../shared/contracts/request-steps.contract.ts';
import { USER, type Api } from './http/api.ts';
import { sendDownload } from './http/download.ts';

async function send(reply: FastifyReply, making: Promise<Download>): Promise<FastifyReply> {
  const download = await making;
  return sendDownload(reply, download, download.content);
}

export function requestDocumentsRoutes(api: Api, ctx: Context): void {
  api.get(
    '/requests/:id/pdf',
    { config: USER, schema: { summary: 'Get the letter as a PDF', params: idParams } },
    ({ user, params }, reply) => send(reply, requestPdf(ctx, user, params.id)),
  );

  api.get(
    '/requests/:id/events/:eventId/pdf',
    {
      config: USER,
      schema: {
        summary: 'Get a letter of the timeline as a PDF',
        params: z.extend(idParams, { eventId: idSchema }),
      },
    },
    ({ user, params }, reply) => send(reply, eventPdf(ctx, user, params)),
  );

  api.post(
    '/requests/:id/follow-ups/pdf',
    {
      config: USER,
      schema: {
        summary: 'Get an unsent follow-up as a PDF',
        params: idParams,
        body: followUpSchema,
      },
    },
    ({ user, params, body }, reply) => send(reply, followUpPdf(ctx, user, params.id, body)),
  );

  api.get(
    '/requests/:id/calendar',
    { config: USER, schema: { summary: 'Get the due date as a calendar file', params: idParams } },
    ({ user, params }, reply) => send(reply, requestCalendar(ctx, user, params.id)),
  );
}
