import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { ok } from '../support/client.ts';
import { useEveryFeature } from '../support/every-feature.ts';
import { POSTGRES } from '../support/installation.ts';
import { startLeakStandIn } from '../support/leaks.ts';
import { example, operationsOf } from '../support/operations.ts';
import { BAD_VALUES, inputFor, withOneBadValue } from '../support/schema-inputs.ts';
import { startServer } from '../support/server.ts';

/** Stands for the id of a record of the operation's resource, which differs between the servers. */
const ID = 'the-real-id';
const JSON_TYPE = 'application/json';
const BROKEN_BODIES = [
  ...['{"a":', '\0', '{"__proto__":{"a":1}}', '{"a\\u0000":"\\ud800"}', '1e999'],
  ...[`${'['.repeat(100_000)}${']'.repeat(100_000)}`, `"${'x'.repeat(300_000)}"`],
  Buffer.from([0xff, 0xfe, 0x7b, 0x00]),
].map((raw) => ({ raw, type: JSON_TYPE }));
const OTHER_TYPES = [
  'text/plain',
  'text/csv',
  'multipart/form-data',
  'multipart/form-data; boundary=a',
  ';',
];

const standIn = await startLeakStandIn({ provider: 'hibp', range: true });
const SQLITE = { DATABASE_URL: '', MASTER_KEY: '' };
const servers = await Promise.all(
  (POSTGRES ? [SQLITE, {}] : [SQLITE]).map((storage) =>
    startServer({ ...standIn.env, ...storage }),
  ),
);
afterAll(() => Promise.all([standIn.close(), ...servers.map((server) => server.stop())]));

async function* casesFor({ method, pathIds, query, body }) {
  const usual = { id: ID, query: example(query, ID), json: body && example(body, ID) };
  if (pathIds) for (const id of BAD_VALUES.filter((value) => value?.length)) yield { ...usual, id };
  for (const bad of withOneBadValue(query, usual.query, ID)) {
    if (bad?.constructor === Object && Object.keys(query.properties).length)
      yield { ...usual, query: bad };
  }
  if (body) {
    for (const json of withOneBadValue(body, usual.json, ID)) yield { ...usual, json };
    for (const json of await fc.sample(inputFor(body, ID), 30)) yield { ...usual, json };
  }
  if (method !== 'GET') {
    for (const broken of BROKEN_BODIES) yield { ...usual, ...broken };
    for (const type of OTHER_TYPES) yield { ...usual, type, raw: '--a\r\n\0,"\n' };
  }
  const odd = '__proto__, \xff*;q=';
  yield {
    ...usual,
    headers: { 'accept-language': odd, 'idempotency-key': odd, 'user-agent': odd },
  };
}

/** A lone surrogate goes out as the bytes that a careless client would send. */
const encode = (value) =>
  encodeURIComponent(String(value).slice(0, 5000).toWellFormed()).replaceAll(
    '%EF%BF%BD',
    '%ED%A0%80',
  );

async function send({ server, token, id }, { method, path, isForm }, call) {
  const fields = Object.entries(call.query).map(([name, value]) => `${name}=${encode(value)}`);
  const address = `${path.replace(/\{\w+\}/g, encode(call.id))}?${fields.join('&')}`;
  let [body, type] = [
    call.raw ?? JSON.stringify(call.json)?.replaceAll(ID, id),
    call.type ?? JSON_TYPE,
  ];
  if (isForm && !call.raw) {
    [body, type] = [new FormData(), undefined];
    for (const [name, value] of Object.entries(call.json ?? {}))
      body.set(name, value === ID ? id : value);
  }
  const response = await fetch(`${server.url}/api${address.replaceAll(ID, id)}`, {
    method,
    body,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && type && { 'content-type': type }),
      ...call.headers,
    },
  });
  const text = await response.text();
  const { code, fields: problems = {} } = response.ok ? {} : JSON.parse(text);
  return { status: response.status, code, fields: Object.keys(problems) };
}

/** Who calls, and a record of theirs for the operation, so that input reaches the use case. */
async function callerOf(server, world, { path, access, pathIds }) {
  const { user, company, request, complaint, claim } = world;
  const client = access === 'admin' ? server.admin : user;
  const resource = /^(\/admin)?\/[^/]+/.exec(path)[0];
  const inFields = {
    '/requests': company,
    '/participations': claim,
    '/admin/participations': claim,
  };
  const inPath = { '/requests': request, '/complaints': complaint, '/admin/claims': claim };
  const drafts = /\/(send|requests\/\{id\})$/.test(path) && (await ok(user.get('/requests')));
  const listed =
    pathIds && (await client.get(`${resource}?ownerType=request&ownerId=${request.id}`)).body;
  const record = pathIds
    ? (drafts?.find?.(({ status }) => status === 'draft') ??
      inPath[resource] ??
      (/companies/.test(path) ? company : listed[0]))
    : (inFields[resource] ?? request);
  return { server, token: client.token, id: record?.id ?? 'unknown' };
}

const endsThings = ({ method, path }) => method === 'DELETE' || /logout|close|withdraw/.test(path);
const operations = (await operationsOf(servers[0])).sort((a, b) => endsThings(a) - endsThings(b));
let worlds;

test.for(operations)(
  '$name never fails, and answers alike on each database',
  { timeout: 300_000 },
  async (operation) => {
    const isSignedIn = worlds && (await worlds[0].user.get('/users/me')).status === 200;
    if (!isSignedIn)
      worlds = await Promise.all(servers.map((server) => useEveryFeature(server, standIn)));
    const callers = await Promise.all(
      servers.map((server, index) => callerOf(server, worlds[index], operation)),
    );
    const faults = [];
    for await (const call of casesFor(operation)) {
      const answers = await Promise.all(callers.map((caller) => send(caller, operation, call)));
      const differs = new Set(answers.map((answer) => JSON.stringify(answer))).size > 1;
      const isBad = ({ status, code }) => status >= 500 || (status >= 400 && !code);
      if (differs || answers.some(isBad))
        faults.push(JSON.stringify([answers, call]).slice(0, 500));
    }
    expect(faults.slice(0, 5)).toEqual([]);
  },
);
