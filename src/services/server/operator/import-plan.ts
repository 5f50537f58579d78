import type { Problem } from '../../../shared/contracts/errors.ts';
import {
  entryChangeSchema,
  SOURCES,
  type Source,
} from '../../../shared/contracts/operator.contract.ts';
import type { Core } from '../core.ts';
import { Failure } from '../failure.ts';
import { newEntry, ownFields, sameContent, validated } from './catalogue-entries.ts';
import type { CatalogueKind, Entry } from './catalogue-kind.ts';
import type { ImportRow } from './import-file.ts';

const MAX_PROBLEMS_SHOWN = 100;

interface Plan<Fields> {
  added: Entry<Fields>[];
  changed: Entry<Fields>[];
  /** The row of each entry that the input names, by the entry's id. */
  named: Map<string, number>;
}

/** What an import would write. It throws with the problems of all rows, if any has one. */
export function planImport<Fields extends object>(
  ctx: Core,
  kind: CatalogueKind<Fields>,
  index: Map<string, Entry<Fields>>,
  rows: ImportRow[],
  origin: Source,
): Plan<Fields> {
  const plan: Plan<Fields> = { added: [], changed: [], named: new Map() };
  const problems: [string, Problem][] = [];

  function take({ row, input, broken }: ImportRow): void {
    if (broken) throw new Failure(422, 'import_broken_row');
    const given = validated(entryChangeSchema, input);
    const fresh = newEntry(ctx, kind, validated(kind.schema, ownFields(given)), origin);
    const before = index.get(fresh.key) ?? index.get(String(given['id']));
    const { id } = before ?? fresh;
    const earlier = plan.named.get(id);
    if (earlier) throw new Failure(422, 'import_repeated', { values: { row: earlier } });
    plan.named.set(id, row);

    if (!before) {
      plan.added.push({ ...fresh, retired: given.retired ?? false });
    } else if (SOURCES.indexOf(before.origin) <= SOURCES.indexOf(origin)) {
      // A seed is the whole entry. Any other source keeps the fields that it does not name.
      const fields =
        origin === 'seed'
          ? fresh.fields
          : validated(kind.schema, { ...before.fields, ...ownFields(given) });
      const retired = given.retired ?? (origin === 'operator' && before.retired);
      const entry = { ...before, origin, retired, fields };
      if (!sameContent(before, entry)) plan.changed.push(entry);
    }
  }

  for (const row of rows) {
    try {
      take(row);
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      const { values, fields = { '': { code: error.code, values } } } = error.extras;
      for (const [field, problem] of Object.entries(fields).reverse()) {
        problems.push([[`row ${row.row}`, field].filter(Boolean).join(', '), problem]);
      }
    }
  }
  if (problems.length === 0) return plan;
  throw new Failure(422, 'import_invalid', {
    values: { count: problems.length },
    fields: Object.fromEntries(problems.slice(0, MAX_PROBLEMS_SHOWN)),
  });
}
