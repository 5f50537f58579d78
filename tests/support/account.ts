import { TOTP } from 'otpauth';
import { createClient, ok, PASSWORD } from './client.ts';

/** The token of the latest link to `page` that was mailed to the address. */
export async function mailedToken(server, email, page) {
  const texts = (await server.mailsTo(email)).map(({ text }) => text).join('\n');
  return texts.match(new RegExp(`(?<=/${page}\\?token=)[\\w-]+`, 'g'))?.at(-1);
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
