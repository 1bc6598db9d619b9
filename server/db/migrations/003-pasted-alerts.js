// Format 2 did not say which alerts were pasted. Each was an import of one technovigilance alert,
// with a product's name and without these parts.
const UNKEPT_PARTS = ["technicalName", "riskClass", "distribution", "attachments"];

export async function up(db) {
  const importsOfOne = db
    .selectFrom("regulator_rows")
    .select("import_id")
    .groupBy("import_id")
    .having(({ fn }) => fn.countAll(), "=", 1);
  const rows = await db
    .selectFrom("regulator_rows")
    .selectAll()
    .where("kind", "=", "alert")
    .where("import_id", "in", importsOfOne)
    .execute();
  for (const row of rows) {
    const [data, notice] = [JSON.parse(row.data), JSON.parse(row.notice)];
    if (data.source !== "technovigilance" || !notice.productName) continue;
    if (UNKEPT_PARTS.some((part) => notice[part].length > 0)) continue;
    await db
      .updateTable("regulator_rows")
      .set({ data: JSON.stringify({ ...data, isPasted: true, unkeptParts: UNKEPT_PARTS }) })
      .where("kind", "=", "alert")
      .where("id", "=", row.id)
      .where("import_id", "=", row.import_id)
      .execute();
  }
}
