import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/api.ts';
import { importText } from '../support/claims.ts';
import { ok } from '../support/client.ts';
import { BAD_VALUES } from '../support/schema-inputs.ts';

const server = useServer();
const SLOW = { timeout: 300_000 };
const listOf = (kind) => ok(server.admin.get(`/admin/${kind}`));

describe.for(['companies', 'authorities', 'claims'])('the import of %s', (kind) => {
  const seeds = JSON.parse(readFileSync(`data/${kind}.json`, 'utf8'));
  const value = fc.oneof(
    fc.constantFrom(...BAD_VALUES),
    fc.jsonValue(),
    fc.string({ unit: 'grapheme' }),
  );
  const changedEntry = fc
    .constantFrom(...seeds)
    .chain((entry) => fc.tuple(fc.constant(entry), fc.constantFrom(...Object.keys(entry)), value))
    .map(([entry, field, changed]) => ({ ...entry, [field]: changed }));
  const entries = fc
    .array(changedEntry, { minLength: 1, maxLength: 2 })
    .map((list) => JSON.stringify(list));
  const cutOff = fc.tuple(entries, fc.nat(500)).map(([text, end]) => text.slice(0, end));
  const table = fc
    .array(fc.array(value.map((cell) => JSON.stringify(cell))))
    .map((rows) => `name,domain\n${Papa.unparse(rows)}`);
  const file = fc.oneof({ weight: 5, arbitrary: entries }, cutOff, table, fc.uint8Array());

  test('takes all of any file or none, as its dry run foretells, and only once', SLOW, async () => {
    const statuses = new Set();
    const property = fc.asyncProperty(file, async (bytes) => {
      const before = await listOf(kind);
      const dry = await importText(server, kind, bytes, '?dryRun=true');
      expect(await listOf(kind)).toEqual(before);
      const { status, body } = await importText(server, kind, bytes);
      statuses.add(status);
      expect([status, { ...body, dryRun: null }]).toEqual([
        dry.status,
        { ...dry.body, dryRun: null },
      ]);
      if (status !== 200) {
        expect(status).toBeOneOf([409, 422]);
        return void expect(await listOf(kind)).toEqual(before);
      }
      expect(await listOf(kind)).toHaveLength(before.length + body.added);
      expect((await importText(server, kind, bytes)).body).toMatchObject({ added: 0, changed: 0 });
    });
    await fc.assert(property, { numRuns: 80 });
    expect([...statuses]).toEqual(expect.arrayContaining([200, 422]));
  });
});

test('companies are the same from JSON and from CSV, however that is saved', SLOW, async () => {
  const name = fc
    .string({ unit: fc.constantFrom(...'aé Ł,;"\t&'), maxLength: 12 })
    .map((text) => `Shop ${text} Ltd`);
  const saved = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(name, { minLength: 1, maxLength: 5 }),
    saved,
    async (names, options) => {
      const rows = names.map((name, row) => ({
        slug: `shop-${row}`,
        name,
        privacyEmail: 'a@example.com',
      }));
      await ok(importText(server, 'companies', JSON.stringify(rows)));
      const report = await ok(
        importText(server, 'companies', `\ufeff${Papa.unparse(rows, options)}`),
      );
      expect(report).toMatchObject({ added: 0, changed: 0, unchanged: rows.length });
    },
  );
  await fc.assert(property, { numRuns: 40 });
});
