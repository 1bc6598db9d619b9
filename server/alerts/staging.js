import { hash, randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import { chunks } from "../../core/chunks.js";
import { insertCompiled } from "../db/compiled.js";
import { ROWS_PER_STATEMENT } from "../db/manyRows.js";
import { writeSetting } from "../db/settings.js";
import { currentRows, pagesOf } from "./rows.js";

const KINDS = ["alert", "register"];
// Each write is flushed to disk, and holds the database and this process for some tens of milliseconds.
const CHARACTERS_PER_WRITE = 500_000;
// The register's short rows come in no order. Sorting many at a time lets each write touch fewer index pages.
const WRITES_GATHERED = { alert: 1, register: 12 };
const ABANDONED_AFTER_MS = 24 * 3600 * 1000;

const digestOf = (json) => hash("sha256", json, "base64url").slice(0, 22);

/** A new address for the same words is not a revision that anyone needs to review. */
function revisionOf({ alert, notice, revoked }) {
  const attachments = notice?.attachments.map(({ name }) => name);
  return digestOf(
    JSON.stringify([{ ...alert, sourceUrl: "" }, { ...notice, attachments }, revoked]),
  );
}

function alertRow({ notice, ...entry }) {
  const data = JSON.stringify({ ...entry, revision: revisionOf({ ...entry, notice }) });
  const digest = digestOf(JSON.stringify([data, notice?.attachments]));
  return { id: entry.alert.id, digest, data, notice: notice ? JSON.stringify(notice) : null };
}

function registerRow(product) {
  const data = JSON.stringify(product);
  return { id: product.registration, digest: digestOf(data), data, notice: null };
}

const replaceRow = (conflict) =>
  conflict.columns(["kind", "id", "import_id"]).doUpdateSet({
    digest: sql`excluded.digest`,
    data: sql`excluded.data`,
    notice: sql`excluded.notice`,
  });

async function removeRows(db, importId, kind, ids) {
  for (const chunk of chunks(ids, ROWS_PER_STATEMENT)) {
    await db
      .deleteFrom("regulator_rows")
      .where("import_id", "=", importId)
      .where("kind", "=", kind)
      .where("id", "in", chunk)
      .execute();
    await nextTurn();
  }
}

async function removeImport(db, importId) {
  for (const kind of KINDS) {
    for await (const page of pagesOf(db, importId, kind))
      await removeRows(
        db,
        importId,
        kind,
        page.map(({ id }) => id),
      );
  }
  await db.deleteFrom("regulator_imports").where("id", "=", importId).execute();
}

/** Clears what an import left behind when its process was killed. */
async function removeAbandoned(db, time) {
  const abandoned = await db
    .selectFrom("regulator_imports")
    .select("id")
    .where("version", "is", null)
    .where("started_at", "<", new Date(time - ABANDONED_AFTER_MS).toISOString())
    .execute();
  for (const { id } of abandoned) await removeImport(db, id);
}

function publish(db, importId, finishedAt) {
  return db.transaction().execute(async (trx) => {
    // Writing this row first makes imports that end together take their versions in turn.
    await writeSetting(trx, "regulatorImportedAt", finishedAt);
    const { latest } = await trx
      .selectFrom("regulator_imports")
      .select(({ fn }) => fn.max("version").as("latest"))
      .executeTakeFirst();
    await trx
      .updateTable("regulator_imports")
      .set({ version: (latest ?? 0) + 1, finished_at: finishedAt })
      .where("id", "=", importId)
      .executeTakeFirstOrThrow();
  });
}

/**
 * An import under way. It writes only what differs from the current data, in short transactions,
 * and nobody sees any of it before `commit`. Given an id twice, it keeps the later record.
 */
export async function beginImport({ db, clock }) {
  await removeAbandoned(db, clock());
  const importId = randomUUID();
  const now = () => new Date(clock()).toISOString();
  await db.insertInto("regulator_imports").values({ id: importId, started_at: now() }).execute();
  const waiting = { alert: new Map(), register: new Map() };
  const characters = { alert: 0, register: 0 };
  const outcomes = { alert: new Map(), register: new Map() };

  async function write(kind, rows) {
    const current = await currentRows(
      db,
      kind,
      rows.map(({ id }) => id),
      ["digest"],
    );
    const [changed, undone] = [[], []];
    for (const row of rows) {
      const stored = current.get(row.id)?.digest;
      const outcome = stored === row.digest ? "unchanged" : stored ? "revised" : "added";
      if (outcome !== "unchanged") changed.push({ kind, import_id: importId, ...row });
      else if (outcomes[kind].get(row.id) === "revised") undone.push(row.id);
      outcomes[kind].set(row.id, outcome);
    }
    if (changed.length > 0)
      await db
        .transaction()
        .execute((trx) => insertCompiled(trx, "regulator_rows", changed, replaceRow));
    await removeRows(db, importId, kind, undone);
    await nextTurn();
  }

  async function writeWaiting(kind) {
    const rows = [...waiting[kind].keys()].sort().map((id) => waiting[kind].get(id));
    const writes = Math.max(1, Math.round(characters[kind] / CHARACTERS_PER_WRITE));
    waiting[kind].clear();
    characters[kind] = 0;
    for (const some of chunks(rows, Math.ceil(rows.length / writes))) await write(kind, some);
  }

  async function stage(kind, row) {
    const isFull = characters[kind] >= WRITES_GATHERED[kind] * CHARACTERS_PER_WRITE;
    if (isFull && !waiting[kind].has(row.id)) await writeWaiting(kind);
    waiting[kind].set(row.id, row);
    characters[kind] += row.data.length + (row.notice?.length ?? 0);
  }

  return {
    addAlert: (entry) => stage("alert", alertRow(entry)),
    addProduct: (product) => stage("register", registerRow(product)),
    discard: () => removeImport(db, importId),
    async commit() {
      const counts = { added: 0, revised: 0, unchanged: 0 };
      for (const kind of KINDS) {
        await writeWaiting(kind);
        for (const outcome of outcomes[kind].values()) counts[outcome]++;
        outcomes[kind].clear();
      }
      if (counts.added + counts.revised > 0) await publish(db, importId, now());
      else await removeImport(db, importId);
      return counts;
    },
  };
}
