import { startLeakStandIn } from '../stand-ins/leak-stand-in.ts';
import { lastMailed } from './account.ts';
import { ok } from './client.ts';
import { startServer } from './server.ts';

export { startLeakStandIn };

const FLAGS = { spam_list: 'IsSpamList', malware: 'IsStealerLog', fabricated: 'IsFabricated' };

export function lastCodeFor(server, email) {
  return lastMailed(server, email, /(?<=code is )\d{6}/g);
}

/** Puts an address on the user's list if it is missing, and confirms it with its code. */
export async function verifiedAddress(server, user, email = user.email) {
  const listed = (await ok(user.get('/monitored-emails'))).find((entry) => entry.email === email);
  const address = listed ?? (await ok(user.post('/monitored-emails', { email })));
  if (address.verified) return address;
  await ok(user.post(`/monitored-emails/${address.id}/send-code`));
  const code = await lastCodeFor(server, email);
  return ok(user.post(`/monitored-emails/${address.id}/confirm`, { code }));
}

export function check(user, address) {
  return user.post(`/monitored-emails/${address.id}/check`, { consent: true });
}

/**
 * Lets a check of the user's own address find these leaks, and gives the hits. Only a stand-in
 * started with `{ provider: 'hibp' }` can report the kinds `spam_list` and `fabricated`.
 */
export async function giveLeaks(server, standIn, user, leaks) {
  standIn.report(
    user.email,
    leaks.map(({ name, domain = '', kind, ...model }) => ({
      Name: name,
      Domain: domain,
      ...(FLAGS[kind] && { [FLAGS[kind]]: true }),
      ...model,
    })),
  );
  return ok(check(user, await verifiedAddress(server, user)));
}

/** A server that talks to a stand-in, both for one test, and a user with a verified address. */
export async function startWithStandIn({ onTestFinished }, options) {
  const standIn = await startLeakStandIn(options);
  const server = await startServer(standIn.env);
  onTestFinished(() => Promise.all([standIn.close(), server.stop()]));
  const user = await server.signUp();
  return { standIn, server, user, address: await verifiedAddress(server, user) };
}
