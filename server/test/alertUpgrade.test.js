// `reviews.tar.gz` is a backup by release 0.1.0, which had imported `imported` and pasted `pasted`,
// the second of them under the number 90040.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { restore } from "../backup/restore.js";
import { readConfig } from "../config.js";
import matchAlerts from "../jobs/matchAlerts.js";
import { startServer } from "../server.js";
import { loadAlerts } from "./support/alerts.js";
import { apiClient, call } from "./support/client.js";
import { PASSWORD } from "./support/hospital.js";
import { NOT_OURS, stateOf } from "./support/recalls.js";
import { createInstallation } from "./support/server.js";

const sample = (name) => fileURLToPath(new URL(`formats/2/${name}`, import.meta.url));
const { email, imported, pasted, queued } = JSON.parse(readFileSync(sample("reviews.json")));
const { env, remove } = await createInstallation();
await restore(readConfig(env), sample("reviews.tar.gz"));
const server = await startServer(readConfig(env));
after(() => server.close().finally(remove));
const body = { email, password: PASSWORD };
const admin = apiClient(server, (await call(server.url, "POST", "/auth/login", { body })).body);

async function states() {
  await matchAlerts.run(server.services);
  const matches = (await admin.all("AlertMatch")).filter(({ state }) => state !== "lapsed");
  return Object.fromEntries(matches.map((match) => [match.deviceTag, stateOf(match)]));
}

const UPGRADED = {
  RELEASED: "review: released",
  REPAIRED: "done",
  HELD: "done",
  UNDECIDED: "review: new",
  PASTED: "done",
  MISTYPED: "done",
  REVISED: "review: revised",
};

test("a release that 0.1.0 stored returns an unrepaired unit to review", async () => {
  assert.deepEqual(await states(), UPGRADED);
});

test("a revision that 0.1.0 stored shows what changed", async () => {
  const [{ changes }] = (await admin.get("AlertRecord", "anvisa-9002")).earlier;
  assert.deepEqual(
    changes.map(({ part }) => part),
    ["serials"],
  );
});

test("an alert that 0.1.0 pasted can be corrected", async () => {
  const { alerts } = (await admin.request("GET", "/operator/alerts")).body;
  assert.deepEqual(
    alerts.map(({ id }) => id),
    ["anvisa-90040", "anvisa-9003"],
  );
  const { body: fields } = await admin.request("GET", "/operator/alerts/anvisa-90040");
  await admin.request("PUT", "/operator/alerts/anvisa-90040", { ...fields, number: 9004 });
  assert.equal(server.services.alerts.coverage().missingNumbers, 0);
  assert.deepEqual(await states(), UPGRADED);
});

test("importing the same archive again updates what is read from it, and reopens nothing", async () => {
  const read = async () => {
    const { type, manufacturer } = await admin.get("AlertRecord", "anvisa-9001");
    return [type, manufacturer];
  };
  assert.deepEqual(await read(), ["alert", "Fabricante"]);
  assert.equal((await loadAlerts(server.services, [...imported, ...pasted])).unchanged, 4);
  assert.deepEqual(await states(), UPGRADED);
  assert.deepEqual(await read(), ["recall", "Nordlicht Medizin GmbH / Exemplo Médica Ltda"]);

  await admin.update("AlertMatch", queued.id, { ...NOT_OURS, ...queued.seen });
  assert.equal((await states()).UNDECIDED, "done");
});
