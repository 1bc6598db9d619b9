import { selectIn } from "../db/manyRows.js";

// Small enough that a page is garbage before the collector moves it to the old heap.
const PAGE = 200;

/** The current row for each of the ids that has one, by id. */
export async function currentRows(db, kind, ids, columns) {
  const query = db
    .selectFrom("regulator_rows as r")
    .innerJoin("regulator_imports as i", "i.id", "r.import_id")
    .select(["r.id", ...columns])
    .where("kind", "=", kind)
    .where("version", "is not", null)
    .orderBy("version");
  return new Map((await selectIn(query, "r.id", ids)).map((row) => [row.id, row]));
}

export const importsAfter = (db, version) =>
  db
    .selectFrom("regulator_imports")
    .selectAll()
    .where("version", ">", version)
    .orderBy("version")
    .execute();

/** The rows of one kind that an import wrote, a page at a time. */
export async function* pagesOf(db, importId, kind, columns = []) {
  for (let after = ""; ;) {
    const page = await db
      .selectFrom("regulator_rows")
      .select(["id", ...columns])
      .where("import_id", "=", importId)
      .where("kind", "=", kind)
      .where("id", ">", after)
      .orderBy("id")
      .limit(PAGE)
      .execute();
    if (page.length > 0) yield page;
    if (page.length < PAGE) return;
    after = page.at(-1).id;
  }
}
