// better-sqlite3 is synchronous, so waiting inside it for another process's lock would stop the
// whole server. Here writers wait between tries instead, and readers have their own connection.
import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { SqliteDialect } from "kysely";
import { busy } from "../errors.js";
import { createTurns } from "../turns.js";

const CACHED_STATEMENTS = 300;
const LOCK_WAIT_MS = 30_000;
const RETRY_MS = 5;
// In WAL mode a reader waits only while the log is recovered after a crash.
const READER_WAIT_MS = 5000;
const WRITER_SETTINGS = [
  "page_size = 16384",
  "journal_mode = WAL",
  "synchronous = FULL",
  // Roomy enough for a batch of 1,000 changes to neither spill nor pay for a checkpoint.
  "cache_size = -32000",
  "temp_store = memory",
  "wal_autocheckpoint = 3000",
  "journal_size_limit = 67108864",
];

async function whenUnlocked(attempt, deadline) {
  for (;;) {
    try {
      return attempt();
    } catch (error) {
      if (!error.code?.startsWith("SQLITE_BUSY")) throw error;
      if (performance.now() > deadline) throw busy();
      await sleep(RETRY_MS);
    }
  }
}

function openHandle(file, timeout) {
  const database = new Database(file, { timeout });
  const statements = new Map();
  function prepare(text) {
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    if (!statements.has(text)) statements.set(text, database.prepare(text));
    return statements.get(text);
  }
  function run({ sql, parameters = [] }) {
    const statement = prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
  return { database, prepare, run };
}

/** Undoes whatever was not committed, and lets the next writer in. */
function leaveTransaction(connection) {
  const { handle, end } = connection.transaction ?? {};
  connection.transaction = null;
  try {
    if (handle?.database.inTransaction) handle.run({ sql: "rollback" });
  } finally {
    end?.();
  }
}

function createDriver(file) {
  const takeTurn = createTurns();
  let writer;
  let reader;

  async function beginWriting() {
    const deadline = performance.now() + LOCK_WAIT_MS;
    const end = await takeTurn();
    try {
      // With a plain `begin`, a second process fails when it upgrades a read to a write.
      await whenUnlocked(() => writer.run({ sql: "begin immediate" }), deadline);
    } catch (error) {
      end();
      throw error;
    }
    return { handle: writer, end };
  }

  function beginSnapshot() {
    const handle = openHandle(file, READER_WAIT_MS);
    handle.run({ sql: "begin" });
    return { handle, end: () => handle.database.close() };
  }

  async function writeAlone(query) {
    const transaction = await beginWriting();
    try {
      const result = writer.run(query);
      writer.run({ sql: "commit" });
      return result;
    } finally {
      leaveTransaction({ transaction });
    }
  }

  const createConnection = () => ({
    transaction: null,
    async executeQuery(query) {
      if (this.transaction) return this.transaction.handle.run(query);
      return reader.prepare(query.sql).readonly ? reader.run(query) : writeAlone(query);
    },
    async *streamQuery({ sql, parameters }) {
      const { database } = this.transaction?.handle ?? reader;
      for (const row of database.prepare(sql).iterate(parameters)) yield { rows: [row] };
    },
  });

  return {
    async init() {
      writer = openHandle(file, 0);
      const deadline = performance.now() + LOCK_WAIT_MS;
      for (const setting of WRITER_SETTINGS)
        await whenUnlocked(() => writer.database.pragma(setting), deadline);
      reader = openHandle(file, READER_WAIT_MS);
    },
    acquireConnection: async () => createConnection(),
    async beginTransaction(connection, { accessMode }) {
      connection.transaction = accessMode === "read only" ? beginSnapshot() : await beginWriting();
    },
    async commitTransaction(connection) {
      connection.transaction.handle.run({ sql: "commit" });
      leaveTransaction(connection);
    },
    rollbackTransaction: async (connection) => leaveTransaction(connection),
    releaseConnection: async (connection) => leaveTransaction(connection),
    async destroy() {
      const end = await takeTurn();
      reader?.database.close();
      writer?.database.close();
      end();
    },
  };
}

export const sqliteDialect = (file) =>
  Object.assign(new SqliteDialect({}), { createDriver: () => createDriver(file) });
