// Building a query costs more than SQLite takes to run it, so the hot ones are built once.
import { CompiledQuery } from "kysely";
import { chunks } from "./chunks.js";

const textsByDialect = new WeakMap();

/** Runs the query that `build` gives the first time, with these parameters. `key` names its shape. */
export async function runCompiled(db, key, build, parameters) {
  const { adapter } = db.getExecutor();
  if (!textsByDialect.has(adapter)) textsByDialect.set(adapter, new Map());
  const texts = textsByDialect.get(adapter);
  if (!texts.has(key)) texts.set(key, build().compile().sql);
  return (await db.executeQuery(CompiledQuery.raw(texts.get(key), parameters))).rows;
}

/** Like `insertAll`, for a table whose rows always have the same keys and the same `onConflict`. */
export async function insertCompiled(
  db,
  table,
  rows,
  onConflict = (conflict) => conflict.doNothing(),
) {
  for (const chunk of chunks(rows, 100)) {
    const build = () => db.insertInto(table).values(chunk).onConflict(onConflict);
    await runCompiled(db, `${table}×${chunk.length}`, build, chunk.flatMap(Object.values));
  }
}
