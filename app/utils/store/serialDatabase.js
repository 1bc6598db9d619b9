/**
 * Runs one piece of work at a time on a connection with `exec`, `run` and `all`. expo-sqlite lets
 * overlapping transactions corrupt each other, and a read beside one would show unsaved rows.
 */
export function serialDatabase(connection) {
  let tail = Promise.resolve();
  function inTurn(work) {
    const result = tail.then(work);
    tail = result.catch(() => {});
    return result;
  }

  return {
    all: (sql, params) => inTurn(() => connection.all(sql, params)),
    run: (sql, params) => inTurn(() => connection.run(sql, params)),
    close: () => inTurn(() => connection.close()),

    transaction: (work) =>
      inTurn(async () => {
        await connection.exec("begin immediate");
        try {
          const result = await work(connection);
          await connection.exec("commit");
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and says so with a second error.
          await connection.exec("rollback").catch(() => {});
          throw error;
        }
      }),
  };
}
