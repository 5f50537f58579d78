import { ok } from './client.ts';

/** A custom company of `user`. */
export function addCustomCompany(user, fields = {}) {
  const company = { name: 'Example Shop', privacyEmail: 'privacy@shop.example', ...fields };
  return ok(user.post('/companies', company));
}

/** The first result of a search. */
export async function findCompany(user, query) {
  return (await ok(user.get(`/companies?q=${encodeURIComponent(query)}`)))[0];
}

/** A company in everyone's catalogue, added by the operator. */
export function addCompany(server, fields = {}) {
  const company = { name: 'Example Store Ltd', privacyEmail: 'privacy@store.example', ...fields };
  return ok(server.admin.post('/admin/companies', company));
}
