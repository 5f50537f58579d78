import { TOTP } from 'otpauth';
import { createClient, ok, PASSWORD } from './client.ts';

/** The latest match of a global `pattern` in the mail to the address. */
export async function lastMailed(server, email, pattern) {
  const texts = (await server.mailsTo(email)).map(({ text }) => text).join('\n');
  return texts.match(pattern)?.at(-1);
}

export function mailedToken(server, email, page) {
  return lastMailed(server, email, new RegExp(`(?<=/${page}\\?token=)[\\w-]+`, 'g'));
}

export async function signInAgain(server, { email }, extra = {}) {
  const body = { email, password: PASSWORD, ...extra };
  return createClient(server.url, (await ok(server.anonymous.post('/auth/login', body))).token);
}

/** What the authenticator app shows half a minute later. It moves the server's clock there. */
export function nextCode(server, secret) {
  server.clock.advance(30_000);
  return new TOTP({ secret }).generate({ timestamp: server.clock.now().getTime() });
}

/** For a user whose address is verified. */
export async function enableSecondFactor(server, user) {
  const { secret } = await ok(user.post('/second-factor', { password: PASSWORD }));
  const code = nextCode(server, secret);
  return { secret, code, ...(await ok(user.post('/second-factor/confirm', { code }))) };
}
