import { beforeAll, describe, expect, it } from 'vitest';
import { buildHttp } from '../../src/routes/server/http/http.ts';
import { DAY, MINUTE } from '../../src/utils/instant.ts';
import { mailedToken } from '../support/account.ts';
import { useServer } from '../support/api.ts';
import { ok, PASSWORD } from '../support/client.ts';

const server = useServer();
const signUp = (email, password = PASSWORD) =>
  server.anonymous.post('/auth/signup', { email, password });
const signIn = (email, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password });
const verify = (token) => server.anonymous.post('/auth/verify-email', { token });

describe('signing up and in', () => {
  it('takes any spelling of an address as one account', async () => {
    expect((await signUp('Anna@Example.com ')).status).toBe(201);
    expect(await signUp('anna@example.com')).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
    expect((await signIn(' ANNA@example.com')).status).toBe(200);
  });

  it('makes one account of sign-ups that race', async () => {
    const answers = await Promise.all([1, 2, 3].map(() => signUp('race@example.com')));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it.each([
    'seven77',
    'k3'.repeat(64) + 'x',
    'Password123',
    'qwertyuiop',
    'zzzzzzzzzzz',
    ' '.repeat(9),
    'weak@example.com',
  ])('refuses the password %j', async (password) => {
    const { status, body } = await signUp('weak@example.com', password);
    expect([status, Object.keys(body.fields)]).toEqual([422, ['password']]);
  });

  it('stores a password with Argon2id, however its accents were typed', async () => {
    await ok(signUp('accent@example.com', 'crème brûlée à deux'.normalize('NFD')));
    expect((await signIn('accent@example.com', 'crème brûlée à deux')).status).toBe(200);
    const { passwordHash } = await server.ctx.db.sql
      .selectFrom('users')
      .selectAll()
      .executeTakeFirst();
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('answers a wrong password like an unknown address', async () => {
    const { email } = await server.signUp();
    const wrong = await signIn(email, 'not the password');
    expect(wrong.status).toBe(401);
    expect(await signIn('nobody@example.com')).toMatchObject({ status: 401, body: wrong.body });
  });

  it('ends the session on sign-out', async () => {
    const user = await server.signUp();
    await ok(user.post('/auth/logout'));
    expect((await user.get('/users/me')).status).toBe(401);
  });
});

describe('the verification link', () => {
  it('verifies the address, once', async () => {
    const user = await server.signUp();
    expect(user.account.emailVerified).toBe(false);
    const token = await mailedToken(server, user.email, 'verify-email');
    await ok(verify(token));
    expect((await ok(user.get('/users/me'))).emailVerified).toBe(true);
    expect(await verify(token)).toMatchObject({ status: 422, body: { code: 'link_expired' } });
  });

  it('expires after a week, and can be sent again five times an hour', async () => {
    const user = await server.signUp();
    const token = await mailedToken(server, user.email, 'verify-email');
    server.clock.advance(7 * DAY);
    expect((await verify(token)).status).toBe(422);
    for (let count = 0; count < 5; count++) await ok(user.post('/auth/resend-verification'));
    expect((await user.post('/auth/resend-verification')).status).toBe(429);
    await server.verify(user);
  });
});

describe('guessing', () => {
  let replica;
  beforeAll(async () => {
    replica = await buildHttp(server.ctx);
    return () => replica.close();
  });

  const signInFrom = async (remoteAddress, email, password) => {
    const payload = { email, password };
    return (
      await replica.inject({ method: 'POST', url: '/api/auth/login', payload, remoteAddress })
    ).statusCode;
  };

  it('stops the guesser for a while, and not the owner', async () => {
    const { email } = await server.signUp();
    const guesses = Array.from({ length: 14 }, (_, n) =>
      signInFrom(`2001:db8::${n}`, email, `guess ${n}`),
    );
    expect((await Promise.all(guesses)).filter((status) => status === 401)).toHaveLength(10);
    expect(await signInFrom('2001:db8::99', email, PASSWORD)).toBe(429);
    expect(await signInFrom('192.0.2.1', email, PASSWORD)).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect(await signInFrom('2001:db8::99', email, PASSWORD)).toBe(200);
  });

  it('gives each of many guessers less, and still lets the owner in', async () => {
    const { email } = await server.signUp();
    await Promise.all(
      Array.from({ length: 50 }, (_, n) => signInFrom(`192.0.2.${n}`, email, 'a guess')),
    );
    const statuses = [];
    for (let n = 0; n < 3; n++) statuses.push(await signInFrom('192.0.2.200', email, 'a guess'));
    expect(statuses).toEqual([401, 401, 429]);
    expect(await signInFrom('192.0.2.201', email, PASSWORD)).toBe(200);
  });

  it('is throttled alike for an address without an account, and stores no client address', async () => {
    for (let n = 0; n < 10; n++) await signInFrom('192.0.2.77', 'ghost@example.com', 'a guess');
    expect(await signInFrom('192.0.2.77', 'ghost@example.com', 'a guess')).toBe(429);
    const rows = await server.ctx.db.sql.selectFrom('limits').selectAll().execute();
    expect(JSON.stringify([rows, server.logs])).not.toContain('192.0.2.');
  });
});
