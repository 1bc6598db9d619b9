import { settleSetting } from "../db/settings.js";

/**
 * Replaces a setting with `next(value)`, unless that is falsy or another process changed the
 * setting first. Returns what it stored, so only one of several callers gets anything.
 */
export async function claimSetting(db, name, next) {
  const known = await settleSetting(db, name, {});
  const claimed = next(known);
  if (!claimed) return null;
  const { numUpdatedRows } = await db
    .updateTable("settings")
    .set({ value: JSON.stringify(claimed) })
    .where("name", "=", name)
    .where("value", "=", JSON.stringify(known))
    .executeTakeFirst();
  return numUpdatedRows > 0 ? claimed : null;
}
