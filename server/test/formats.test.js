import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { gunzipSync } from "node:zlib";
import { sql } from "kysely";
import { restore } from "../backup/restore.js";
import { readConfig } from "../config.js";
import { LATEST_VERSION, migrate, migrateIn, namesIn, versionOf } from "../db/migrate.js";
import { connect, openDatabase, sqliteFile } from "../db/open.js";
import { startServer } from "../server.js";
import { apiClient, call } from "./support/client.js";
import { PASSWORD } from "./support/hospital.js";
import { createInstallation } from "./support/server.js";

const inFormats = (name) => fileURLToPath(new URL(`formats/${name}`, import.meta.url));
const versions = readdirSync(inFormats(""));

async function emptyConfig(t, postgresUrl) {
  const { env, remove } = await createInstallation(postgresUrl);
  t.after(remove);
  return readConfig(env);
}

/** Signs in to a stored sample, finds each of its records, and carries on with its work. */
async function workWith(config, version, check) {
  const { email, ids } = JSON.parse(readFileSync(inFormats(`${version}/contents.json`)));
  const server = await startServer(config);
  try {
    const body = { email, password: PASSWORD };
    const admin = apiClient(server, (await call(server.url, "POST", "/auth/login", { body })).body);
    const held = new Set((await admin.pull()).records.map(({ id }) => id));
    assert.deepEqual(
      Object.keys(ids).filter((name) => !held.has(ids[name])),
      [],
    );
    await admin.update("Ticket", ids.Ticket, { status: "accepted" });
    await admin.update("WorkOrder", ids.WorkOrder, { diagnosis: "Worn fuse" });
    assert.equal((await call(server.url, "GET", `/public/alerts/${ids.AlertRecord}`)).status, 200);
    await check?.(admin, ids);
  } finally {
    await server.close();
  }
}

test("the present format has a stored sample", () => {
  assert.ok(versions.includes(String(LATEST_VERSION)), "run node scripts/writeFormatSample.js");
});

for (const version of versions) {
  test(`a database of format ${version} opens`, async (t) => {
    const config = await emptyConfig(t, null);
    const stored = readFileSync(inFormats(`${version}/medequip.sqlite.gz`));
    writeFileSync(sqliteFile(config.dataDir), gunzipSync(stored));
    await workWith(config, version);
  });

  test(`a backup of format ${version} restores, with its files`, async (t) => {
    const config = await emptyConfig(t);
    await restore(config, inFormats(`${version}/backup.tar.gz`));
    await workWith(config, version, async (admin, ids) => {
      const { fileUrl } = await admin.get("Document", ids.Document);
      assert.equal((await admin.request("GET", fileUrl)).status, 200);
    });
  });
}

test("several connections migrating an older database at once all succeed", async (t) => {
  const config = await emptyConfig(t);
  const handles = await Promise.all([1, 2, 3, 4].map(() => connect(config)));
  try {
    await handles[0].transaction().execute((trx) => migrateIn(trx, 1));
    await Promise.all(handles.map(migrate));
    assert.equal(await versionOf(handles[0]), LATEST_VERSION);
  } finally {
    await Promise.all(handles.map((db) => db.destroy()));
  }
});

test("a migration that fails leaves the database as it was", async (t) => {
  const db = await connect(await emptyConfig(t));
  try {
    await sql`create table leads (other text)`.execute(db);
    await assert.rejects(migrate(db), /already exists/);
    assert.deepEqual([...(await namesIn(db))], ["leads"]);
  } finally {
    await db.destroy();
  }
});

test("a database from a newer release is refused untouched", async (t) => {
  const config = await emptyConfig(t);
  const db = await openDatabase(config);
  try {
    await db
      .insertInto("migrations")
      .values({ version: LATEST_VERSION + 1 })
      .execute();
    await sql`drop index ${sql.id("records_Equipment_tagKey")}`.execute(db);
    const before = await namesIn(db);
    await assert.rejects(startServer(config), /from a newer release/);
    assert.deepEqual(await namesIn(db), before);
    assert.deepEqual(await db.selectFrom("settings").selectAll().execute(), []);
  } finally {
    await db.destroy();
  }
});

test("a setting that makes no sense is refused by name", () => {
  const faults = {
    PORT: "80800",
    PUBLIC_URL: "equipment.example.org",
    DATABASE_URL: "mysql://localhost/db",
    RATE_LIMIT_PER_MINUTE: "-1",
    TRUST_PROXY: "true",
    LOG_LEVEL: "loud",
  };
  for (const [name, value] of Object.entries(faults))
    assert.throws(() => readConfig({ [name]: value }), new RegExp(`${name} must be`));
});
