import { mkdir } from "node:fs/promises";
import path from "node:path";
import { Kysely, PostgresAdapter, PostgresDialect } from "kysely";
import pg from "pg";
import { migrate } from "./migrate.js";
import { sqliteDialect } from "./sqliteDialect.js";

// Both databases then return JSON as text and big integers as numbers.
const PARSERS = { [pg.types.builtins.INT8]: Number, [pg.types.builtins.JSON]: String };
const types = {
  getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
};

function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, types });
  // The pool replaces an idle connection that drops; without a listener the process would exit.
  pool.on("error", () => {});
  return new PostgresDialect({ pool });
}

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export const sqliteFile = (dataDir) => path.join(dataDir, "medequip.sqlite");

/** Opens the database and brings it up to date. Inside a transaction, use only its own handle. */
export async function openDatabase({ dataDir, databaseUrl }) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFile(dataDir));
  const db = new Kysely({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
