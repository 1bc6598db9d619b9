// Stores a small database and backup in this release's format, for later releases to prove that
// they open them. Run it once for each new migration; it never replaces a sample.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { backUp } from "../server/backup/backUp.js";
import { LATEST_VERSION } from "../server/db/migrate.js";
import { sqliteFile } from "../server/db/open.js";
import { createHospital } from "../server/test/support/hospital.js";
import { placeAt, SAMPLES } from "../server/test/support/samples.js";
import { startTestServer } from "../server/test/support/server.js";
import { inProject } from "./lib/project.js";

const folder = inProject("server/test/formats", String(LATEST_VERSION));
if (existsSync(folder)) throw new Error(`${folder} already exists`);
mkdirSync(folder, { recursive: true });

delete process.env.TEST_DATABASE_URL;
const server = await startTestServer();
const { config } = server.services;
const hospital = await createHospital(server);
const place = await placeAt(server, hospital, hospital.siteA, hospital.technician);
const ids = {};
for (const name of Object.keys(SAMPLES)) ids[name] = await place.idOf(name);

const copy = path.join(config.dataDir, "copy.sqlite");
await backUp(config, path.join(folder, "backup.tar.gz"));
const source = new Database(sqliteFile(config.dataDir));
await source.backup(copy).finally(() => source.close());
writeFileSync(path.join(folder, "medequip.sqlite.gz"), gzipSync(readFileSync(copy)));
const contents = { email: hospital.admin.user.email, ids };
writeFileSync(path.join(folder, "contents.json"), `${JSON.stringify(contents, null, 2)}\n`);
await server.close();
