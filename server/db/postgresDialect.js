import { PostgresAdapter, PostgresDialect } from "kysely";
import pg from "pg";

// As SQLite does, return JSON as text and big integers as numbers.
const PARSERS = { [pg.types.builtins.INT8]: Number, [pg.types.builtins.JSON]: String };
const types = {
  getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
};

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 30_000 });
  // A dropped connection fails its query and is replaced. With no listener it would end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new PostgresDialect({ pool });
}

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;
