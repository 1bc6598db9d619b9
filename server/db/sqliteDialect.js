import Database from "better-sqlite3";
import { CompiledQuery, SqliteDialect, SqliteDriver } from "kysely";

const CACHED_STATEMENTS = 300;

function openFile(file) {
  const database = new Database(file, { timeout: 30_000 });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare(text) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      if (!statements.has(text)) statements.set(text, database.prepare(text));
      return statements.get(text);
    },
  };
}

/** With a plain `begin`, a second process fails when it upgrades a read to a write. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

export function sqliteDialect(file) {
  const config = { database: openFile(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
  });
}
