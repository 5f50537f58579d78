import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod/mini';
import { fieldProblems } from '../../../shared/contracts/errors.ts';
import type { Source } from '../../../shared/contracts/operator.contract.ts';
import type { Core } from '../core.ts';
import type { Trx } from '../database/database.ts';
import { Failure } from '../failure.ts';
import type { CatalogueKind, Entry } from './catalogue-kind.ts';

export function validated<Value>(schema: z.ZodMiniType<Value>, input: unknown): Value {
  const result = z.safeParse(schema, input);
  if (result.success) return result.data;
  throw new Failure(422, 'invalid_input', { fields: fieldProblems(result.error.issues) });
}

/** Leaves out what a list adds to the fields, so that a listed entry can be sent back. */
export function ownFields(input: object): object {
  const { id, key, origin, retired, ...fields } = input as Record<string, unknown>;
  return fields;
}

/** Compares as they are stored, where an undefined field is an absent one. */
export function sameContent<Fields>(a: Entry<Fields>, b: Entry<Fields>): boolean {
  const stored = ({ fields }: Entry<Fields>): unknown => JSON.parse(JSON.stringify(fields));
  return a.retired === b.retired && isDeepStrictEqual(stored(a), stored(b));
}

export function newEntry<Fields extends object>(
  { vault }: Core,
  kind: CatalogueKind<Fields>,
  fields: Fields,
  origin: Source,
): Entry<Fields> {
  const key = kind.keyOf(fields);
  return { id: vault.idFor('catalogue', kind.name, key), key, origin, retired: false, fields };
}

/** Holds the catalogue for a change. `index` finds an entry by its id, first key or present key. */
export function editCatalogue<Fields extends object, Result>(
  { db }: Core,
  kind: CatalogueKind<Fields>,
  work: (trx: Trx, index: Map<string, Entry<Fields>>) => Promise<Result>,
): Promise<Result> {
  return db.exclusively(`catalogue/${kind.name}`, async (trx) => {
    const index = new Map<string, Entry<Fields>>();
    for (const entry of await kind.store.all(trx)) {
      for (const name of [entry.id, entry.key, kind.keyOf(entry.fields)]) index.set(name, entry);
    }
    return work(trx, index);
  });
}
