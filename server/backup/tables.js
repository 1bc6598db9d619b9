import Database from "better-sqlite3";
import { Kysely, sql, SqliteDialect } from "kysely";
import { migrateIn } from "../db/migrate.js";
import { isPostgres } from "../db/postgresDialect.js";

const ROWS_PER_FETCH = 200;
const CHARACTERS_PER_PART = 1_000_000;

/** The tables of a format version, read off a blank database so that none can be forgotten. */
export async function tablesAt(version) {
  const blank = new Kysely({ dialect: new SqliteDialect({ database: new Database(":memory:") }) });
  await migrateIn(blank, version);
  const tables = await blank.introspection.getTables().finally(() => blank.destroy());
  return tables.map(({ name }) => name).filter((name) => name !== "migrations");
}

async function* rowsOf(snapshot, table) {
  if (!isPostgres(snapshot)) return yield* snapshot.selectFrom(table).selectAll().stream();
  await sql`declare dump cursor for select * from ${sql.table(table)}`.execute(snapshot);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_PER_FETCH)} from dump`.execute(snapshot);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close dump`.execute(snapshot);
}

/** A table as JSON texts of `{columns, rows}`, about a megabyte each. */
export async function* dumpTable(snapshot, table) {
  let columns;
  let rows = [];
  let characters = 0;
  const part = () => `{"columns":${JSON.stringify(columns)},"rows":[\n${rows.join(",\n")}\n]}`;
  for await (const row of rowsOf(snapshot, table)) {
    columns ??= Object.keys(row);
    rows.push(JSON.stringify(Object.values(row)));
    characters += rows.at(-1).length;
    if (characters < CHARACTERS_PER_PART) continue;
    yield part();
    [rows, characters] = [[], 0];
  }
  if (rows.length > 0) yield part();
}

export const rowsIn = ({ columns, rows }) =>
  rows.map((values) => Object.fromEntries(columns.map((name, index) => [name, values[index]])));
