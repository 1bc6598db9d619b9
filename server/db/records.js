import { sql } from "kysely";
import { ENTITIES } from "../../core/entities/index.js";
import { mediaHash, mediaUrlsIn } from "../../core/media.js";
import { insertAll, selectIn } from "./chunks.js";

export const jsonField = (field) => sql`data->>${sql.lit(field)}`;

// The entity is a literal so that the planner can choose its partial indexes.
const recordsOf = (db, orgId, entity) =>
  db.selectFrom("records").where("org_id", "=", orgId).where("entity", "=", sql.lit(entity));

const parse = (row) => (row?.data ? JSON.parse(row.data) : null);

/** One organization's records, as core's rules read them. */
export function recordReader(db, orgId) {
  const select = (entity) =>
    recordsOf(db, orgId, entity).select("data").where("data", "is not", null);
  return {
    get: async (entity, id) => parse(await select(entity).where("id", "=", id).executeTakeFirst()),
    getMany: async (entity, ids) => (await selectIn(select(entity), "id", ids)).map(parse),
    async find(entity, field, value) {
      const query = field ? select(entity).where(jsonField(field), "=", value) : select(entity);
      return (await query.execute()).map(parse);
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
  await insertAll(db, "records", rows, replaceRecord);
  await insertAll(db, "file_mentions", mentions);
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
