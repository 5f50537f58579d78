import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { startFaultyProxy } from '../stand-ins/faulty-proxy.ts';
import { ok } from '../support/client.ts';
import { newInstallation, NO_POSTGRES, POSTGRES } from '../support/installation.ts';
import { check, startLeakStandIn } from '../support/leaks.ts';
import { BUILT, metricOf, spawnServer } from '../support/process.ts';
import { NO_S3, S3_ENDPOINT } from '../support/s3.ts';
import { deliveredTo, NO_SMTP, SMTP_URL, smtpSettings } from '../support/smtp.ts';
import { audit, expectOnlyTryLater, report } from './audit.ts';
import { Workload } from './workload.ts';

const EVENTUALLY = { timeout: 300_000, interval: 500 };

/** A server that reaches the service of one setting through a proxy. */
async function serveThroughProxy({ onTestFinished }, settings, name) {
  const proxy = await startFaultyProxy(settings[name]);
  const server = await spawnServer({ ...settings, [name]: proxy.url }, BUILT);
  onTestFinished(() => server.stop('SIGKILL').then(proxy.close));
  return { proxy, server };
}

async function openTransactions({ DATABASE_URL }) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  const query = `select 1 from pg_stat_activity
    where datname = current_database() and state like 'idle in transaction%'`;
  return (await client.query(query).finally(() => client.end())).rowCount;
}

/** Lets the service fail under load, and come back. */
async function rideOut(workload, proxy, fault, meanwhile) {
  await workload.untilMoreWrites(40);
  const refusals = workload.failures.length + 12;
  proxy.set(fault);
  await Promise.all([workload.until(() => workload.failures.length >= refusals), meanwhile()]);
  proxy.set('up');
  const start = performance.now();
  await workload.untilMoreWrites(1);
  const recoveryMs = Math.round(performance.now() - start);
  await workload.untilMoreWrites(40);
  await workload.end();
  expectOnlyTryLater(workload.failures);
  return { recoveryMs };
}

describe.for(['down', 'hanging'])('%s for a while:', (fault) => {
  test('the database', async (t) => {
    t.skip(!POSTGRES, NO_POSTGRES);
    const settings = await newInstallation({ postgres: true });
    const { proxy, server } = await serveThroughProxy(t, settings, 'DATABASE_URL');
    const readiness = async () => (await server.admin.get('/admin/ready')).status;
    const workload = new Workload(server.url, t);
    const figures = await rideOut(workload, proxy, fault, async () => {
      const answers = [readiness(), metricOf(server, 'data_rights_database_up')];
      expect(await Promise.all(answers)).toEqual([503, 0]);
    });
    await expect.poll(readiness, EVENTUALLY).toBe(200);
    await expect.poll(() => openTransactions(settings), { timeout: 20_000 }).toBe(0);
    await audit(settings, workload);
    report(`Database ${fault}`, workload, figures);
  });

  test('S3', async (t) => {
    t.skip(!S3_ENDPOINT, NO_S3);
    const settings = await newInstallation({ s3: true });
    const { proxy, server } = await serveThroughProxy(t, settings, 'S3_ENDPOINT');
    const workload = new Workload(server.url, t);
    const figures = await rideOut(workload, proxy, fault, () =>
      ok(server.admin.get('/admin/ready')),
    );
    await audit(settings, workload);
    report(`S3 ${fault}`, workload, figures);
  });

  test('SMTP', async (t) => {
    t.skip(!SMTP_URL, NO_SMTP);
    const settings = { ...(await newInstallation()), ...smtpSettings() };
    const { proxy, server } = await serveThroughProxy(t, settings, 'SMTP_URL');
    proxy.set(fault);
    const workload = new Workload(server.url, t);
    await workload.untilMoreWrites(80);
    await workload.end();
    await expect.poll(server.output, EVENTUALLY).toContain('could not send a mail');
    proxy.set('up');
    const start = performance.now();
    await expect.poll(() => metricOf(server, 'data_rights_mails_waiting'), EVENTUALLY).toBe(0);
    const recoveryMs = Math.round(performance.now() - start);
    for (const { email } of workload.people) expect(await deliveredTo(email)).toHaveLength(1);
    expect(workload.failures).toEqual([]);
    report(`SMTP ${fault}`, workload, { recoveryMs, mails: workload.people.length });
  });

  test('the leak provider', async (t) => {
    const standIn = await startLeakStandIn();
    t.onTestFinished(standIn.close);
    const settings = { ...(await newInstallation()), ...standIn.env };
    const { proxy, server } = await serveThroughProxy(t, settings, 'LEAK_PROVIDER_URL');
    const user = await server.signUp();
    const mailedToken = () => /(?<=verify-email\?token=)[\w-]+/.exec(server.output())?.[0];
    await expect.poll(mailedToken, EVENTUALLY).toBeDefined();
    await ok(server.anonymous.post('/auth/verify-email', { token: mailedToken() }));
    standIn.report(user.email, [{ Name: 'Example' }]);
    const [address] = await ok(user.get('/monitored-emails'));

    proxy.set(fault);
    const start = performance.now();
    const { status, body } = await check(user, address);
    const failures = [{ status, waitedMs: performance.now() - start }];
    expect([status, body.message]).toEqual([503, expect.stringMatching(/try later/i)]);
    proxy.set('up');
    expect(await ok(check(user, address))).toMatchObject([{ breachName: 'Example' }]);
    report(`Leak provider ${fault}`, { failures });
  });
});
