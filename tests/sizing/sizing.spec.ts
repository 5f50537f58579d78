import { sql } from 'kysely';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { ok, PASSWORD } from '../support/client.ts';
import { findCompany } from '../support/companies.ts';
import { whileServing } from '../support/contents.ts';
import { newInstallation, POSTGRES } from '../support/installation.ts';
import { addUsers } from '../support/many-users.ts';
import { LAUNCHED, metricOf, runCli, spawnServer } from '../support/process.ts';
import { sentRequest } from '../support/requests.ts';

const OTHER_USERS = Number(process.env.SIZING_USERS ?? 1_000_000);
const [USERS, REQUESTS_EACH, CLIENTS] = [400, 5, 16];
const [MASTER_KEY, NEW_MASTER_KEY] = ['a', 'b'].map((letter) => letter.repeat(32));

const times = (count, work) => pLimit(CLIENTS).map(Array(count).keys(), work);

/** With indexes and free space. */
async function bytesIn({ ctx: { db } }) {
  const size =
    db.kind === 'postgres'
      ? sql`select pg_database_size(current_database()) as bytes`
      : sql`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
  return (await size.execute(db.sql)).rows[0].bytes;
}

async function measureBytes(server, figures) {
  const empty = await bytesIn(server);
  const users = await times(USERS, () => server.signUp({ address: '1 Rue Exemple, 75001 Paris' }));
  const withUsers = await bytesIn(server);
  const companyId = (await findCompany(users[0], 'amazon')).id;
  await times(USERS * REQUESTS_EACH, (turn) => sentRequest(users[turn % USERS], { companyId }));
  figures['bytes per user'] = (withUsers - empty) / USERS;
  figures['bytes per request'] = ((await bytesIn(server)) - withUsers) / USERS / REQUESTS_EACH;
  return { users, companyId };
}

test.for(POSTGRES ? ['SQLite', 'PostgreSQL'] : ['SQLite'])('sizing on %s', async (name, t) => {
  const settings = { ...(await newInstallation({ postgres: name !== 'SQLite' })), MASTER_KEY };
  const figures = {};
  const { users, companyId } = await whileServing(settings, async (server) => {
    const made = await measureBytes(server, figures);
    await addUsers(server, OTHER_USERS);
    return made;
  });

  const PORT = new URL(users[0].url).port;
  const server = await spawnServer({ ...settings, PORT }, LAUNCHED);
  t.onTestFinished(() => server.stop());
  const calls = {
    'list of requests': [4000, (user) => ok(user.get('/requests'))],
    'company search': [4000, (user) => ok(user.get('/companies?q=amaz'))],
    'draft and send': [1000, (user) => sentRequest(user, { companyId })],
    'sign-in': [
      400,
      ({ email }) => ok(server.anonymous.post('/auth/login', { email, password: PASSWORD })),
    ],
  };
  for (const [call, [count, make]] of Object.entries(calls)) {
    const cpu = () => metricOf(server, 'process_cpu_seconds_total');
    const [cpuBefore, start] = [await cpu(), performance.now()];
    await times(count, (turn) => make(users[turn % USERS]));
    figures[`${call}, per second`] = (count / (performance.now() - start)) * 1000;
    figures[`${call}, ms of CPU`] = (((await cpu()) - cpuBefore) / count) * 1000;
  }
  figures['memory, MB'] = (await metricOf(server, 'process_resident_memory_bytes')) / 1e6;
  await server.stop();

  for (const words of [['backup', join(settings.DATA_DIR, 'backup')], ['rotate-key']]) {
    const start = performance.now();
    expect(await runCli({ ...settings, NEW_MASTER_KEY }, ...words)).toMatchObject({ code: 0 });
    figures[`${words[0]}, seconds`] = (performance.now() - start) / 1000;
  }
  const lines = Object.entries(figures).map(([what, value]) => `${what}: ${value.toFixed(1)}`);
  console.log(`${name}, beside ${OTHER_USERS} other accounts\n${lines.join('\n')}`);
});
