import { Migrator, sql } from "kysely";
import { ENTITIES } from "../../core/entities/index.js";
import * as records from "./migrations/001-records.js";
import * as alerts from "./migrations/002-alerts.js";
import { jsonField } from "./records.js";

const MIGRATIONS = { "001-records": records, "002-alerts": alerts };

/** Indexes follow the entities' declarations, so a new entity needs no migration. */
async function createEntityIndexes(db) {
  for (const { name, indexes } of Object.values(ENTITIES)) {
    for (const field of indexes) {
      await sql`create index if not exists ${sql.id(`records_${name}_${field}`)}
        on records (org_id, (${jsonField(field)})) where entity = ${sql.lit(name)}`.execute(db);
    }
  }
}

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  await createEntityIndexes(db);
}
