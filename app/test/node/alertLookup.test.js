import assert from "node:assert/strict";
import { after, test } from "node:test";
import { archiveRecord, loadAlerts } from "../../../server/test/support/alerts.js";
import { startTestServer } from "../../../server/test/support/server.js";
import { createAlertLookup } from "../../utils/alerts/alertLookup.js";
import { createAnswerCache } from "../../utils/alerts/answerCache.js";
import { excerptAround, inParagraphs } from "../../utils/alerts/readable.js";
import { createApiClient } from "../../utils/api/apiClient.js";

const server = await startTestServer();
after(server.close);
await loadAlerts(
  server.services,
  Array.from({ length: 30 }, (_, index) =>
    archiveRecord({ number: 1 + index, maker: "Drägerwerk AG" }),
  ),
);

function memory() {
  const values = new Map();
  return {
    values,
    read: async (name) => values.get(name),
    write: async (name, value) => values.set(name, value),
    remove: async (name) => values.delete(name),
  };
}

/** A visitor whose requests reach the server until `network.answer` replaces it. */
function visitor(preferences = memory()) {
  const network = { answer: null, time: Date.parse("2024-06-01T12:00:00Z") };
  const client = createApiClient({ serverUrl: () => server.url, tokens: { current: () => null } });
  const api = { get: (...request) => (network.answer ?? client.get)(...request) };
  return {
    network,
    lookup: createAlertLookup({
      api,
      preferences,
      serverUrl: () => server.url,
      now: () => network.time,
    }),
  };
}

const offline = () => Promise.reject(new Error("offline"));
const DRAGER = { by: "manufacturer", text: "drager" };

test("offline, a query gets its own saved answer with its age, and no other query does", async () => {
  const { network, lookup } = visitor();
  await lookup.extend(DRAGER, await lookup.search(DRAGER));
  Object.assign(network, { answer: offline, time: network.time + 1e9 });
  const { alerts, isCached, fetchedAt } = await lookup.search({ ...DRAGER, text: "DRÄGER" });
  assert.deepEqual([alerts.length, isCached, fetchedAt], [30, true, "2024-06-01T12:00:00.000Z"]);
  for (const other of [
    { text: "philips" },
    { by: "text" },
    { type: "recall" },
    { period: "month" },
  ])
    await assert.rejects(lookup.search({ ...DRAGER, ...other }), /offline/);
});

test("a guest network's sign-in page is not taken for an answer", async () => {
  const { network, lookup } = visitor();
  await lookup.search(DRAGER);
  network.answer = async () => ({ data: "<html>Accept the terms</html>" });
  assert.equal((await lookup.search(DRAGER)).isCached, true);
  await assert.rejects(lookup.search({ ...DRAGER, text: "philips" }), /cannot be reached/);
});

test("offline, an opened alert keeps its notice and a listed one its summary", async () => {
  const { network, lookup } = visitor();
  await lookup.search(DRAGER);
  await lookup.alert("anvisa-30");
  network.answer = offline;
  assert.equal((await lookup.alert("anvisa-30")).notice.serials, "AU1001; AU1002.");
  const listed = await lookup.alert("anvisa-29");
  assert.deepEqual([listed.alert.id, listed.isPartial, listed.isCached], ["anvisa-29", true, true]);
  await assert.rejects(lookup.alert("anvisa-1"), /offline/);
});

test("a period counts back from today, and search works when nothing can be stored", async () => {
  const { network, lookup } = visitor({ read: offline, write: offline, remove: offline });
  assert.equal((await lookup.search({ ...DRAGER, period: "month" })).total, 30);
  network.time += 86_400_000;
  assert.equal((await lookup.search({ ...DRAGER, period: "month" })).total, 0);
});

test("the cache drops its oldest answers", async () => {
  const preferences = memory();
  const cache = createAnswerCache(preferences, 2);
  for (const key of ["a", "b", "a", "c"]) cache.write(key, key);
  assert.deepEqual(await Promise.all(["a", "b", "c"].map(cache.read)), ["a", undefined, "c"]);
  assert.equal(preferences.values.size, 3);
});

test("the regulator's text is broken at its steps, and a serial is shown among its neighbours", () => {
  assert.equal(
    inParagraphs("Faça: 1. Pare a v. 2.1; 2. Avise. • Guarde"),
    "Faça:\n1. Pare a v. 2.1;\n2. Avise.\n• Guarde",
  );
  assert.deepEqual(excerptAround("1; 2; 3; 044; 5; 6; 7", "44"), ["… 2; 3; ", "044", "; 5; 6 …"]);
  assert.equal(excerptAround("1; 2", "3"), null);
});

test("offline, an alert that any saved answer holds is found by its number", async () => {
  const { network, lookup } = visitor();
  const { alerts } = await lookup.search(DRAGER);
  network.answer = offline;
  const saved = await lookup.search({ by: "text", text: alerts[0].id });
  assert.deepEqual([saved.alerts, saved.isCached], [[alerts[0]], true]);
  await assert.rejects(lookup.search({ by: "text", text: "alert 31" }), /offline/);
  await assert.rejects(
    lookup.search({ by: "text", text: alerts[0].id, type: "recall" }),
    /offline/,
  );
});
