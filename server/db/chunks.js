const ROWS_PER_STATEMENT = 250;

/** Slices of a list, small enough for either database's limit on parameters. */
export function* chunks(items, size = ROWS_PER_STATEMENT) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export async function selectIn(query, column, values) {
  const rows = [];
  for (const chunk of chunks([...new Set(values)])) {
    rows.push(...(await query.where(column, "in", chunk).execute()));
  }
  return rows;
}

export async function insertAll(db, table, rows, onConflict = (conflict) => conflict.doNothing()) {
  for (const chunk of chunks(rows)) {
    await db.insertInto(table).values(chunk).onConflict(onConflict).execute();
  }
}
