import { sql } from 'kysely';
import { basename } from 'node:path';
import { expect } from 'vitest';
import { storedFiles } from '../support/attachments.ts';
import { createClient } from '../support/client.ts';
import { holdingsOf } from '../support/holdings.ts';
import { whileServing } from '../support/contents.ts';
import { keysIn } from '../support/s3.ts';

async function auditPerson(server, { email, token, requestId, status, files }) {
  const holdings = await holdingsOf(createClient(server.url, token));
  expect(holdings.files).toEqual(files);
  expect(holdings.records).toMatchObject({
    user: { fullName: email },
    monitoredEmails: [{ email }],
    mailedLinks: [{}],
    companies: [{ name: 'Shop' }],
    requests: [
      {
        id: requestId,
        status,
        timeline: [{ type: 'created' }, { type: 'sent' }, { kind: status }],
      },
    ],
  });
}

/** Each acknowledged write is there once and whole, and nothing else is. */
export function audit(settings, { people }) {
  return whileServing(settings, async (server) => {
    for (const person of people) await auditPerson(server, person);
    const { db } = server.ctx;
    const all = async (table, column) =>
      (await db.sql.selectFrom(table).select(column).execute()).map((row) => row[column]);
    expect(await all('users', 'id')).toHaveLength(people.length);

    const known = new Set([
      ...(await all('attachments', 'storageKey')),
      ...(await all('fileRemovals', 'storageKey')),
    ]);
    const stored = settings.S3_BUCKET
      ? await keysIn(settings.S3_BUCKET)
      : await storedFiles(server);
    expect(stored.filter((path) => !known.has(basename(path)))).toEqual([]);
    if (db.kind !== 'sqlite') return;
    const { rows } = await sql`pragma integrity_check`.execute(db.sql);
    expect(rows).toEqual([{ integrity_check: 'ok' }]);
  });
}

/** The user is told to try later, and is never left without an answer. */
export function expectOnlyTryLater(failures) {
  const answers = new Set(failures.map(({ status, code }) => `${status} ${code}`));
  expect([...answers]).toEqual(['503 try_later']);
}

export function report(name, { acknowledged, failures }, more = {}) {
  const refused = failures.filter(({ status }) => status > 0);
  const longestWaitMs = Math.round(Math.max(0, ...refused.map(({ waitedMs }) => waitedMs)));
  const figures = { acknowledged, refused: refused.length, longestWaitMs, ...more };
  console.log(`${name}: ${JSON.stringify(figures)}`);
}
