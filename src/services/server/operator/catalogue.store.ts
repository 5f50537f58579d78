import type { Kysely } from 'kysely';
import { flag } from '../database/columns.ts';
import type { Sql } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import type { CatalogueStore, Entry } from './catalogue-kind.ts';
import type { CatalogueRow } from './catalogue.tables.ts';

const ROWS_PER_STATEMENT = 500;

type CatalogueTable = {
  [Name in keyof Tables]: Tables[Name] extends CatalogueRow ? Name : never;
}[keyof Tables];

interface TableStore<Fields> extends CatalogueStore<Fields> {
  find: (sql: Sql, id: string) => Promise<Entry<Fields> | undefined>;
}

export function toEntry<Fields>(row: CatalogueRow): Entry<Fields> {
  return { ...row, retired: row.retired === 1, fields: JSON.parse(row.fields) as Fields };
}

/** The store of a table that was made with `createCatalogueTable`. */
export function tableStore<Fields>(table: CatalogueTable): TableStore<Fields> {
  const on = (sql: Sql): Kysely<Record<string, CatalogueRow>> => sql as never;
  const name: string = table;
  return {
    async all(sql) {
      return (await on(sql).selectFrom(name).selectAll().orderBy('key').execute()).map(
        toEntry<Fields>,
      );
    },
    async find(sql, id) {
      const row = await on(sql)
        .selectFrom(name)
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      return row && toEntry(row);
    },
    async save(trx, entries) {
      const rows = entries.map((entry) => ({
        ...entry,
        retired: flag(entry.retired),
        fields: JSON.stringify(entry.fields),
      }));
      for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        await on(trx)
          .insertInto(name)
          .values(rows.slice(start, start + ROWS_PER_STATEMENT))
          .onConflict((conflict) =>
            conflict.column('id').doUpdateSet((row) => ({
              origin: row.ref('excluded.origin'),
              retired: row.ref('excluded.retired'),
              fields: row.ref('excluded.fields'),
            })),
          )
          .execute();
      }
    },
  };
}
