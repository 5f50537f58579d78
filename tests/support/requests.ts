import { randomUUID } from 'node:crypto';
import { dayAt } from '../../src/utils/day-at.ts';
import { addMonths } from '../../src/utils/day.ts';
import { ok } from './client.ts';
import { addCustomCompany } from './companies.ts';

export function customCompany(user, fields) {
  const name = `Example ${randomUUID().slice(0, 8)} Ltd`;
  return addCustomCompany(user, { name, privacyEmail: 'privacy@example.com', ...fields });
}

/** An access request, to a new custom company unless `companyId` is given. */
export async function draftRequest(user, { companyId, ...body } = {}) {
  return ok(
    user.post('/requests?force=true', {
      companyId: companyId ?? (await customCompany(user)).id,
      type: 'access',
      identifiers: [user.email],
      ...body,
    }),
  );
}

/** Any step of `/requests/{id}/…` that a test needs to succeed. */
export function takeStep(user, request, step, body) {
  return ok(user.post(`/requests/${request.id}/${step}`, body));
}

export async function sentRequest(user, { sentAt, channel, receivedAt, ...body } = {}) {
  return takeStep(user, await draftRequest(user, body), 'send', { sentAt, channel, receivedAt });
}

export function recordReply(user, request, kind, extra) {
  return takeStep(user, request, 'replies', { kind, ...extra });
}

/** Sent two months before the server's today, so that the legal deadline has passed too. */
export async function overdueRequest(server, user, body) {
  const sentAt = addMonths(dayAt(server.ctx.now(), 'UTC'), -2);
  const { id } = await sentRequest(user, { sentAt, ...body });
  await server.runDailyJob();
  return ok(user.get(`/requests/${id}`));
}
