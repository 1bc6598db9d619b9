// expo-sqlite's async API over a real SQLite.
import Database from "better-sqlite3";

export async function openDatabaseAsync() {
  const sqlite = new Database(":memory:");
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(...params),
    getAllAsync: async (sql, params) => sqlite.prepare(sql).all(...params),
    async prepareAsync(sql) {
      const statement = sqlite.prepare(sql);
      return {
        executeAsync: async (params) => ({ getAllAsync: async () => statement.all(...params) }),
        finalizeAsync: async () => {},
      };
    },
    closeAsync: async () => void sqlite.close(),
  };
}
