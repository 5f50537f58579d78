import * as fc from 'fast-check';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { pdfOfSize, uploadForm } from '../support/attachments.ts';
import { createClient } from '../support/client.ts';
import { holdingsOf } from '../support/holdings.ts';
import { whileServing } from '../support/contents.ts';
import { newInstallation, NO_POSTGRES, POSTGRES } from '../support/installation.ts';
import { freePort } from '../support/ports.ts';
import { BUILT, spawnServer } from '../support/process.ts';
import { draftRequest } from '../support/requests.ts';
import { NO_S3, S3_ENDPOINT } from '../support/s3.ts';
import { audit, report } from './audit.ts';
import { checksum, Workload } from './workload.ts';

const KILLS = Number(process.env.FAULT_KILLS ?? 100);
const MOMENT = fc.record({ afterWrites: fc.integer({ min: 1, max: 40 }), afterMs: fc.nat(30) });

test.for([
  ['SQLite and disk', {}],
  ['PostgreSQL and S3', { postgres: true, s3: true }],
])(`${KILLS} SIGKILLs on %s lose nothing and leave nothing half made`, async ([name, kind], t) => {
  t.skip(Boolean(kind.postgres) && !POSTGRES, NO_POSTGRES);
  t.skip(Boolean(kind.s3) && !S3_ENDPOINT, NO_S3);
  const settings = await newInstallation(kind);
  const PORT = String(await freePort());
  const start = () => spawnServer({ ...settings, PORT }, BUILT);
  let server = await start();
  t.onTestFinished(() => server.stop('SIGKILL'));

  const moments = await fc.sample(MOMENT, { numRuns: KILLS, unbiased: true });
  const workload = new Workload(server.url, t);
  for (const { afterWrites, afterMs } of moments) {
    await workload.untilMoreWrites(afterWrites);
    await setTimeout(afterMs);
    await server.stop('SIGKILL');
    server = await start();
  }
  await workload.end();
  expect(workload.failures.length).toBeGreaterThanOrEqual(KILLS);
  await audit(settings, workload);
  const files = workload.people.flatMap((person) => Object.keys(person.files)).length;
  report(`Kills on ${name}`, workload, { kills: KILLS, users: workload.people.length, files });
});

test('SIGTERM lets an upload under way finish, and takes no new connection', async (t) => {
  const settings = await newInstallation({ postgres: POSTGRES });
  const server = await spawnServer(settings, BUILT);
  t.onTestFinished(() => server.stop('SIGKILL'));
  const user = await server.signUp();
  const bytes = pdfOfSize(2_000_000);
  const form = new Response(uploadForm({ ownerId: (await draftRequest(user)).id, bytes }));
  const headers = {
    ...Object.fromEntries(form.headers),
    authorization: `Bearer ${user.token}`,
    expect: '100-continue',
  };
  const upload = request(`${server.url}/api/attachments`, { method: 'POST', headers });
  await once(upload, 'continue');

  const stopped = server.stop('SIGTERM');
  const isRefused = () =>
    fetch(server.url).then(
      () => false,
      () => true,
    );
  await expect.poll(isRefused, { timeout: 20_000 }).toBe(true);
  const [answer] = await once(upload.end(await form.bytes()), 'response');
  expect([answer.resume().statusCode, await stopped]).toEqual([201, 0]);
  const { files } = await whileServing(settings, ({ url }) =>
    holdingsOf(createClient(url, user.token)),
  );
  expect(Object.values(files)).toEqual([checksum(bytes)]);
});
