import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Every table in the database's own catalogue, with its rows. */
export async function allTables({ ctx: { db } }) {
  const tables = await db.sql.introspection.getTables();
  return Promise.all(
    tables.map(async ({ name, columns }) => ({
      name,
      columns: columns.map((column) => column.name),
      rows: await db.sql.selectFrom(name).selectAll().execute(),
    })),
  );
}

export function textOf(row) {
  return Object.values(row)
    .map((value) => (Buffer.isBuffer(value) ? value.toString('latin1') : String(value)))
    .join('\n');
}

/** By table, the rows that hold any of these ids in any column. */
export async function rowsMentioning(server, ...ids) {
  const mentions = (row) => ids.some((id) => textOf(row).includes(id));
  const tables = (await allTables(server)).map(({ name, rows }) => [name, rows.filter(mentions)]);
  return Object.fromEntries(tables.filter(([, rows]) => rows.length > 0));
}

/** The tables, the files under DATA_DIR and the log, wherever one of these texts or buffers stands. */
export async function placesHolding(server, ...needles) {
  const entries = await readdir(server.ctx.settings.DATA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((file) => join(file.parentPath, file.name));
  const places = [
    ['log', Buffer.from(server.logs.join(''))],
    ...(await allTables(server)).map(({ name, rows }) => [
      name,
      Buffer.from(rows.map(textOf).join('\n'), 'latin1'),
    ]),
    ...(await Promise.all(paths.map(async (path) => [path, await readFile(path)]))),
  ];
  return places
    .filter(([, bytes]) => needles.some((needle) => bytes.includes(needle)))
    .map(([name]) => name);
}
