import type { FastifyReply } from 'fastify';
import { noContent } from '../../../shared/contracts/fields.ts';

export const NO_CONTENT = { 204: noContent };

/** Answers 204 once `work` is done. */
export async function whenDone(reply: FastifyReply, work: Promise<void>): Promise<void> {
  await work;
  await reply.status(204).send();
}
