import { expect, test } from 'vitest';
import { useServer } from '../support/api.ts';
import { ok } from '../support/client.ts';

const server = useServer();

test('a large list goes out compressed, and neither a small one nor the answer to a POST', async () => {
  const user = await server.signUp();
  expect((await user.get('/requests')).headers.get('content-encoding')).toBeNull();

  const popular = (await ok(server.admin.get('/admin/companies'))).slice(0, 30);
  const companies = popular.map(({ id }) => ({ companyId: id, identifiers: [user.email] }));
  const created = await user.post('/requests/batch', { type: 'access', companies });
  const listed = await user.get('/requests', { 'accept-encoding': 'br' });

  expect(created.headers.get('content-encoding')).toBeNull();
  expect(listed.headers.get('content-encoding')).toBe('br');
  expect(listed.body).toEqual(created.body.toReversed());
});
