import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ok, PASSWORD } from '../support/client.ts';
import { whileServing } from '../support/contents.ts';
import { newInstallation, POSTGRES } from '../support/installation.ts';
import { BUILT, metricOf, spawnServer } from '../support/process.ts';
import { audit, expectOnlyTryLater, report } from './audit.ts';
import { Workload } from './workload.ts';

const DISK_BYTES = 160 * 1024 * 1024;
const [WAVES, CALLS_IN_A_WAVE] = [3, 1000];

test('a full disk refuses writes, serves reads, and is forgotten once there is room', async (t) => {
  const settings = await newInstallation();
  const mount = ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', settings.DATA_DIR];
  t.skip(spawnSync('mount', mount).status !== 0, 'mounting a tmpfs is not allowed here');
  t.onTestFinished(() => void spawnSync('umount', ['--lazy', settings.DATA_DIR]));
  const server = await spawnServer(settings, BUILT);
  t.onTestFinished(() => server.stop('SIGKILL'));

  const workload = new Workload(server.url, t);
  const ballast = join(settings.DATA_DIR, 'ballast');
  for (let round = 0; round < 3; round++) {
    await workload.untilMoreWrites(30);
    const refusals = workload.failures.length + 30;
    await expect(writeFile(ballast, Buffer.alloc(DISK_BYTES))).rejects.toThrow('ENOSPC');
    await workload.until(() => workload.failures.length >= refusals);
    const headers = { authorization: `Bearer ${workload.people[0].token}` };
    await ok(server.anonymous.get('/requests', headers));
    await rm(ballast);
  }
  await workload.end();
  expectOnlyTryLater(workload.failures);
  await audit(settings, workload);
  report('Full disk', workload);
});

test('overload is shed, and what was accepted is kept', async (t) => {
  const settings = await newInstallation({ postgres: POSTGRES });
  const server = await spawnServer(settings, BUILT);
  t.onTestFinished(() => server.stop('SIGKILL'));

  async function signUp() {
    const start = performance.now();
    const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
    const { status, body } = await server.anonymous.post('/auth/signup', credentials);
    return { status, code: body.code, waitedMs: performance.now() - start };
  }

  const [answers, megabytes] = [[], []];
  for (let wave = 0; wave < WAVES; wave++) {
    answers.push(...(await Promise.all(Array.from({ length: CALLS_IN_A_WAVE }, signUp))));
    megabytes.push(Math.round((await metricOf(server, 'process_resident_memory_bytes')) / 1e6));
  }
  const failures = answers.filter(({ status }) => status !== 201);
  const acknowledged = answers.length - failures.length;
  expectOnlyTryLater(failures);
  expect(await metricOf(server, 'data_rights_calls_shed_total')).toBeGreaterThan(0);
  expect(megabytes.at(-1)).toBeLessThan(megabytes[0] * 1.5);
  expect((await signUp()).status).toBe(201);

  const users = await whileServing(settings, ({ ctx }) =>
    ctx.db.sql.selectFrom('users').select('id').execute(),
  );
  expect(users.length).toBeGreaterThan(acknowledged);
  report('Overload', { acknowledged, failures }, { megabytes });
});
