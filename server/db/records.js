import { sql } from "kysely";
import { ENTITIES } from "../../core/entities/index.js";
import { mediaHash, mediaUrlsIn } from "../../core/media.js";
import { selectIn } from "./chunks.js";
import { insertCompiled, runCompiled } from "./compiled.js";

export const jsonField = (field) => sql`data->>${sql.lit(field)}`;

// The entity is a literal so that the planner can choose its partial indexes.
const recordsOf = (db, orgId, entity) =>
  db.selectFrom("records").where("org_id", "=", orgId).where("entity", "=", sql.lit(entity));

const parse = (row) => (row?.data ? JSON.parse(row.data) : null);

const live = (db, orgId, entity) =>
  recordsOf(db, orgId, entity).select("data").where("data", "is not", null);

/** One organization's records, as core's rules read them. */
export function recordReader(db, orgId) {
  async function select(entity, field, value) {
    const column = field === "id" ? "id" : jsonField(field);
    const build = () => live(db, orgId, entity).where(column, "=", value);
    return (await runCompiled(db, `${entity}.${field}`, build, [orgId, value])).map(parse);
  }
  return {
    get: async (entity, id) => (await select(entity, "id", id))[0] ?? null,
    getMany: async (entity, ids) => (await selectIn(live(db, orgId, entity), "id", ids)).map(parse),
    async find(entity, field, value) {
      if (!field) return (await live(db, orgId, entity).execute()).map(parse);
      return value == null ? [] : select(entity, field, value);
    },
  };
}

const replaceRecord = (conflict) =>
  conflict.columns(["org_id", "entity", "id"]).doUpdateSet({
    seq: sql`excluded.seq`,
    data: sql`excluded.data`,
    audience: sql`excluded.audience`,
    // Everyone who ever saw the record, so that they alone are told when it leaves their view.
    past_audience: sql`case when records.audience = excluded.audience then records.past_audience
      else records.past_audience || ' ' || records.audience end`,
  });

/** Stores writes under consecutive sequence numbers from `firstSeq`. */
export async function saveRecords(db, orgId, writes, firstSeq) {
  const rows = writes.map(({ entity, id, data }, index) => ({
    org_id: orgId,
    entity,
    id,
    seq: firstSeq + index,
    audience: data ? ENTITIES[entity].audience(data).join(" ") : "",
    past_audience: "",
    data: data && JSON.stringify(data),
  }));
  const mentions = writes.flatMap(({ entity, id, data }) =>
    [...mediaUrlsIn(data)].map((url) => ({
      org_id: orgId,
      hash: mediaHash(url),
      entity,
      record_id: id,
    })),
  );
  await insertCompiled(db, "records", rows, replaceRecord);
  await insertCompiled(db, "file_mentions", mentions);
}

export const recordsAfter = (db, orgId, seq, limit) =>
  db
    .selectFrom("records")
    .select(["entity", "id", "seq", "audience", "past_audience", "data"])
    .where("org_id", "=", orgId)
    .where("seq", ">", seq)
    .orderBy("seq")
    .limit(limit)
    .execute();
