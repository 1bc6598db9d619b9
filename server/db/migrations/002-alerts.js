import { sql } from "kysely";

// An import writes its rows in short transactions. They count once the import is given a version,
// and the row with the highest version is the current one for its kind and id.
const STATEMENTS = [
  `create table regulator_imports (
    id text primary key, started_at text not null, finished_at text, version bigint unique)`,
  `create table regulator_rows (
    kind text not null, id text not null, import_id text not null,
    digest text not null, data text not null, notice text,
    primary key (kind, id, import_id))`,
  `create index regulator_rows_by_import on regulator_rows (import_id, kind, id)`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
