import { createHash } from 'node:crypto';
import { ok } from './client.ts';

/** All that a user has, opened by the server: their export, and each attachment's checksum. */
export async function holdingsOf(client) {
  const { exportedAt, rateLimits, sessions, ...records } = await ok(client.get('/users/me/export'));
  const files = {};
  for (const { id } of records.attachments) {
    const bytes = await ok(client.get(`/attachments/${id}`));
    files[id] = createHash('sha256').update(bytes).digest('hex');
  }
  return { records, files, sessions: sessions.map(({ id }) => id) };
}
