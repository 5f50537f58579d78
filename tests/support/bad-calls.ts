import * as fc from 'fast-check';
import { example } from './operations.ts';
import { BAD_VALUES, inputFor, withOneBadValue } from './schema-inputs.ts';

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

/** For fields whose rules a JSON schema cannot state, so that the rest of a call is accepted. */
const ACCEPTED = {
  country: 'FR',
  countries: ['FR'],
  languages: ['fr'],
  complaintUrl: 'https://example.com',
  answers: [{ questionId: 'customer', answer: true }],
};

function acceptedFor(body) {
  const fields = Object.entries(ACCEPTED).filter(([name]) => body.required?.includes(name));
  return { ...example(body, ID), ...Object.fromEntries(fields) };
}

export async function* casesFor({ method, pathIds, query, body }) {
  const usual = { id: ID, query: example(query, ID), json: body && acceptedFor(body) };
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

export async function send({ server, token, id }, { method, path, isForm }, call) {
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
