import { beforeEach, expect, it } from 'vitest';
import { useServer } from '../support/api.ts';
import { ok } from '../support/client.ts';
import { customCompany, draftRequest } from '../support/requests.ts';

const server = useServer();
let user, companies;

beforeEach(async () => {
  user = await server.signUp();
  const made = await Promise.all([1, 2, 3].map(() => customCompany(user)));
  companies = made.map(({ id }, index) => ({ companyId: id, identifiers: [`login-${index}`] }));
});

const post = (body, query = '', headers?) =>
  user.post(`/requests/batch${query}`, { type: 'erase_full', companies, ...body }, headers);

it("makes one draft each, in order, with its own reference and only that company's identifiers", async () => {
  const { status, body: drafts } = await post();
  expect(status).toBe(201);
  expect(drafts.map(({ companyId }) => companyId)).toEqual(
    companies.map(({ companyId }) => companyId),
  );
  expect(new Set(drafts.map(({ reference }) => reference)).size).toBe(3);
  for (const [index, { id }] of drafts.entries()) {
    const { letterText } = await ok(user.get(`/requests/${id}`));
    expect(letterText.match(/login-\d/g)).toEqual([`login-${index}`]);
  }
});

it('names all duplicates at once and makes nothing, until it is forced', async () => {
  const open = await Promise.all(
    companies.slice(1).map((company) => draftRequest(user, { ...company, type: 'erase_full' })),
  );
  const { status, body } = await post();
  expect(status).toBe(409);
  expect(body.details.duplicates.map(({ id }) => id).sort()).toEqual(
    open.map(({ id }) => id).sort(),
  );
  expect(await ok(user.get('/requests'))).toHaveLength(2);
  expect(await ok(post({}, '?force=true'))).toHaveLength(3);
});

it('makes nothing when one row is at fault', async () => {
  const [first] = companies;
  const withRow = (row) => post({ companies: [...companies, row] });
  expect((await withRow(first)).body.fields).toHaveProperty(['companies.3.companyId']);
  expect((await withRow({ ...first, identifiers: [] })).body.fields).toHaveProperty([
    'companies.3.identifiers',
  ]);
  expect((await withRow({ ...first, companyId: 'unknown' })).status).toBe(404);
  expect(await ok(user.get('/requests'))).toEqual([]);
});

it('gives a repeated call the same drafts', async () => {
  const first = await ok(post({}, '', { 'idempotency-key': 'one' }));
  expect(await ok(post({}, '', { 'idempotency-key': 'one' }))).toEqual(first);
});

it('takes 500 companies a call and 5,000 requests an account', async () => {
  const brands = (length) => ({
    companies: Array.from({ length }, (_, index) => ({ ...companies[0], brand: `Brand ${index}` })),
  });
  expect((await post(brands(501))).body.fields).toHaveProperty('companies');
  for (let round = 0; round < 10; round += 1) await ok(post(brands(500), '?force=true'));
  expect(await ok(user.get('/requests'))).toHaveLength(5000);
  expect((await post({}, '?force=true')).body.code).toBe('too_many_requests');
});
